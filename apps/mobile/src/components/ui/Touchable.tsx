import { useContext, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '../../theme';
import { OverlayContext } from './Overlay';
import { useStrayTap } from './useStrayTap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For such as Back and Next, which people tap on one screen after another without looking. */
  hurried?: boolean;
}

/** The base of all that can be tapped: large enough for a thumb, and it shows the press. */
export function Touchable({ style, hurried, onPress, ...props }: TouchableProps): ReactNode {
  const isStray = useStrayTap();
  const inOverlay = useContext(OverlayContext) !== null;
  const press = (event: GestureResponderEvent): void => {
    if (!isStray(event) || (hurried && !inOverlay)) onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      {...props}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch, userSelect: 'none' },
  pressed: { opacity: 0.75 },
});
