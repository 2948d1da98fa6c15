import type { PlayerLibrary } from '@cardlark/mobile/src/platform/soundLibrary';
import type { Cancel } from '@cardlark/protocol';
import type { PlayBackListener, PlaybackEndListener } from 'react-native-nitro-sound';
import type { AppProcess } from '../appProcess';
import { withoutScheme } from '../fileSystem';
import type { MemoryDisk } from '../memoryDisk';

interface SoundEnd {
  readonly ms: number;
  /** By a call, say. */
  readonly interrupted: boolean;
}

/** Resolves once the sound has begun, with a way to silence it. */
export type Speaker = (clip: Uint8Array, onEnd: (end: SoundEnd) => void) => Promise<Cancel>;

/** The playing half of a look-alike of react-native-nitro-sound. */
export function standInPlayer(app: AppProcess, disk: MemoryDisk, speaker: Speaker): PlayerLibrary {
  let silence: Cancel | undefined;
  let commands = 0;
  let onProgress: PlayBackListener | undefined;
  let onEnd: PlaybackEndListener | undefined;
  app.onKilled(() => silence?.());

  function ended({ ms, interrupted }: SoundEnd): void {
    // iOS finds an interruption with its progress timer, which runs only for a listener.
    if (app.killed || (interrupted && app.os === 'ios' && !onProgress)) return;
    for (const listener of [onProgress, onEnd]) listener?.({ duration: ms, currentPosition: ms });
  }

  async function start(uri: string): Promise<string> {
    const command = ++commands;
    const clip = disk.file(withoutScheme(uri));
    if (!clip) throw new Error(`Audio file does not exist at path: ${uri}`);
    silence?.();
    const started = await speaker(clip, ended);
    // On iOS a stop that overtakes a start leaves the sound playing.
    if (app.killed || (app.os === 'android' && command !== commands)) {
      started();
      throw new Error('Player start was superseded');
    }
    silence = started;
    return uri;
  }

  return {
    addPlayBackListener(only) {
      onProgress = only;
    },
    addPlaybackEndListener(only) {
      onEnd = only;
    },
    startPlayer: (uri = '') => app.call(() => start(uri)),
    stopPlayer: () =>
      app.call(() => {
        commands += 1;
        silence?.();
        return 'Player stopped';
      }),
  };
}
