import { LIMITS } from '@cardlark/protocol';
import type { AudioSet } from 'react-native-nitro-sound';
import type { Recording, RecordingProgress } from './audio';
import { noticingFullDisk, removePath } from './diskOperations';
import type { SoundParts } from './soundLibrary';

/** An iOS release build can lose the numbers and fall back on the preset, so that is set too. */
const FORMAT: AudioSet = {
  AudioQuality: 'low',
  AudioSamplingRate: 22_050,
  AudioChannels: 1,
  AudioEncodingBitRate: 32_000,
};

const QUIET_DB = -60;
/** Android fails to stop a take in which it has not encoded anything yet. */
const MAYBE_EMPTY_MS = 1000;

function levelOf(decibels = QUIET_DB): number {
  return Math.min(1, Math.max(0, 1 - decibels / QUIET_DB));
}

export function recordSound(
  { sound, fs, clock, inTurn }: SoundParts,
  path: string,
  onProgress: (progress: RecordingProgress) => void
): Recording {
  let startedAt: number | undefined;
  let stopping: Promise<number> | undefined;

  const starting = inTurn(async () => {
    sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
      if (!stopping) onProgress({ ms: currentPosition, level: levelOf(currentMetering) });
    });
    await sound.startRecorder(path, FORMAT, true);
    startedAt = clock.elapsed();
  });
  // `stop` reports a failed start.
  starting.catch(() => undefined);

  async function close(ms: number): Promise<number> {
    await starting;
    try {
      // What this resolves with can name the take before.
      await sound.stopRecorder();
    } catch (error) {
      if (ms < MAYBE_EMPTY_MS) return 0;
      throw error;
    }
    // iOS does not report running out of room part of the way through.
    const { freeSpace } = await fs.getFSInfo();
    if (freeSpace < LIMITS.mediaBytes.sound) throw new Error('The recording may be cut short');
    return ms;
  }

  async function finish(ms: number): Promise<number> {
    let keptMs = 0;
    try {
      keptMs = await noticingFullDisk(fs, close(ms));
      return keptMs;
    } finally {
      if (keptMs === 0) await removePath(fs, path);
    }
  }

  return {
    stop() {
      const ms = startedAt === undefined ? 0 : Math.round(clock.elapsed() - startedAt);
      return (stopping ??= inTurn(finish, ms));
    },
  };
}
