import type { SoundParts } from './soundLibrary';

interface Playback {
  readonly ended: Promise<void>;
  stop(): Promise<void>;
}

export function playSound({ sound, inTurn }: SoundParts, path: string): Playback {
  let stopping: Promise<void> | undefined;
  let end: () => void;

  const ended = new Promise<void>((resolve, reject) => {
    end = () => resolve();
    inTurn(async () => {
      if (stopping) return;
      sound.addPlaybackEndListener(end);
      // iOS reports the end of an interrupted sound only while something listens to its progress.
      sound.addPlayBackListener(() => undefined);
      await sound.startPlayer(path);
    }).catch(reject);
  });

  async function stop(): Promise<void> {
    // A stop sends no end event.
    await sound.stopPlayer().finally(end);
  }

  return { ended, stop: () => (stopping ??= inTurn(stop)) };
}
