export type Os = 'ios' | 'android';

/** The part of React Native's `Platform` that adapters ask. On Android, `Version` is the API level. */
export interface System {
  readonly OS: string;
  readonly Version: number | string;
}

export function isAndroidFrom(system: System, apiLevel: number): boolean {
  return system.OS === 'android' && Number(system.Version) >= apiLevel;
}
