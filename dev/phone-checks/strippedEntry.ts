import { createI18n } from '@cardlark/mobile/src/localization/i18n';
import { LANGUAGE_TAGS } from '@cardlark/mobile/src/localization/languages';
import { searchIn } from '@cardlark/mobile/src/localization/search';
import type { FileSystemLibrary } from '@cardlark/mobile/src/platform/appFolder';
import { createDatabase, type SqliteLibrary } from '@cardlark/mobile/src/platform/nativeDatabase';
import { createFiles } from '@cardlark/mobile/src/platform/nativeFiles';
import { createKeystore, type KeychainLibrary } from '@cardlark/mobile/src/platform/nativeKeystore';
import type { CorePlatform } from '@cardlark/mobile/src/platform/platform';
import { openCompanion } from '@cardlark/mobile/src/sync/companion';
import type { Companion } from '@cardlark/mobile/src/sync/types';
import { textProblem } from '@cardlark/protocol';
import { simulateNearbyChild, type NearbyChild } from '../phone/nearbyChild';
import { standInCrypto } from '../stand-ins/crypto';

/** What is native code on a phone, and so comes from outside the stripped context. */
interface NativeSide extends Pick<CorePlatform, 'clock' | 'lifecycle' | 'permissions'> {
  readonly fs: FileSystemLibrary;
  readonly keychain: KeychainLibrary;
  readonly sqlite: SqliteLibrary;
  randomBytes(length: number): Uint8Array;
}

async function open(native: NativeSide): Promise<NearbyChild & { companion: Companion }> {
  const { fs, keychain, sqlite, randomBytes, ...system } = native;
  const phone = {
    ...system,
    crypto: standInCrypto(randomBytes),
    database: createDatabase(sqlite),
    files: createFiles(fs),
    keystore: createKeystore(keychain),
  };
  const nearby = simulateNearbyChild(phone, phone.database);
  return { ...nearby, companion: await openCompanion({ ...phone, ...nearby.bluetooth }) };
}

const strippedApp = { open, createI18n, LANGUAGE_TAGS, searchIn, textProblem };

export type StrippedApp = typeof strippedApp;

// A Metro bundle exports nothing.
Object.assign(globalThis, { strippedApp });
