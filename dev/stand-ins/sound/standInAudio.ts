import type { Audio } from '@cardlark/mobile/src/platform/audio';
import { createAudio } from '@cardlark/mobile/src/platform/nativeAudio';
import type { Launch } from '../launch';
import type { PhoneHardware } from '../phoneHardware';
import { standInPlayer, type Speaker } from './player';
import { standInRecorder, type Microphone } from './recorder';

/** The app's adapter over a look-alike of react-native-nitro-sound. */
export function standInAudio(
  hardware: PhoneHardware,
  { app, fs }: Launch,
  { microphone, speaker }: { microphone: Microphone; speaker: Speaker }
): Audio {
  const sound = {
    ...standInRecorder(app, hardware, microphone),
    ...standInPlayer(app, hardware.disk, speaker),
  };
  return createAudio({ sound, fs, clock: app.clock });
}
