import type { RecorderLibrary } from '@cardlark/mobile/src/platform/soundLibrary';
import { sleep } from '@cardlark/protocol';
import type { AudioSet, RecordBackListener } from 'react-native-nitro-sound';
import type { AppProcess } from '../appProcess';
import type { PhoneHardware } from '../phoneHardware';

export interface Capture {
  decibels(): number;
  /** Frees the microphone and gives the encoded clip. */
  close(): Promise<Uint8Array>;
}

export type Microphone = (format: AudioSet) => Promise<Capture>;

interface Take {
  readonly path: string;
  readonly capture: Capture;
  readonly startedAt: number;
  readonly metering: boolean;
}

const START_MS = 100;
const CLOSE_MS = 30;
const PROGRESS_MS = 60;
const ANDROID_SHORTEST_MS = 200;

/** The recording half of a look-alike of react-native-nitro-sound. */
export function standInRecorder(
  app: AppProcess,
  { clock, disk, permissions }: PhoneHardware,
  microphone: Microphone
): RecorderLibrary {
  let current: Take | undefined;
  let lastUri = 'recorder already stopped';
  let listener: RecordBackListener | undefined;
  app.onKilled(() => void current?.capture.close());

  function report(take: Take): void {
    if (app.killed || take !== current) return;
    clock.after(PROGRESS_MS, () => report(take));
    listener?.({
      currentPosition: clock.elapsed() - take.startedAt,
      currentMetering: take.metering ? take.capture.decibels() : 0,
    });
  }

  async function start(path: string, format: AudioSet, metering: boolean): Promise<string> {
    if (!permissions.microphone.allowed) throw new Error('Recording permission denied.');
    await app.write(() => disk.put(path, new Uint8Array()));
    await sleep(clock, START_MS);
    const capture = await microphone(format);
    if (app.killed) await capture.close();
    current = { path, capture, metering, startedAt: clock.elapsed() };
    report(current);
    return `file://${path}`;
  }

  async function stop(): Promise<string> {
    // A start that is under way goes on regardless.
    if (!current) return lastUri;
    const { path, capture, startedAt } = current;
    current = undefined;
    const tooShort = app.os === 'android' && clock.elapsed() - startedAt < ANDROID_SHORTEST_MS;
    const clip = await capture.close();
    await sleep(clock, CLOSE_MS);
    if (tooShort) throw new Error('stop failed.');
    await app.write(() => disk.put(path, clip.subarray(0, disk.free)));
    lastUri = `file://${path}`;
    return lastUri;
  }

  return {
    addRecordBackListener(only) {
      listener = only;
    },
    startRecorder: (path = '', format = {}, metering = false) =>
      app.call(() => start(path, format, metering)),
    stopRecorder: () => app.call(stop),
  };
}
