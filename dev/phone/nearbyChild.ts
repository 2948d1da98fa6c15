import type { Database } from '@cardlark/mobile/src/platform/database';
import type { CorePlatform } from '@cardlark/mobile/src/platform/platform';
import { ChildDevice } from '../child-device/childDevice';
import { newDeviceState } from '../child-device/deviceState';
import { fillLibrary } from '../child-device/fillLibrary';
import { Air } from '../radio/air';
import { simulatedRadio } from '../radio/bleManager';
import { PhoneBluetooth } from '../radio/phoneBluetooth';
import { PROFILES } from '../radio/profiles';
import { keepDevice, loadDeviceState } from './deviceStorage';

const PHONE = 'Phone';
const CHILD = 'Sam';
const SCENES = ['Home', 'Meals', 'Transport'];

export interface NearbyChild {
  readonly device: ChildDevice;
  /** Takes the place of the phone's own, which a simulator does not have. */
  readonly bluetooth: Pick<CorePlatform, 'permissions' | 'radio'>;
  inRange(): boolean;
  setInRange(inRange: boolean): void;
}

/** Runs a child's device inside the phone's app. It keeps its state in `database`. */
export function simulateNearbyChild(
  { clock, crypto, permissions }: Pick<CorePlatform, 'clock' | 'crypto' | 'permissions'>,
  database: Database
): NearbyChild {
  const air = new Air(clock, PROFILES.typical);
  const saved = loadDeviceState(database);
  const state = saved ?? newDeviceState(CHILD, crypto);
  const device = new ChildDevice(state, air.peripheral(CHILD, 'ios'), clock, crypto);
  keepDevice(database, device);
  if (!saved) fillLibrary(device, SCENES, []);
  if (state.caregivers.size === 0) device.showCode();

  return {
    device,
    bluetooth: {
      radio: simulatedRadio(new PhoneBluetooth(air, PHONE, 'ios'), { clock }),
      permissions: {
        ...permissions,
        check: async (name) => (name === 'bluetooth' ? 'granted' : permissions.check(name)),
        request: async (name) => (name === 'bluetooth' ? 'granted' : permissions.request(name)),
      },
    },
    inRange: () => air.inRange(PHONE, CHILD),
    setInRange: (inRange) => air.setInRange(PHONE, CHILD, inRange),
  };
}
