import type { Os } from '@cardlark/mobile/src/platform/system';
import type { Child } from '@cardlark/mobile/src/sync/types';
import type { Crypto } from '@cardlark/protocol';
import { dequal } from 'dequal';
import { ChildDevice } from '../child-device/childDevice';
import { newDeviceState } from '../child-device/deviceState';
import { fillLibrary, type SampleCard } from '../child-device/fillLibrary';
import { Air } from '../radio/air';
import { PhoneBluetooth } from '../radio/phoneBluetooth';
import { PROFILES, type ProfileName } from '../radio/profiles';
import { seededCrypto } from '../stand-ins/nodeCrypto';
import { createPhoneHardware } from '../stand-ins/phoneHardware';
import { seededRandom, type Random } from '../stand-ins/random';
import { SimulatedClock, skewed } from '../stand-ins/simulatedClock';
import { SimulatedPhone } from './simulatedPhone';

interface ChildOptions {
  readonly os?: Os;
  readonly scenes?: readonly string[];
  /** A card that is given no picture or sound gets a small random one. */
  readonly cards?: readonly (Pick<SampleCard, 'label'> & Partial<SampleCard>)[];
}

/** Phones, children's devices and the air between them, in simulated time and from one seed. */
export class World {
  readonly clock = new SimulatedClock();
  readonly random: Random;
  readonly crypto: Crypto;
  readonly air: Air;

  constructor({ seed = 1, profile = 'typical' }: { seed?: number; profile?: ProfileName } = {}) {
    this.random = seededRandom(seed);
    this.crypto = seededCrypto(this.random);
    this.air = new Air(this.clock, PROFILES[profile]);
  }

  /** The device's `clock` is a `SkewedClock`. */
  addChild(name: string, { os = 'ios', scenes = [], cards = [] }: ChildOptions = {}): ChildDevice {
    const { air, clock, crypto, random } = this;
    const device = new ChildDevice(
      newDeviceState(name, crypto),
      air.peripheral(name, os),
      skewed(clock),
      crypto
    );
    fillLibrary(
      device,
      scenes,
      cards.map((card) => ({ image: random.bytes(200), sound: random.bytes(100), ...card }))
    );
    return device;
  }

  async addPhone(name: string, os: Os = 'ios'): Promise<SimulatedPhone> {
    const clock = skewed(this.clock);
    const hardware = await createPhoneHardware({ os, clock, crypto: this.crypto });
    const phone = new SimulatedPhone(hardware, new PhoneBluetooth(this.air, name, os), clock);
    await phone.start();
    return phone;
  }

  /** Pairs by code, and waits for the first sync. */
  async pair(phone: SimulatedPhone, device: ChildDevice): Promise<Child> {
    const child = await this.clock.finish(phone.pair({ code: device.showCode() }));
    await this.synced(device, phone);
    return child;
  }

  /** Runs until nothing waits, and each phone has the device's library and all of its files. */
  async synced(device: ChildDevice, ...phones: SimulatedPhone[]): Promise<void> {
    const inStep = (child: Child): boolean => {
      const { connection, hasRecords, waitingCount, library } = child.store.getState();
      if (connection !== 'connected' || !hasRecords || waitingCount > 0) return false;
      const { received, total } = child.media.progress();
      return received === total && dequal(library, device.state.library);
    };
    for (let seconds = 0; seconds < 3600; seconds++) {
      const done = phones.every((phone) => inStep(phone.child(device)));
      await this.clock.advance(1000);
      if (done) return;
    }
    throw new Error('Not in step after an hour');
  }
}
