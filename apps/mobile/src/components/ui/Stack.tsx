import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  row?: boolean;
  /** A row that moves what does not fit to the next line, as large text needs. */
  wrap?: boolean;
  spread?: boolean;
  centred?: boolean;
  fill?: boolean;
}

export function Stack({
  gap = 'md',
  row,
  wrap,
  spread,
  centred,
  fill,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = [
    (row || wrap) && styles.row,
    wrap && styles.wrap,
    spread && styles.spread,
    centred && styles.centred,
    fill && styles.fill,
  ];
  return <View {...props} style={[layout, gap !== 'none' && { gap: space[gap] }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
});
