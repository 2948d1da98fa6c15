import type { MediaKind } from '@cardlark/protocol';
import { ChildDevice } from '../child-device/childDevice';
import { fillLibrary } from '../child-device/fillLibrary';
import { recordAir, type RecordedFrame } from '../radio/airRecording';
import { PhoneBluetooth } from '../radio/phoneBluetooth';
import { PROFILES } from '../radio/profiles';
import type { Launch } from '../stand-ins/launch';
import { createPhoneHardware } from '../stand-ins/phoneHardware';
import { skewed, type SkewedClock } from '../stand-ins/simulatedClock';
import { SimulatedPhone } from '../world/simulatedPhone';
import { World } from '../world/world';
import { pairedCast, type Cast } from './cast';
import { DeviceWatch } from './checker/deviceWatch';
import { ScreenWatch } from './checker/screenWatch';
import { oneIn, pick } from './dice';
import { Journal } from './journal';
import { Traffic } from './traffic';

const SYSTEMS = ['ios', 'android'] as const;

/** The world of one run, with the checker watching every device and screen. */
export class Stage extends World {
  readonly journal = new Journal(this.clock);
  readonly traffic = new Traffic(this.air, this.random);
  readonly recording: RecordedFrame[] = recordAir(this.air);
  readonly phones: SimulatedPhone[] = [];
  readonly homes: DeviceWatch[] = [];
  readonly screens: ScreenWatch[] = [];
  readonly clocks = new Map<string, SkewedClock>();
  readonly files: Record<MediaKind, Uint8Array[]> = { image: [], sound: [] };
  readonly codes: string[] = [];
  /** Each takes back a fault that has not struck yet. */
  readonly disarms: (() => void)[] = [];
  /** The launches that are set to be killed. */
  readonly doomed = new WeakSet<Launch>();
  /** The screen whose child is being unpaired on purpose. */
  unpairing: ScreenWatch | null = null;

  async open(): Promise<void> {
    const { random } = this;
    const profile = pick(random, ['tiny', 'slow', 'slow', 'typical', 'typical', 'fast'] as const);
    this.air.profile = PROFILES[profile];
    this.journal.count(`radio: ${profile}`);
    const cast = await pairedCast(pick(random, SYSTEMS));
    for (const phone of cast.phones) await this.restorePhone(phone);
    for (const state of cast.devices) this.restoreDevice(structuredClone(state));
    for (const phone of this.phones) await this.launch(phone);
  }

  /** A picture or a sound: mostly of one piece, and sometimes of several. */
  newFile(kind: MediaKind): Uint8Array {
    const most = this.air.profile === PROFILES.tiny ? 2500 : 10_000;
    const bytes = this.random.bytes(this.random.int(16, oneIn(this.random, 3) ? most : 500));
    this.files[kind].push(bytes);
    return bytes;
  }

  /** Runs the clock until the call ends or the app is killed. */
  async during(phone: SimulatedPhone, call: Promise<unknown>): Promise<void> {
    const { launch } = phone;
    const killed = new Promise<void>((resolve) =>
      launch.killed ? resolve() : launch.onKilled(resolve)
    );
    await this.clock.finish(Promise.race([killed, call]));
  }

  async launch(phone: SimulatedPhone): Promise<void> {
    await this.during(phone, phone.start());
    if (phone.launch.killed) return;
    const { app, launch } = phone;
    const follow = (): void => {
      const children = launch.killed ? [] : app.store.getState().children;
      for (const screen of this.screens.filter((other) => other.phone === phone)) {
        const child = children.find(({ id }) => id === screen.home.device.state.id);
        if (!child && !launch.killed && screen === this.unpairing) screen.unpaired();
        screen.follow(child ?? null);
      }
    };
    launch.onKilled(app.store.subscribe(follow));
    launch.onKilled(follow);
    follow();
  }

  /** Notes a fault, and whether data was moving to or from the one that it struck. */
  fault(kind: string, name: string): void {
    this.journal.note(`! ${name}: ${kind}`);
    this.journal.count(`faults: ${kind}`);
    if (this.traffic.isBusy(name)) this.journal.count(`of those, mid-transfer: ${kind}`);
  }

  setAllInRange(inRange: boolean): void {
    for (const { phone, home } of this.screens)
      this.air.setInRange(phone.name, home.device.state.name, inRange);
  }

  disarm(): void {
    this.traffic.calm();
    for (const disarm of this.disarms.splice(0)) disarm();
  }

  private newClock(name: string): SkewedClock {
    const clock = skewed(this.clock);
    if (oneIn(this.random, 3)) clock.offsetMs = this.random.int(-4e10, 4e10);
    this.clocks.set(name, clock);
    return clock;
  }

  private async restorePhone({ name, os, saved }: Cast['phones'][number]): Promise<void> {
    const clock = this.newClock(name);
    const hardware = await createPhoneHardware({ os, clock, crypto: this.crypto, saved });
    const phone = new SimulatedPhone(hardware, new PhoneBluetooth(this.air, name, os), clock);
    const slowestMs = pick(this.random, [0, 10, 80]);
    if (slowestMs > 0) phone.fileDelayMs = () => this.random.int(0, slowestMs);
    this.phones.push(phone);
  }

  private restoreDevice(state: Cast['devices'][number]): void {
    const { air, crypto, journal, phones, random } = this;
    const peripheral = air.peripheral(state.name, pick(random, SYSTEMS));
    const device = new ChildDevice(state, peripheral, this.newClock(state.name), crypto);
    // With libraries this small, only small pages make a pull that can be cut between them.
    device.pageBytes = pick(random, [1, 600, device.pageBytes]);
    const loneEditor = (oneIn(random, 3) && pick(random, phones)?.name) || null;
    if (!loneEditor && oneIn(random, 2))
      fillLibrary(
        device,
        [],
        ['Ball', 'Duck'].map((label) => ({
          label,
          image: this.newFile('image'),
          sound: null,
          scenes: ['Park'],
        }))
      );

    if (loneEditor) journal.note(`Only ${loneEditor} edits for ${state.name}`);
    journal.count(`children: with ${loneEditor ? 'a lone editor' : 'three editors'}`);
    const names = new Map([...state.caregivers.values()].map(({ id, name }) => [id, name]));
    const home = new DeviceWatch(device, loneEditor, names, journal);
    this.homes.push(home);
    this.screens.push(...phones.map((phone) => new ScreenWatch(phone, home, journal)));
  }
}
