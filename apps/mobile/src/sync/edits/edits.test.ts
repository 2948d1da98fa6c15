import { Household } from '@cardlark/dev/world/household';
import { cardNamed, outline } from '@cardlark/dev/world/lookUp';

async function offline() {
  const home = new Household();
  const mum = await home.addCarer('Mum');
  await mum.leave();
  return { home, mum, ...mum.child, onPhone: () => outline(mum.state.library) };
}

test.each(["'); DROP TABLE cards;--", '{{count}}', '$t(x)', '../x', '<b>&', '👨‍👩‍👧‍👦'.repeat(40)])(
  'the label %s is stored and synced as typed',
  async (label) => {
    const { home, mum, cards } = await offline();
    cards.rename(home.card('Bus'), ` ${label}\n`);
    await mum.phone.start();
    await mum.sync();
    await mum.phone.start();
    expect([home.outline[1], outline(mum.state.library)[1]]).toEqual(
      Array(2).fill(`Transport: ${label}`)
    );
  }
);

test('an edit that breaks a rule or changes nothing queues nothing', async () => {
  const { home, mum, cards, scenes } = await offline();
  expect(() => cards.rename(home.card('Bus'), ' \u200b ')).toThrow('empty');
  expect(() => cards.rename(home.card('Bus'), 'x'.repeat(41))).toThrow('tooLong');
  expect(() => scenes.create(' HOME ')).toThrow('taken');
  expect(() => scenes.rename(home.scene('School'), 'x'.repeat(31))).toThrow('tooLong');
  cards.rename(home.card('Bus'), 'Bus ');
  scenes.activate(home.scene('Home'));
  scenes.move(home.scene('Home'), 0);
  scenes.addCards(home.scene('Home'), [home.card('Milk')]);
  expect(mum.state.waitingCount).toBe(0);
});

test('only the latest swipe waits, and swiping back takes it back', async () => {
  const { home, mum, scenes } = await offline();
  scenes.activate(home.scene('Transport'));
  scenes.activate(home.scene('School'));
  expect(mum.state).toMatchObject({ waitingCount: 1, shownSceneId: home.scene('Home') });
  expect(mum.state.library.settings.activeSceneId).toBe(home.scene('School'));
  scenes.activate(home.scene('Home'));
  expect(mum.state.waitingCount).toBe(0);
});

test.each([false, true])(
  'Undo brings a scene and a card back in their places (synced between: %s)',
  async (between) => {
    const { home, mum, scenes, onPhone } = await offline();
    const before = home.outline;
    const homeId = home.scene('Home');
    const undoMove = scenes.moveCard(homeId, home.card('Bed'), 0);
    const undoCard = scenes.removeCard(homeId, home.card('Milk'));
    const undoScene = scenes.remove(homeId);
    expect(onPhone()).toEqual(['Transport: Bus', 'School: Juice']);
    expect(mum.state.library.settings.activeSceneId).toBe(home.scene('Transport'));
    if (between) await mum.sync();
    undoScene();
    undoCard();
    undoMove();
    await mum.sync();
    expect(home.outline).toEqual(before);
    expect(mum.state).toMatchObject({ shownSceneId: homeId, notices: [] });
  }
);

test('Undo of any move that was already sent gives the order from before', async () => {
  const { home, mum, scenes } = await offline();
  const before = home.outline;
  for (const [card, scene] of [
    ['Juice', 'Home'],
    ['Milk', 'Transport'],
    ['Bed', 'School'],
  ]) {
    for (const to of [0, 1, 2]) {
      const undos = [
        scenes.moveCard(home.scene('Home'), home.card(card), to),
        scenes.move(home.scene(scene), to),
      ];
      await mum.sync();
      for (const undo of undos) undo?.();
      await mum.sync();
      expect([card, to, home.outline]).toEqual([card, to, before]);
    }
  }
});

test('a card returns to its place only soon after it was taken out', async () => {
  const { home, scenes, onPhone } = await offline();
  const place = [home.scene('Home'), home.card('Juice')];
  expect(scenes.returnCard(home.scene('Home'), home.card('Bus'))).toBe(false);
  scenes.removeCard(...place);
  expect(scenes.returnCard(...place)).toBe(true);
  expect(onPhone()[0]).toBe('Home: Juice, Milk, Bed');
  scenes.removeCard(...place);
  await home.world.clock.advance(6 * 60_000);
  expect(scenes.returnCard(...place)).toBe(false);
});

test('Undo keeps a later change to the same scene', async () => {
  const { home, mum, scenes } = await offline();
  const undo = scenes.removeCard(home.scene('Home'), home.card('Milk'));
  scenes.moveCard(home.scene('Home'), home.card('Bed'), 0);
  undo();
  await mum.sync();
  expect(home.outline[0]).toBe('Home: Bed, Juice, Milk');
});

test('moving the first card up leaves nothing to send or undo', async () => {
  const { home, mum, scenes } = await offline();
  expect(scenes.moveCard(home.scene('Home'), home.card('Juice'), -1)).toBeNull();
  expect(mum.state.waitingCount).toBe(0);
});

test('moves count only what is shown, and a copy of a scene shares its cards', async () => {
  const { home, mum, cards, scenes, onPhone } = await offline();
  cards.remove(home.card('Juice'));
  scenes.addCards(home.scene('Home'), [home.card('Bus')]);
  scenes.moveCard(home.scene('Home'), home.card('Milk'), 1);
  scenes.remove(home.scene('Transport'));
  scenes.move(scenes.duplicate(home.scene('Home')), 1);
  const expected = ['Home: Bed, Milk, Bus', 'Home 2: Bed, Milk, Bus', 'School:'];
  expect(onPhone()).toEqual(expected);
  await mum.sync();
  expect(home.outline).toEqual(expected);
  expect(home.device.state.library.cards.size).toBe(4);
});

test('an edit, and its way to the device and back, replace only the record that it touched', async () => {
  const { home, mum, cards } = await offline();
  const before = mum.state.library;
  cards.rename(home.card('Bus'), 'Coach');
  const edited = mum.state.library;
  await mum.sync();
  expect(mum.state.library).toBe(edited);
  expect(edited.scenes).toBe(before.scenes);
  expect(cardNamed(edited, 'Milk')).toBe(cardNamed(before, 'Milk'));
});

test('on a full disk nothing is shown as saved, and the draft can be saved later', async () => {
  const { home, mum, cards, draft, onPhone } = await offline();
  const { hardware } = mum.phone;
  draft.begin([home.scene('Transport')]);
  draft.update({ label: 'Train' });
  await draft.attach('image', mum.phone.scratch(mum.child, 'image', Uint8Array.of(1)));
  const take = mum.phone.scratch(mum.child, 'sound', Uint8Array.of(2));
  hardware.setStorage('full');
  await expect(draft.attach('sound', take)).rejects.toThrow(/full/);
  expect(() => draft.save()).toThrow(/full/);
  expect(() => cards.rename(home.card('Bus'), 'Coach')).toThrow(/full/);
  expect(onPhone()).toEqual(home.outline);

  hardware.setStorage('plenty');
  await draft.attach('sound', take);
  await mum.phone.start();
  await home.world.clock.advance(10_000);
  mum.child.draft.save();
  await mum.sync();
  expect(home.outline[1]).toBe('Transport: Bus, Train');
  expect(cardNamed(home.device.state.library, 'Train').sound).not.toBeNull();
});

test('a file goes once nothing names it, and one that is too large is refused', async () => {
  const { home, mum, cards } = await offline();
  const replace = (bytes) =>
    cards.replaceMedia(home.card('Bus'), 'image', mum.phone.scratch(mum.child, 'image', bytes));
  const old = mum.child.media.path(cardNamed(mum.state.library, 'Bus').image);
  await expect(replace(new Uint8Array(1024 * 1024 + 1))).rejects.toThrow('tooLarge');
  await replace(Uint8Array.of(1));
  await home.world.clock.advance(10_000);
  expect(mum.phone.hardware.listFiles()).toContain(old);
  await mum.phone.start();
  await mum.sync();
  await home.world.clock.advance(10_000);
  expect(mum.phone.hardware.listFiles()).not.toContain(old);
  expect(mum.phone.hardware.listFiles()).toHaveLength(8);
});

test("Undo of the active scene's delete is one write, so a kill cannot halve it", async () => {
  const { home, mum, scenes } = await offline();
  const homeId = home.scene('Home');
  const undo = scenes.remove(homeId);
  await mum.sync();
  await mum.leave();
  mum.phone.launch.killAfterWrites(1);
  undo();
  await mum.phone.start();
  expect(mum.state.library.settings.activeSceneId).toBe(homeId);
});
