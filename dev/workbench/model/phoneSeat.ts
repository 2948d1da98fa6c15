import type { Companion } from '@cardlark/mobile/src/sync/types';
import type { PhoneBluetooth } from '../../radio/phoneBluetooth';
import type { BrowserOptions } from '../../stand-ins/browser/browserDevices';
import type { Launch } from '../../stand-ins/launch';
import type { PhoneHardware, SavedPhone } from '../../stand-ins/phoneHardware';
import { samplePhotos } from '../samples/pictures';

export interface PhoneSettings {
  language: string;
  textScale: number;
  width: number;
}

interface RunningPhone {
  readonly hardware: PhoneHardware;
  readonly launch: Launch;
  companion(): Promise<Companion>;
}

/** A phone's place on the page. Its app runs in a frame, and comes and goes with that frame. */
export class PhoneSeat {
  running: RunningPhone | null = null;
  /** Rises with each restart, which gives the page a new frame. */
  launches = 0;
  inSettings = false;
  readonly surroundings: Omit<BrowserOptions, 'hardware' | 'launch'>;

  constructor(
    readonly bluetooth: PhoneBluetooth,
    readonly settings: PhoneSettings,
    public saved: SavedPhone | undefined,
    qrPicture: () => ImageData | null,
    private readonly onChange: () => void
  ) {
    const onOpenSettings = (): void => this.showSettings(true);
    this.surroundings = {
      language: () => settings.language,
      qrPicture,
      samplePhotos,
      onOpenSettings,
    };
  }

  get name(): string {
    return this.bluetooth.name;
  }

  attach(running: RunningPhone): void {
    this.running = running;
    running.hardware.onChange(this.onChange);
    this.onChange();
  }

  detach(hardware = this.running?.hardware): void {
    if (!this.running || hardware !== this.running.hardware) return;
    this.running.launch.kill();
    this.saved = structuredClone(this.snapshot());
    this.running = null;
  }

  showSettings(show: boolean): void {
    this.inSettings = show;
    this.onChange();
  }

  restart(): void {
    this.detach();
    this.launches++;
    this.onChange();
  }

  snapshot(): SavedPhone | undefined {
    return this.running?.hardware.snapshot() ?? this.saved;
  }

  /** As on a phone, the user leaves the app, changes a setting and comes back. */
  changeSetting(change: () => void): void {
    const hardware = this.running?.hardware;
    if (!hardware) return;
    hardware.setForeground(false);
    change();
    this.onChange();
    setTimeout(() => hardware.setForeground(true), 100);
  }
}
