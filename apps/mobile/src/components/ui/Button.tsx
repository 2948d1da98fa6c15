import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  radius,
  size as sizes,
  space,
  themedStyles,
  useCramped,
  useTheme,
  type Colour,
} from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = {
  primary: 'onFill',
  danger: 'onFill',
  outline: 'primary',
  plain: 'primary',
  plainDanger: 'danger',
} satisfies Record<string, Colour>;

export interface Action {
  title: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof INK;
  size?: 'regular' | 'compact';
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  title,
  icon,
  onPress,
  variant = 'primary',
  size = 'regular',
  disabled,
  busy,
  grow,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colours } = useTheme();
  const cramped = useCramped();
  const ink = INK[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      hurried={size === 'regular'}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        styles[variant],
        styles[size],
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && !cramped && <Icon name={icon} colour={ink} size={20} />
      )}
      <Text variant="strong" colour={ink} centred>
        {title}
      </Text>
    </Touchable>
  );
}

export function IconButton({ title, icon, onPress }: Required<Action>): ReactNode {
  return (
    <Touchable hurried aria-label={title} onPress={() => onPress()} style={useStyles().iconButton}>
      <Icon name={icon} />
    </Touchable>
  );
}

/** An icon over its title, for a bar of places to go. */
export function BarButton({ title, icon, onPress }: Required<Action>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={[styles.iconButton, styles.grow]}>
      <Icon name={icon} colour="primary" />
      <Text variant="label" colour="primary" centred>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: space.lg },
  compact: { paddingHorizontal: space.md },
  primary: { backgroundColor: colours.primary },
  danger: { backgroundColor: colours.danger },
  outline: { backgroundColor: colours.surface, borderWidth: 1.5, borderColor: colours.primary },
  plain: {},
  plainDanger: {},
  grow: { flexGrow: 1 },
  disabled: { opacity: 0.5 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
}));
