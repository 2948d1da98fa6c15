import type { Os } from '@cardlark/mobile/src/platform/system';
import { Listeners } from '../stand-ins/listeners';
import type { Air } from './air';

/** A phone's Bluetooth: its switches and its moods, which outlive a launch of the app. */
export class PhoneBluetooth {
  on = true;
  /** Android 11 and older scan only while this is on. */
  locationOn = true;
  /** How many of the next connections fail with GATT 133. */
  failingConnects = 0;
  /** How many of the next subscriptions go live too late for the first notifications. */
  lateSubscriptions = 0;
  refusesMtu = false;
  /** When each scan was started. */
  readonly scanStarts: number[] = [];
  /** How many scans Android refused for coming too often. */
  refusedScans = 0;
  highPriority = false;
  readonly switched = new Listeners();

  constructor(
    readonly air: Air,
    readonly name: string,
    readonly os: Os
  ) {}

  setOn(on: boolean): void {
    this.on = on;
    if (!on) this.dropLinks();
    this.switched.emit();
  }

  dropLinks(): void {
    for (const link of this.air.links) if (link.names.phone === this.name) link.end();
  }
}
