import type { KeychainLibrary } from '@cardlark/mobile/src/platform/nativeKeystore';
import type { ACCESSIBLE, STORAGE_TYPE } from 'react-native-keychain';
import type { AppProcess } from './appProcess';
import { nativeError } from './nativeError';

const THIS_DEVICE_ONLY =
  'AccessibleAfterFirstUnlockThisDeviceOnly' as ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
const NO_AUTH = 'KeystoreAESGCM_NoAuth' as STORAGE_TYPE.AES_GCM_NO_AUTH;

interface KeychainEntry {
  readonly username: string;
  readonly password: string;
  /** Whether restoring a backup would bring it to another phone. */
  readonly leavesDevice: boolean;
}

export interface KeychainState {
  readonly entries: Map<string, KeychainEntry>;
  failing: boolean;
}

/** A look-alike of react-native-keychain. */
export function standInKeychain(
  app: AppProcess,
  state: KeychainState,
  onChange: () => void
): KeychainLibrary {
  const ios = app.os === 'ios';
  const storage = ios ? 'keychain' : NO_AUTH;

  function entries(): Map<string, KeychainEntry> {
    if (!state.failing) return state.entries;
    throw ios
      ? nativeError('E_AUTH_INTERACTION_NOT_ALLOWED', 'User interaction is not allowed.')
      : nativeError('E_STORAGE_ACCESS_ERROR', 'Could not access Keystore');
  }

  function reset(service: string): Promise<boolean> {
    return app.write(() => {
      entries().delete(service);
      onChange();
      return true;
    });
  }

  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: THIS_DEVICE_ONLY },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: NO_AUTH },
    getAllGenericPasswordServices: () => app.call(() => [...entries().keys()]),
    getGenericPassword: ({ service = '' } = {}) =>
      app.call(() => {
        const entry = entries().get(service);
        if (!entry) return false;
        return { service, storage, username: entry.username, password: entry.password };
      }),
    async setGenericPassword(username, password, { service = '', accessible } = {}) {
      // iOS deletes and then adds, so a kill between the two loses the entry.
      if (ios && state.entries.has(service)) await reset(service);
      return app.write(() => {
        if (!ios && !(username && password)) {
          throw nativeError('E_INVALID_PARAMETERS', 'The username or password is empty');
        }
        const leavesDevice = ios && !accessible?.endsWith('ThisDeviceOnly');
        entries().set(service, { username, password, leavesDevice });
        onChange();
        return { service, storage };
      });
    },
    resetGenericPassword: ({ service = '' } = {}) => reset(service),
  };
}
