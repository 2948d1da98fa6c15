import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Gives an icon words for screen readers. A view that a phone flattens away would lose them. */
export function Described({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <View role="img" aria-label={text} collapsable={false}>
      {children}
    </View>
  );
}
