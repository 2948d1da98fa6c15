import { PAIRING_CODE } from '@cardlark/protocol';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import OtpInput from 'react-native-otp-textinput';
import { Direction } from '../../../components/ui';
import { asciiDigits } from '../../../localization/digits';
import { radius, space, themedStyles, typography, useTheme } from '../../../theme';

/** Room for a pasted code with words around it. */
const MAX_PASTE = 100;

/** The library takes letters, refuses other scripts' digits and cannot take a paste. */
class DigitInput extends OtpInput {
  constructor(props: ComponentProps<typeof OtpInput>) {
    super(props);
    const { onTextChange, onKeyPress } = this;
    // Backspace crashes it unless every box has a text.
    this.getOTPTextChucks = (length, _, text) =>
      Array.from({ length }, (_, box) => text[box] ?? '');
    this.state = {
      ...this.state,
      otpText: this.getOTPTextChucks(PAIRING_CODE.digits, 1, props.defaultValue ?? ''),
    };
    this.onTextChange = (text, box) => {
      const typed = asciiDigits(text);
      const before = this.state.otpText[box] ?? '';
      const digits =
        typed.length === 1 || typed.length === PAIRING_CODE.digits
          ? typed
          : typed.replace(before, '');
      if (digits.length > 1) this.setValue(digits.slice(0, PAIRING_CODE.digits));
      else if (digits || !text) onTextChange(digits, box);
    };
    // For any other key it leaves a filled box before the digit has been typed over.
    this.onKeyPress = (event, box) =>
      event.nativeEvent.key === 'Backspace' && onKeyPress(event, box);
  }
}

export function CodeBoxes({
  initial,
  onChange,
}: {
  initial: string;
  onChange: (code: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    // Numbers read from the left in Arabic too.
    <Direction way="ltr" style={null}>
      <DigitInput
        autoFocus
        selectTextOnFocus
        defaultValue={initial}
        inputCount={PAIRING_CODE.digits}
        maxLength={MAX_PASTE}
        keyboardType="number-pad"
        aria-label={t('pairing.digit')}
        handleTextChange={onChange}
        tintColor={colours.primary}
        offTintColor={colours.outline}
        containerStyle={styles.boxes}
        textInputStyle={styles.box}
      />
    </Direction>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  boxes: { justifyContent: 'center', gap: space.sm },
  box: {
    width: 62,
    height: 'auto',
    minHeight: 68,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
    color: colours.text,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    fontWeight: 'normal',
    outlineColor: colours.primary,
  },
}));
