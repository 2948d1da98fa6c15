import type { Os } from '@cardlark/mobile/src/platform/system';
import type { Launch } from './launch';
import { seededCrypto } from './nodeCrypto';
import { createPhoneHardware, type PhoneHardware } from './phoneHardware';
import { seededRandom } from './random';
import { SimulatedClock } from './simulatedClock';

export const SYSTEMS: Os[] = ['ios', 'android'];

interface TestPhone extends Omit<Launch['platform'], 'clock'> {
  readonly clock: SimulatedClock;
  readonly hardware: PhoneHardware;
  readonly launch: Launch;
}

/** A launched phone in simulated time, for the tests of an adapter. */
export async function testPhone(os: Os): Promise<TestPhone> {
  const clock = new SimulatedClock();
  const hardware = await createPhoneHardware({ os, clock, crypto: seededCrypto(seededRandom(1)) });
  const launch = hardware.launch();
  await launch.platform.files.prepare();
  return { ...launch.platform, clock, hardware, launch };
}
