import { base64 } from '@scure/base';
import type * as Keychain from 'react-native-keychain';
import type { ChildKeys, Keystore } from './keystore';

export type KeychainLibrary = Pick<
  typeof Keychain,
  | 'getAllGenericPasswordServices'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
> & {
  ACCESSIBLE: Pick<typeof Keychain.ACCESSIBLE, 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'>;
  STORAGE_TYPE: Pick<typeof Keychain.STORAGE_TYPE, 'AES_GCM_NO_AUTH'>;
};

type StoredKeys = Record<keyof ChildKeys, string>;

/** A service holds one entry, so each child has its own. */
const SERVICE_PREFIX = 'cardlark.child.';

export function createKeystore(keychain: KeychainLibrary): Keystore {
  return {
    async load(childId) {
      const entry = await keychain.getGenericPassword({ service: SERVICE_PREFIX + childId });
      if (!entry) return null;
      const { sessionKey, beaconKey } = JSON.parse(entry.password) as StoredKeys;
      return { sessionKey: base64.decode(sessionKey), beaconKey: base64.decode(beaconKey) };
    },
    async save(childId, { sessionKey, beaconKey }) {
      const stored: StoredKeys = {
        sessionKey: base64.encode(sessionKey),
        beaconKey: base64.encode(beaconKey),
      };
      const saved = await keychain.setGenericPassword(childId, JSON.stringify(stored), {
        service: SERVICE_PREFIX + childId,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keystore did not save the keys');
    },
    async remove(childId) {
      await keychain.resetGenericPassword({ service: SERVICE_PREFIX + childId });
    },
    async childIds() {
      const services = await keychain.getAllGenericPasswordServices();
      return services
        .filter((service) => service.startsWith(SERVICE_PREFIX))
        .map((service) => service.slice(SERVICE_PREFIX.length));
    },
  };
}
