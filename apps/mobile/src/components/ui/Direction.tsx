import { createContext, useContext, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

type Way = 'ltr' | 'rtl';

const DirectionContext = createContext<Way>('ltr');
const styles = StyleSheet.create({ fill: { flex: 1 } });

export function useRightToLeft(): boolean {
  return useContext(DirectionContext) === 'rtl';
}

/** The side where lines begin, whatever their script. Phones mirror `left`, and browsers do not. */
export function useTextStart(): 'left' | 'right' {
  return useRightToLeft() && Platform.OS === 'web' ? 'right' : 'left';
}

/** Lays its children out one way. With no `way` it repeats the present one, as a modal must. */
export function Direction({
  way,
  style = styles.fill,
  ...props
}: ViewProps & { way?: Way }): ReactNode {
  const inherited = useContext(DirectionContext);
  const direction = way ?? inherited;
  // Phones read the style, and the web renderer reads `dir`.
  const both = { style: [style, { direction }], dir: direction };
  return (
    <DirectionContext value={direction}>
      <View {...props} {...both} />
    </DirectionContext>
  );
}
