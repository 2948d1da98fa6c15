import { filesOf, shown } from '../checker/facts';
import { oneIn, pick } from '../dice';
import type { Steps, Turn } from './step';

export async function pair({ stage, random, screen, phone, device }: Turn): Promise<void> {
  if (device.shelf.halted) return;
  const kind = screen.child ? 'pairs again' : 'pairs afresh';
  stage.journal.note(`${screen.name} ${kind}`);
  stage.air.setInRange(phone.name, device.state.name, true);
  phone.hardware.setForeground(true);
  const code = device.showCode();
  stage.codes.push(code);
  const call = phone.pair({ code, dev: oneIn(random, 2) ? device.state.id : undefined });
  await stage.during(phone, call).finally(() => device.pairing && device.hideCode());
  stage.journal.count(`steps: ${kind}`);
}

export const householdSteps: Steps<Turn> = {
  pairs: [1, pair],

  unpairs: [
    1,
    async ({ stage, screen, phone, device }) => {
      const deadline = stage.clock.elapsed() + 1000;
      while (!stage.traffic.isBusy(phone.name) && stage.clock.elapsed() < deadline)
        await stage.clock.advance(50);
      if (!screen.child) return;
      stage.fault('unpaired', phone.name);
      stage.unpairing = screen;
      const call = phone.app.unpair(device.state.id);
      stage.unpairing = null;
      // Its goodbye and its files take a while, in which the caregiver can already pair again.
      if (screen.child || phone.launch.killed) await stage.during(phone, call);
    },
  ],

  'switches child': [
    4,
    ({ stage, screen, phone, device }) => {
      stage.journal.note(`${screen.name} is opened`);
      stage.journal.count('steps: switches child');
      phone.app.selectChild(device.state.id);
    },
  ],

  'dismisses a notice': [
    4,
    async ({ stage, random, phone }) => {
      for (const child of phone.app.store.getState().children) {
        const [notice] = child.store.getState().notices;
        if (!notice) continue;
        // A toast is up for a while, and sync goes on behind it.
        await stage.clock.advance(random.int(1, 1500));
        stage.journal.note(`${phone.name} dismisses ${notice.id}`);
        stage.journal.count('steps: dismisses a notice');
        child.dismissNotice(notice.id);
      }
    },
  ],

  /** Waits for the phone to lack several files, so that its next `want` reorders them. */
  'looks at a card': [
    3,
    ({ stage, random, screen: { child } }) => {
      const stop = child?.store.subscribe(({ library }) => {
        const lacking = filesOf(shown(library.cards)).filter((hash) => !child.media.path(hash));
        const hash = pick(random, lacking.slice(1));
        if (!hash) return;
        stop?.();
        stage.clock.after(random.int(0, 200), () => {
          if (!child.media.path(hash)) stage.journal.count('steps: hurries a file');
          stage.clock.after(random.int(0, 2000), child.media.hurry(hash));
        });
      });
    },
  ],

  taps: [
    2,
    ({ stage, random, device }) => {
      const card = pick(random, shown(device.state.library.cards));
      if (!card || device.shelf.halted) return;
      stage.journal.count('steps: the child taps');
      device.tap(card.id);
    },
  ],
};
