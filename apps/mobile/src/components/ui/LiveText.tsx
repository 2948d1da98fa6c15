import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text, type TextProps } from './Text';

interface LiveTextProps extends TextProps {
  children: string;
  /** Announces the text when it first appears too, not only when it changes. */
  urgent?: boolean;
}

/** Text that screen readers read out by themselves. */
export function LiveText({ urgent, ...props }: LiveTextProps): ReactNode {
  const text = props.children;
  const announced = useRef(urgent ? null : text);
  const screen = useContext(NavigationContext);
  useEffect(() => {
    // iOS has no live regions. A covered screen is still drawn, and a toast is on no screen.
    if (Platform.OS === 'ios' && (screen?.isFocused() ?? true) && announced.current !== text)
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    announced.current = text;
  }, [text, screen]);
  return <Text role={urgent ? 'alert' : 'status'} accessibilityLiveRegion="polite" {...props} />;
}
