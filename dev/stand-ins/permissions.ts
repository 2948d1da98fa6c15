import type { PermissionsLibrary } from '@cardlark/mobile/src/platform/nativePermissions';
import type { PermissionName } from '@cardlark/mobile/src/platform/permissions';
import type { Permission, PermissionStatus } from 'react-native-permissions';
import type { AppProcess } from './appProcess';

export interface PermissionAnswer {
  readonly allowed: boolean;
  /** Until the user is asked, `allowed` is what they are going to say. */
  readonly asked: boolean;
}

export type PermissionAnswers = Record<PermissionName, PermissionAnswer>;

const NAMES: Partial<Record<Permission, PermissionName>> = {
  'android.permission.ACCESS_FINE_LOCATION': 'bluetooth',
  'android.permission.BLUETOOTH_CONNECT': 'bluetooth',
  'android.permission.BLUETOOTH_SCAN': 'bluetooth',
  'android.permission.CAMERA': 'camera',
  'android.permission.RECORD_AUDIO': 'microphone',
  'ios.permission.BLUETOOTH': 'bluetooth',
  'ios.permission.CAMERA': 'camera',
  'ios.permission.MICROPHONE': 'microphone',
};

/** A look-alike of react-native-permissions. */
export function standInPermissions(
  app: AppProcess,
  answers: PermissionAnswers,
  events: { onChange(): void; onOpenSettings(): void }
): PermissionsLibrary {
  function check(name: PermissionName): PermissionStatus {
    const { allowed, asked } = answers[name];
    if (asked && allowed) return 'granted';
    // Android's check cannot tell "not asked yet" from "never ask again".
    return asked && app.os === 'ios' ? 'blocked' : 'denied';
  }

  function request(name: PermissionName): PermissionStatus {
    const { allowed, asked } = answers[name];
    if (!asked) {
      answers[name] = { allowed, asked: true };
      events.onChange();
    }
    return allowed ? 'granted' : 'blocked';
  }

  function forEach(
    statusOf: (name: PermissionName) => PermissionStatus
  ): PermissionsLibrary['checkMultiple'] {
    return (permissions) =>
      app.call(() => {
        const statuses = permissions.map((permission) => {
          const name = permission.startsWith(app.os) && NAMES[permission];
          return [permission, name ? statusOf(name) : 'unavailable'];
        });
        return Object.fromEntries(statuses) as Record<Permission, PermissionStatus>;
      });
  }

  return {
    checkMultiple: forEach(check),
    requestMultiple: forEach(request),
    openSettings: () => app.call(events.onOpenSettings),
  };
}
