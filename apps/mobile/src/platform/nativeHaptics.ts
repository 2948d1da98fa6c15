import type HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from './haptics';

const FEEDBACK = {
  tick: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createHaptics(library: Pick<typeof HapticFeedback, 'trigger'>): Haptics {
  return { play: (feel) => library.trigger(FEEDBACK[feel]) };
}
