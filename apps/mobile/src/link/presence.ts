import { sleep, type Cancel } from '@cardlark/protocol';
import type { PermissionState } from '../platform/permissions';
import type { CorePlatform } from '../platform/platform';
import type { Advertisement, RadioState } from '../platform/radio';
import type { ChildLink } from './childLink';
import { Scanner } from './scanner';
import type { BluetoothState } from './types';

const FIRST_STATE_MS = 3000;

/** Listens for children's devices whenever the app is in the foreground and Bluetooth allows it. */
export class Presence {
  private readonly scanner: Scanner;
  private readonly listeners = new Set<(advertisement: Advertisement) => void>();
  private readonly cancels: Cancel[];
  private permission: PermissionState | null = null;
  private radio: RadioState | null = null;
  private obstacle: RadioState | null = null;
  private radioKnown: Promise<void> | undefined;
  private stopped = false;

  constructor(
    private readonly platform: CorePlatform,
    link: ChildLink,
    private readonly onState: (state: BluetoothState) => void
  ) {
    this.scanner = new Scanner(link, platform.clock, {
      onAdvertisement: (advertisement) =>
        this.listeners.forEach((listener) => listener(advertisement)),
      onObstacle: (obstacle) => {
        this.obstacle = obstacle;
        this.update();
      },
    });
    // The user may be back from the system's settings.
    this.cancels = [platform.lifecycle.onChange(() => void this.readPermission('check'))];
  }

  get state(): BluetoothState {
    if (this.permission === 'blocked') return 'denied';
    if (this.permission === 'askable') return 'askable';
    return this.radio === 'on' ? (this.obstacle ?? 'on') : (this.radio ?? 'unknown');
  }

  listen(listener: (advertisement: Advertisement) => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async readPermission(how: 'check' | 'request'): Promise<BluetoothState> {
    this.permission = await this.platform.permissions[how]('bluetooth').catch(
      () => this.permission
    );
    if (this.permission === 'granted' && !this.stopped)
      await (this.radioKnown ??= this.watchRadio());
    this.update();
    return this.state;
  }

  stop(): void {
    this.stopped = true;
    for (const cancel of this.cancels) cancel();
    this.update();
  }

  private watchRadio(): Promise<void> {
    const reported = new Promise<void>((resolve) => {
      const stopWatching = this.platform.radio.watch((state) => {
        this.radio = state;
        this.update();
        resolve();
      });
      this.cancels.push(stopWatching);
    });
    return Promise.race([reported, sleep(this.platform.clock, FIRST_STATE_MS)]);
  }

  private update(): void {
    const allowed = this.permission === 'granted' && this.radio === 'on';
    this.scanner.setRunning(allowed && !this.stopped && this.platform.lifecycle.isForeground());
    this.onState(this.state);
  }
}
