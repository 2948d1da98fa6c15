import type { Os } from '@cardlark/mobile/src/platform/system';
import type { DeviceState } from '../child-device/deviceState';
import type { SavedPhone } from '../stand-ins/phoneHardware';
import { World } from '../world/world';

export interface Cast {
  readonly phones: readonly { name: string; os: Os; saved: SavedPhone }[];
  readonly devices: readonly DeviceState[];
}

/** No run has this seed, so none makes the same ids again. */
const SEED = -1;
const casts = new Map<Os, Promise<Cast>>();

/** Three phones, paired with Sam's small library and Ali's empty one. Made once, as pairing is slow. */
export function pairedCast(thirdPhone: Os): Promise<Cast> {
  const cast = casts.get(thirdPhone) ?? pairAll({ Mum: 'ios', Dad: 'android', Gran: thirdPhone });
  casts.set(thirdPhone, cast);
  return cast;
}

async function pairAll(systems: Record<string, Os>): Promise<Cast> {
  const world = new World({ seed: SEED, profile: 'instant' });
  const sam = world.addChild('Sam', {
    cards: [
      { label: 'Juice', scenes: ['Home', 'School'] },
      { label: 'Milk', scenes: ['Home'] },
      { label: 'Bed', scenes: ['Home'] },
      { label: 'Bus', scenes: ['Transport'] },
    ],
  });
  const devices = [sam, world.addChild('Ali')];
  const phones = [];
  for (const [name, os] of Object.entries(systems)) {
    const phone = await world.addPhone(name, os);
    for (const device of devices) await world.pair(phone, device);
    phone.app.selectChild(sam.state.id);
    phones.push({ name, os, saved: phone.hardware.snapshot() });
    phone.hardware.dispose();
  }
  return { phones, devices: devices.map(({ state }) => state) };
}
