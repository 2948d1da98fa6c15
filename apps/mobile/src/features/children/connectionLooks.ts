import type { IconName } from '../../components/ui';
import type { ConnectionState } from '../../link/types';
import type { Tone } from '../../theme';

export const CONNECTION_LOOKS: Record<ConnectionState, { icon: IconName; tone: Tone }> = {
  connected: { icon: 'connected', tone: 'success' },
  connecting: { icon: 'searching', tone: 'info' },
  inRange: { icon: 'bluetooth', tone: 'info' },
  away: { icon: 'away', tone: 'neutral' },
};
