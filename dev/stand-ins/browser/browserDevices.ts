import { createHaptics } from '@cardlark/mobile/src/platform/nativeHaptics';
import { createLocale } from '@cardlark/mobile/src/platform/nativeLocale';
import type { CorePlatform, Platform } from '@cardlark/mobile/src/platform/platform';
import { createSnapshotQrView } from '@cardlark/mobile/src/platform/SnapshotQrView';
import type { Launch } from '../launch';
import { standInLocalize } from '../localize';
import type { PhoneHardware } from '../phoneHardware';
import { standInPhotos } from '../photos/standInPhotos';
import { standInAudio } from '../sound/standInAudio';
import { browserPhotographer } from './browserPhotographer';
import type { SamplePhoto } from './CameraScreen';
import { canvasCodec } from './canvas';
import { microphone } from './microphone';
import { objectUrls } from './objectUrls';
import { speaker } from './speaker';
import { standInCamera } from './VisionCamera';

export interface BrowserOptions {
  readonly hardware: PhoneHardware;
  readonly launch: Launch;
  readonly language: () => string;
  /** What the QR camera is pointed at. */
  readonly qrPicture: () => ImageData | null;
  readonly samplePhotos: () => Promise<SamplePhoto[]>;
  readonly onOpenSettings: () => void;
}

/** Spread this after `launch.platform`: its `files` gives addresses that a page can load. */
export function browserDevices(
  options: BrowserOptions
): Omit<Platform, keyof CorePlatform> & Pick<Platform, 'files'> {
  const { hardware, launch, language, qrPicture, samplePhotos, onOpenSettings } = options;
  const { clock, files, lifecycle } = launch.platform;
  const { system } = hardware;
  const openSettings = (): Promise<void> => launch.app.call(onOpenSettings);
  launch.onKilled(hardware.settingsOpened.add(onOpenSettings));

  return {
    audio: standInAudio(hardware, launch, { microphone, speaker }),
    files: { ...files, uri: objectUrls(hardware, launch) },
    // A computer has nothing to vibrate.
    haptics: createHaptics({ trigger: () => undefined }),
    locale: createLocale({
      // This phone has its 24-hour switch on.
      localize: {
        ...standInLocalize(system, language, onOpenSettings),
        uses24HourClock: () => true,
      },
      linking: { openSettings, sendIntent: openSettings },
      system,
    }),
    photos: standInPhotos(hardware, launch, {
      codec: canvasCodec,
      photographer: browserPhotographer(launch, samplePhotos),
    }),
    QrView: createSnapshotQrView(standInCamera(hardware, qrPicture), clock, lifecycle),
  };
}
