import { PairingError } from '@cardlark/mobile/src/link/types';
import { EditError } from '@cardlark/mobile/src/sync/edits/editError';
import { StorageFullError } from '@cardlark/protocol';
import type { ScreenWatch } from '../checker/screenWatch';
import { oneIn, pick } from '../dice';
import type { Stage } from '../stage';
import { cardSteps } from './cardSteps';
import { deviceFaults } from './deviceFaults';
import { householdSteps, pair } from './householdSteps';
import { radioFaults } from './radioFaults';
import { sceneSteps } from './sceneSteps';
import type { EditTurn, Steps, Turn } from './step';
import { CRAMPED_THEMES, THEMES } from './themes';

const STEPS = 60;

type Take<Of extends Turn> = Steps<Of>[string][1];

/** Takes a step, and lets through only the refusals that the screens know how to show. */
export async function attempt(stage: Stage, screen: ScreenWatch, take: Take<Turn>): Promise<void> {
  const { phone, home } = screen;
  try {
    await take({ stage, random: stage.random, screen, phone, device: home.device });
  } catch (error) {
    if (phone.launch.killed) return;
    const refused = error instanceof EditError || error instanceof PairingError;
    if (!refused && !(error instanceof StorageFullError)) throw error;
    stage.journal.note(`    refused: ${refused ? error.reason : 'disk full'}`);
    stage.journal.count(`refusals: ${refused ? error.reason : 'disk full'}`);
  }
}

/** Edits go to the child that is open, except that a restore opens the other one. */
function asEdit(name: string, take: Take<EditTurn>): Take<Turn> {
  return async ({ stage, phone: picked }) => {
    const { currentChildId } = picked.app.store.getState();
    const isOpen = name !== 'restores a library';
    const home = stage.homes.find(({ device }) => (device.state.id === currentChildId) === isOpen);
    const editor = home?.loneEditor ?? picked.name;
    const screen = stage.screens.find(
      (other) => other.home === home && other.phone.name === editor
    );
    const child = screen?.child;
    if (!screen || !child?.store.getState().hasRecords) return;
    stage.journal.note(`${screen.name} ${name}`);
    stage.journal.count(`steps: ${name}`);
    await attempt(stage, screen, (turn) =>
      take({
        ...turn,
        child,
        library: () => child.store.getState().library,
        edit: (act) => screen.edit(child, act),
      })
    );
  };
}

/** Each run leaves some kinds of step out and favours others, which reaches rarer states. */
function dealSteps({ random }: Stage, favoured: readonly string[] = []): Take<Turn>[] {
  const edits = Object.entries({ ...cardSteps, ...sceneSteps }).map(
    ([name, [weight, take]]) => [name, [weight, asEdit(name, take)]] as const
  );
  const others = Object.entries({ ...householdSteps, ...radioFaults, ...deviceFaults });
  return [...edits, ...others].flatMap(([name, [weight, take]]) => {
    const factor = favoured.includes(name) ? 6 : pick(random, [0, 1, 1, 3]);
    return Array<Take<Turn>>(weight * factor).fill(take);
  });
}

export async function takeSteps(stage: Stage): Promise<void> {
  const { air, clock, journal, random, screens } = stage;
  const theme = pick(random, ['mixed', ...Object.keys(THEMES)]);
  journal.count(`themes: ${theme}`);
  const deck = dealSteps(stage, THEMES[theme]);
  if (CRAMPED_THEMES.includes(theme))
    for (const { device } of stage.homes) device.shelf.capacity = device.shelf.used;
  const awayOneIn = pick(random, [1, 2, 6]);
  for (const { phone, home } of screens)
    air.setInRange(phone.name, home.device.state.name, !oneIn(random, awayOneIn));
  await clock.advance(random.int(0, 2000));

  for (let step = 0; step < STEPS && !journal.failure; step++) {
    const screen = pick(random, screens);
    const take = pick(random, deck);
    if (!screen || !take) return;
    if (screen.phone.launch.killed) {
      journal.note(`${screen.phone.name} opens the app`);
      await stage.launch(screen.phone);
    }
    const shutOut = screen.child?.store.getState().needsPairing ?? true;
    await attempt(stage, screen, shutOut && oneIn(random, 2) ? pair : take);
    await clock.advance(random.int(1, oneIn(random, 4) ? 2000 : 150));
  }
}
