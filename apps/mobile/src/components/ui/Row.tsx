import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles, type Colour } from '../../theme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends TouchableProps {
  title: string;
  detail?: string;
  colour?: Colour;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Goes under the title. */
  children?: ReactNode;
}

export function Row({
  title,
  detail,
  colour,
  leading,
  trailing,
  children,
  style,
  ...props
}: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {leading}
      <Stack gap="none" style={styles.texts}>
        <Text variant="strong" colour={colour}>
          {title}
        </Text>
        {detail && (
          <Text variant="small" colour="secondary">
            {detail}
          </Text>
        )}
        {children}
      </Stack>
      {trailing}
    </Touchable>
  );
}

export function CheckRow({
  checked,
  role = 'checkbox',
  ...props
}: RowProps & { checked: boolean }): ReactNode {
  const styles = useStyles();
  const mark = (
    <Stack
      centred
      style={[
        styles.mark,
        role === 'radio' && styles.round,
        checked && styles.checked,
        props.disabled && styles.fixed,
      ]}
    >
      {checked && <Icon name="check" colour="onFill" size={size.smallIcon} />}
    </Stack>
  );
  return <Row {...props} role={role} aria-checked={checked} trailing={mark} />;
}

/** Keeps a row and its own buttons side by side, since one control cannot hold another. */
export function RowWithButtons({
  before,
  after,
  ...row
}: RowProps & { before?: ReactNode; after: ReactNode }): ReactNode {
  return (
    <Stack row gap="none">
      {before}
      <View style={useStyles().middle}>
        <Row {...row} />
      </View>
      {after}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  middle: { flex: 1 },
  mark: {
    width: 26,
    height: 26,
    borderWidth: 2,
    borderColor: colours.outline,
    borderRadius: radius.badge,
  },
  round: { borderRadius: radius.round },
  checked: { borderColor: colours.primary, backgroundColor: colours.primary },
  fixed: { borderColor: colours.outline, backgroundColor: colours.outline },
}));
