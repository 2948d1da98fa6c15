import type { Cancel, Pipe } from '@cardlark/protocol';

/** `locationOff`: Android 11 and older scan only while Location is switched on. */
export type RadioState = 'on' | 'off' | 'denied' | 'locationOff' | 'unsupported';

export interface Advertisement {
  /** Changes every few minutes. Never store it. */
  readonly deviceId: string;
  readonly rssi: number;
  readonly pairing: boolean;
  /** Null when the scan response was missed. */
  readonly beacon: string | null;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended. `obstacle` is null when its cause is nothing that the user can mend. */
  onFailure(obstacle: RadioState | null): void;
}

/** The first call makes iOS ask for the permission, so make none before it is granted. */
export interface Radio {
  /** Reports the state as soon as it is known, and again on each change. */
  watch(listener: (state: RadioState) => void): Cancel;
  /** One scan at a time. */
  scan(listener: ScanListener): Cancel;
  connect(deviceId: string): Promise<Pipe>;
}
