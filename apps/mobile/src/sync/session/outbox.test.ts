import { Household } from '@cardlark/dev/world/household';
import { cardNamed, outline } from '@cardlark/dev/world/lookUp';
import { liveCards, shownCards } from '@cardlark/protocol';

async function setUp() {
  const home = new Household();
  const mum = await home.addCarer('Mum');
  const shown = () =>
    shownCards(home.device.state.library)
      .map(({ label }) => label)
      .join();
  return { ...home, home, mum, clock: home.world.clock, shown };
}

test('offline work survives a kill, and all of it arrives', async () => {
  const { home, mum } = await setUp();
  await mum.leave();
  const sceneIds = [mum.child.scenes.create('Park')];
  for (const label of ['Swing', 'Slide', 'Duck']) await mum.makeCard(label, { sceneIds });
  await mum.phone.start();
  expect(outline(mum.state.library)[3]).toBe('Park: Swing, Slide, Duck');
  expect(mum.state.unsentCardIds.size).toBe(3);
  await mum.sync();
  expect(home.outline[3]).toBe('Park: Swing, Slide, Duck');
  expect(mum.state).toMatchObject({ waitingCount: 0, notices: [], unsentCardIds: new Set() });
});

test('a double Save and a lost ack make one card and no notice', async () => {
  const { device, mum } = await setUp();
  const { version } = device.state;
  const stop = device.onChange(() => {
    if (device.state.version === version) return;
    stop();
    mum.phone.bluetooth.dropLinks();
  });
  await mum.makeCard('Ball');
  expect(mum.child.draft.save()).toBeNull();
  await mum.sync();
  expect(device.state.version).toBe(version + 1);
  expect(liveCards(device.state.library)).toHaveLength(5);
  expect(mum.state.notices).toEqual([]);
});

describe('with 50 cards uploading', () => {
  async function busy() {
    const all = await setUp();
    for (let i = 0; i < 50; i++)
      await all.mum.makeCard(`Card ${i}`, {
        bytes: 40_000,
        sceneIds: [all.home.scene('Transport')],
      });
    await all.clock.advance(1000);
    return all;
  }

  test('a swipe and a card size go first', async () => {
    const { home, device, mum, clock, shown } = await busy();
    mum.child.scenes.rename(home.scene('Transport'), 'Travel');
    mum.child.scenes.activate(home.scene('Transport'));
    await clock.advance(600);
    expect(shown()).toBe('Bus');
    mum.child.setCardSize('XL');
    await clock.advance(600);
    expect(device.state.library.settings.cardSize).toBe('XL');
  });

  test('a swipe to a new scene takes only what that scene needs with it', async () => {
    const { home, device, mum, clock, shown } = await busy();
    const park = mum.child.scenes.create('Park');
    mum.child.scenes.addCards(park, [
      home.card('Milk'),
      cardNamed(mum.state.library, 'Card 40').id,
    ]);
    mum.child.scenes.activate(park);
    const screens = new Set();
    device.onChange(() => screens.add(shown()));
    await clock.advance(7000);
    expect([...screens]).toEqual(['Juice,Milk,Bed', 'Milk,Card 40']);
    const expected = outline(mum.state.library);
    await mum.sync();
    expect(home.outline).toEqual(expected);
  });
});

test('a cut upload resumes where it stopped', async () => {
  const { world, mum, clock } = await setUp();
  let sent = 0;
  world.air.packets.add(({ from, packet }) => from === 'Mum' && (sent += packet.length));
  await mum.makeCard('Ball', { bytes: 100_000 });
  await clock.advance(5000);
  mum.phone.bluetooth.dropLinks();
  await mum.sync();
  expect(sent).toBeLessThan(150_000 * 1.2);
});

test("media that the child's device dropped is sent again, with no notice", async () => {
  const { device, mum, clock } = await setUp();
  mum.child.draft.begin();
  await mum.child.draft.attach('image', mum.phone.scratch(mum.child, 'image', Uint8Array.of(1)));
  await clock.advance(1000);
  const { image } = mum.state.draft;
  expect(device.state.files.has(image)).toBe(true);
  await clock.advance(12 * 60_000);
  expect(device.state.files.has(image)).toBe(false);

  mum.child.draft.update({ label: 'Ball' });
  mum.child.draft.save();
  await mum.sync();
  expect(cardNamed(device.state.library, 'Ball').image).toBe(image);
  expect(mum.state.notices).toEqual([]);
});

test('a picture that is damaged on the phone never shows, and its author is told', async () => {
  const { home, device, mum } = await setUp();
  await mum.leave();
  await mum.makeCard('Ball', { sceneIds: [home.scene('Home')] });
  mum.phone.hardware.writeFile(
    mum.child.media.path(cardNamed(mum.state.library, 'Ball').image),
    new Uint8Array(500)
  );
  await mum.sync();
  expect(liveCards(device.state.library)).toHaveLength(4);
  expect(mum.state.notices).toMatchObject([{ reason: 'mediaNeeded', name: 'Ball' }]);
});

test("on a full child's device the queue waits and says why, and a delete makes room", async () => {
  const { home, device, mum, clock } = await setUp();
  const big = await mum.makeCard('Big', { bytes: 5000 });
  await mum.sync();
  device.shelf.capacity = device.shelf.used;
  await mum.makeCard('Ball', { sceneIds: [home.scene('Transport')] });
  await clock.advance(100_000);
  expect(mum.state).toMatchObject({ deviceFull: true, waitingCount: 2, connection: 'connected' });
  mum.child.cards.remove(big);
  await clock.advance(2000);
  expect(home.outline[1]).toBe('Transport: Bus, Ball');
  expect(mum.state.deviceFull).toBe(false);
});
