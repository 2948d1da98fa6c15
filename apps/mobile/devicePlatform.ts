import * as fs from '@dr.pogodin/react-native-fs';
import { AppState, Linking, Platform as system } from 'react-native';
import hapticFeedback from 'react-native-haptic-feedback';
import cropper from 'react-native-image-crop-picker';
import * as picker from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';
import * as localize from 'react-native-localize';
import { Images as images } from 'react-native-nitro-image';
import sound from 'react-native-nitro-sound';
import * as sqlite from 'react-native-nitro-sqlite';
import systemPermissions from 'react-native-permissions';
import quickCrypto from 'react-native-quick-crypto';
import * as visionCamera from 'react-native-vision-camera';
import { checkKnownAnswers } from './src/platform/knownAnswers';
import { createAudio } from './src/platform/nativeAudio';
import { createCrypto } from './src/platform/nativeCrypto';
import { createDatabase } from './src/platform/nativeDatabase';
import { createFiles } from './src/platform/nativeFiles';
import { createHaptics } from './src/platform/nativeHaptics';
import { createKeystore } from './src/platform/nativeKeystore';
import { createLifecycle } from './src/platform/nativeLifecycle';
import { createLocale } from './src/platform/nativeLocale';
import { createPermissions } from './src/platform/nativePermissions';
import { createPhotos } from './src/platform/nativePhotos';
import type { Platform } from './src/platform/platform';
import { createSnapshotQrView } from './src/platform/SnapshotQrView';
import { systemClock as clock } from './src/platform/systemClock';
import { createSystemQrView } from './src/platform/SystemQrView';

/** Hands each real library to its adapter. The entry point adds the radio. */
export function createDevicePlatform(): Omit<Platform, 'radio'> {
  const crypto = createCrypto(quickCrypto);
  checkKnownAnswers(crypto);
  const lifecycle = createLifecycle(AppState);
  const permissions = createPermissions(systemPermissions, system);

  return {
    clock,
    crypto,
    lifecycle,
    permissions,
    audio: createAudio({ sound, fs, clock }),
    database: createDatabase(sqlite),
    files: createFiles(fs),
    haptics: createHaptics(hapticFeedback),
    keystore: createKeystore(keychain),
    locale: createLocale({ localize, linking: Linking, system }),
    photos: createPhotos({ picker, cropper, images, fs, permissions, clock, system }),
    QrView:
      system.OS === 'ios'
        ? createSystemQrView(visionCamera, lifecycle)
        : createSnapshotQrView(visionCamera.Camera, clock, lifecycle),
  };
}
