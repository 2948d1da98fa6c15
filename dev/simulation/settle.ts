import { checkAir, checkDeviceFiles, checkPhoneFiles, lagOf } from './checker/endChecks';
import { difference, pictureOf } from './checker/facts';
import type { ScreenWatch } from './checker/screenWatch';
import type { Stage } from './stage';
import { NIGHT_MS } from './steps/deviceFaults';
import { pair } from './steps/householdSteps';
import { attempt } from './steps/takeSteps';

const DRAIN_MS = 180_000;
/** Enough for a phone to sweep its files. */
const QUIET_MS = 4000;

/** Ends every fault, lets sync finish and checks what is left. */
export async function settle(stage: Stage): Promise<void> {
  const { clock, journal, phones, homes, screens } = stage;
  await mend(stage);
  await drain(stage);
  for (const phone of phones) checkPhoneFiles(stage, phone, false);

  // Out of range, a fresh launch can show only what was stored.
  const before = screens.map(storedPartOf);
  for (const phone of phones) phone.launch.kill();
  stage.setAllInRange(false);
  for (const phone of phones) {
    await stage.launch(phone);
    checkPhoneFiles(stage, phone, true);
  }
  screens.forEach((screen, index) => {
    const [expected = '', actual] = [before[index], storedPartOf(screen)];
    if (actual !== expected)
      screen.fail('promise 6: nothing vanishes', difference(expected, actual));
  });

  for (const phone of phones) phone.launch.kill();
  await clock.advance(NIGHT_MS);
  for (const home of homes) {
    home.claims.finish();
    checkDeviceFiles(home, journal);
  }
  checkAir(stage);
}

function storedPartOf({ child }: ScreenWatch): string {
  if (!child) return '';
  const { library, waitingCount, notices, draft } = child.store.getState();
  return `${pictureOf(library)}\n${JSON.stringify({ waitingCount, draft })}\n${notices
    .map(({ id }) => id)
    .sort()
    .join()}`;
}

/** Leaves running apps and open links alone, since a restart would hide one that is stuck. */
async function mend(stage: Stage): Promise<void> {
  stage.journal.note('The faults end');
  stage.disarm();
  stage.setAllInRange(true);
  for (const { device } of stage.homes) device.shelf.capacity = Infinity;
  for (const phone of stage.phones) {
    phone.hardware.setStorage('plenty');
    phone.hardware.setForeground(true);
    if (phone.launch.killed) await stage.launch(phone);
  }
}

async function drain(stage: Stage): Promise<void> {
  const { clock, screens, traffic, phones } = stage;
  const deadline = clock.elapsed() + DRAIN_MS;
  let quietFrom = clock.elapsed();
  while (clock.elapsed() < Math.min(deadline, quietFrom + QUIET_MS)) {
    await clock.advance(1000);
    for (const screen of screens)
      if (screen.child?.store.getState().needsPairing) await attempt(stage, screen, pair);
    if (phones.some(({ name }) => traffic.isBusy(name, 1000)) || screens.some(lagOf))
      quietFrom = clock.elapsed();
  }
  for (const screen of screens) {
    const lag = lagOf(screen);
    if (lag) screen.fail(...lag);
  }
  if (clock.elapsed() >= deadline)
    stage.journal.fail('the queue drains', 'the air never falls quiet');
}
