export type PermissionName = 'bluetooth' | 'camera' | 'microphone';

/** `askable`: the system will still show its question. `blocked`: only its settings can help. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  /** Asks if it can, and resolves with the state afterwards. */
  request(name: PermissionName): Promise<PermissionState>;
  openSettings(): Promise<void>;
}
