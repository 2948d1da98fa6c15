import type * as SystemPermissions from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionState } from './permissions';
import { isAndroidFrom, type System } from './system';

export type PermissionsLibrary = Pick<
  typeof SystemPermissions,
  'checkMultiple' | 'openSettings' | 'requestMultiple'
>;

function neededOn(system: System): Record<PermissionName, SystemPermissions.Permission[]> {
  if (system.OS === 'ios') {
    return {
      bluetooth: ['ios.permission.BLUETOOTH'],
      camera: ['ios.permission.CAMERA'],
      microphone: ['ios.permission.MICROPHONE'],
    };
  }
  return {
    // Before Android 12, scanning counts as finding the phone's location.
    bluetooth: isAndroidFrom(system, 31)
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'],
    camera: ['android.permission.CAMERA'],
    microphone: ['android.permission.RECORD_AUDIO'],
  };
}

export function createPermissions(library: PermissionsLibrary, system: System): Permissions {
  const needed = neededOn(system);
  // Android says that it will no longer ask only in answer to a request.
  const blocked = new Set<PermissionName>();

  async function check(name: PermissionName): Promise<PermissionState> {
    const statuses = Object.values(await library.checkMultiple(needed[name]));
    if (statuses.every((status) => status === 'granted')) {
      blocked.delete(name);
      return 'granted';
    }
    return statuses.includes('denied') && !blocked.has(name) ? 'askable' : 'blocked';
  }

  return {
    check,
    async request(name) {
      const answers = Object.values(await library.requestMultiple(needed[name]));
      if (answers.includes('blocked')) blocked.add(name);
      else blocked.delete(name);
      // While Bluetooth is off, iOS answers "unavailable" whatever the user chose.
      return check(name);
    },
    openSettings: () => library.openSettings('application'),
  };
}
