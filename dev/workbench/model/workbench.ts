import { systemClock } from '@cardlark/mobile/src/platform/systemClock';
import { ChildDevice } from '../../child-device/childDevice';
import { newDeviceState, type DeviceState } from '../../child-device/deviceState';
import { fillLibrary } from '../../child-device/fillLibrary';
import { Air } from '../../radio/air';
import { PhoneBluetooth } from '../../radio/phoneBluetooth';
import { PROFILES, type ProfileName } from '../../radio/profiles';
import { Listeners } from '../../stand-ins/listeners';
import type { SavedPhone } from '../../stand-ins/phoneHardware';
import { withMedia, type LibraryPlan } from '../samples/libraries';
import { browserCrypto } from './browserCrypto';
import { PhoneSeat, type PhoneSettings } from './phoneSeat';
import { qrCamera } from './qrCamera';

export interface SavedWorkbench {
  readonly profile: ProfileName;
  readonly phones: readonly {
    settings: PhoneSettings;
    saved?: SavedPhone;
    outOfRange?: string[];
  }[];
  readonly children: readonly DeviceState[];
}

/** The phones and children's devices on the page, and the air between them. */
export class Workbench {
  readonly phones: PhoneSeat[] = [];
  readonly children: ChildDevice[] = [];
  readonly changes = new Listeners();
  readonly air: Air;
  profile: ProfileName;

  constructor({ profile, phones, children }: SavedWorkbench) {
    this.profile = profile;
    this.air = new Air(systemClock, PROFILES[profile]);
    for (const phone of phones) this.addPhone(phone);
    for (const state of children) this.switchOn(state);
  }

  phone(name: string): PhoneSeat {
    const phone = this.phones.find((seat) => seat.name === name);
    if (!phone) throw new Error(`There is no ${name}`);
    return phone;
  }

  child(name: string): ChildDevice {
    const child = this.children.find(({ state }) => state.name === name);
    if (!child) throw new Error(`There is no child named ${name}`);
    return child;
  }

  addPhone({ settings, saved, outOfRange = [] }: SavedWorkbench['phones'][number]): void {
    const name = `Phone ${this.phones.length + 1}`;
    const bluetooth = new PhoneBluetooth(
      this.air,
      name,
      this.phones.length === 0 ? 'ios' : 'android'
    );
    this.phones.push(
      new PhoneSeat(bluetooth, { ...settings }, saved, qrCamera(), () => this.changes.emit())
    );
    for (const child of outOfRange) this.air.setInRange(name, child, false);
    this.changes.emit();
  }

  async addChild(name: string, plan: LibraryPlan): Promise<ChildDevice> {
    const cards = await withMedia(plan);
    if (this.air.stations.has(name)) throw new Error(`There is already a child named ${name}`);
    const device = this.switchOn(newDeviceState(name, browserCrypto));
    fillLibrary(device, plan.scenes ?? [], cards);
    return device;
  }

  setInRange(phone: string, child: string, inRange: boolean): void {
    this.air.setInRange(this.phone(phone).name, this.child(child).state.name, inRange);
    this.changes.emit();
  }

  /** Links keep the profile that they were made with, so they are made again. */
  setProfile(profile: ProfileName): void {
    this.profile = profile;
    this.air.profile = PROFILES[profile];
    for (const link of this.air.links) link.end();
    this.changes.emit();
  }

  snapshot(): SavedWorkbench {
    const children = this.children.map(({ state }) => state);
    const phones = this.phones.map((seat) => ({
      settings: seat.settings,
      saved: seat.snapshot(),
      outOfRange: children
        .map(({ name }) => name)
        .filter((name) => !this.air.inRange(seat.name, name)),
    }));
    return { profile: this.profile, phones, children };
  }

  private switchOn(state: DeviceState): ChildDevice {
    const peripheral = this.air.peripheral(
      state.name,
      this.children.length % 2 === 0 ? 'ios' : 'android'
    );
    const device = new ChildDevice(state, peripheral, systemClock, browserCrypto);
    device.onChange(() => this.changes.emit());
    this.children.push(device);
    return device;
  }
}
