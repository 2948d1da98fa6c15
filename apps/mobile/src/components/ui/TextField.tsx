import { useContext, useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, size, space, themedStyles, typography, useTheme } from '../../theme';
import { useRightToLeft } from './Direction';
import { LiveText } from './LiveText';
import { OverlayContext } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: RefObject<TextInput | null>;
}

export function Input({
  label,
  invalid,
  before,
  after,
  autoFocus,
  ref,
  ...props
}: InputProps & { invalid?: boolean; before?: ReactNode; after?: ReactNode }): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  const ownRef = useRef<TextInput>(null);
  const input = ref ?? ownRef;
  const overlay = useContext(OverlayContext);
  // Android shows no keyboard for a dialog that is still opening.
  useEffect(() => {
    if (autoFocus && overlay === 'open') input.current?.focus();
  }, [autoFocus, overlay, input]);

  return (
    <Stack row gap="sm" style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        ref={input}
        autoFocus={autoFocus && !overlay}
        aria-label={label}
        placeholderTextColor={colours.hint}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { textAlign: useRightToLeft() ? 'right' : 'left' }]}
        {...props}
      />
      {after}
    </Stack>
  );
}

export function TextField({
  error,
  hint,
  ...props
}: InputProps & { error?: string; hint?: string }): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="label" colour="secondary" aria-hidden>
        {props.label}
      </Text>
      <Input returnKeyType="done" invalid={Boolean(error)} {...props} />
      {error ? (
        <LiveText urgent variant="small" colour="danger">
          {error}
        </LiveText>
      ) : (
        hint && (
          <LiveText urgent variant="small" colour="secondary">
            {hint}
          </LiveText>
        )
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  box: {
    paddingStart: space.md,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.control,
    backgroundColor: colours.surface,
  },
  focused: { borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}` },
  invalid: { borderColor: colours.danger, boxShadow: `0 0 0 1px ${colours.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingEnd: space.md,
    color: colours.text,
    // With a line height, iOS sets the text of a one-line field too low.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
