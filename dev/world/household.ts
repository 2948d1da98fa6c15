import type { Os } from '@cardlark/mobile/src/platform/system';
import type { Child, ChildState } from '@cardlark/mobile/src/sync/types';
import type { ChildDevice } from '../child-device/childDevice';
import type { ProfileName } from '../radio/profiles';
import { cardNamed, outline, sceneNamed } from './lookUp';
import type { SimulatedPhone } from './simulatedPhone';
import { World } from './world';

/** A phone that is paired with the household's child. */
export interface Carer {
  readonly phone: SimulatedPhone;
  readonly child: Child;
  readonly state: ChildState;
  leave(): Promise<void>;
  /** Comes into range, and waits until all is synced. */
  sync(): Promise<void>;
  makeCard(label: string, options?: { sceneIds?: string[]; bytes?: number }): Promise<string>;
}

/** Where most tests start: Sam's device, with four cards in three scenes. */
export class Household {
  readonly world: World;
  readonly device: ChildDevice;

  constructor(options: { profile?: ProfileName; os?: Os } = {}) {
    this.world = new World(options);
    this.device = this.world.addChild('Sam', {
      os: options.os,
      scenes: ['Home', 'Transport', 'School'],
      cards: [
        { label: 'Juice', scenes: ['Home', 'School'] },
        { label: 'Milk', scenes: ['Home'] },
        { label: 'Bed', scenes: ['Home'] },
        { label: 'Bus', scenes: ['Transport'] },
      ],
    });
  }

  get outline(): string[] {
    return outline(this.device.state.library);
  }

  card(label: string): string {
    return cardNamed(this.device.state.library, label).id;
  }

  scene(name: string): string {
    return sceneNamed(this.device.state.library, name).id;
  }

  async addCarer(name: string, os?: Os): Promise<Carer> {
    const { world, device } = this;
    const phone = await world.addPhone(name, os);
    await world.pair(phone, device);
    return {
      phone,
      get child() {
        return phone.child(device);
      },
      get state() {
        return phone.child(device).store.getState();
      },
      async leave() {
        world.air.setInRange(name, 'Sam', false);
        await world.clock.advance(11_000);
      },
      async sync() {
        world.air.setInRange(name, 'Sam', true);
        await world.synced(device, phone);
      },
      makeCard: (label, { sceneIds, bytes = 500 } = {}) =>
        phone.makeCard(phone.child(device), {
          label,
          sceneIds,
          image: world.random.bytes(bytes),
          sound: world.random.bytes(bytes >> 1),
        }),
    };
  }
}
