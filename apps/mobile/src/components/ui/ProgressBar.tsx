import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, share) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  track: { alignSelf: 'stretch', borderRadius: radius.round, backgroundColor: colours.border },
  filled: { height: space.sm, borderRadius: radius.round, backgroundColor: colours.primary },
}));
