import pLimit from 'p-limit';
import { absolutePath } from './appFolder';
import type { Audio, Recording } from './audio';
import { playSound } from './playSound';
import { recordSound } from './recordSound';
import type { SoundParts } from './soundLibrary';

export function createAudio(libraries: Omit<SoundParts, 'inTurn'>): Audio {
  const parts: SoundParts = { ...libraries, inTurn: pLimit(1) };
  let recording: Recording | undefined;
  let playback: ReturnType<typeof playSound> | undefined;

  function endCurrent(): void {
    // A recording's failure still reaches its owner, through their own call of `stop`.
    for (const current of [recording, playback]) current?.stop().catch(() => undefined);
  }

  return {
    record(to, onProgress) {
      endCurrent();
      recording = recordSound(parts, absolutePath(parts.fs, to), onProgress);
      return recording;
    },
    play(path) {
      endCurrent();
      playback = playSound(parts, absolutePath(parts.fs, path));
      return playback.ended;
    },
    async stopPlaying() {
      await playback?.stop();
    },
  };
}
