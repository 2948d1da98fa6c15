import type { Clock } from '@cardlark/protocol';
import type { LimitFunction } from 'p-limit';
import type { createSound } from 'react-native-nitro-sound';
import type { FileSystemLibrary } from './appFolder';

type Sound = ReturnType<typeof createSound>;

export type RecorderLibrary = Pick<
  Sound,
  'addRecordBackListener' | 'startRecorder' | 'stopRecorder'
>;

export type PlayerLibrary = Pick<
  Sound,
  'addPlayBackListener' | 'addPlaybackEndListener' | 'startPlayer' | 'stopPlayer'
>;

export interface SoundParts {
  readonly sound: RecorderLibrary & PlayerLibrary;
  readonly fs: FileSystemLibrary;
  readonly clock: Clock;
  /** The library does not order its starts and stops, so each waits here for the one before. */
  readonly inTurn: LimitFunction;
}
