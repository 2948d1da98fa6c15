import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch, userSelect: 'none' },
  pressed: { opacity: 0.75 },
});
