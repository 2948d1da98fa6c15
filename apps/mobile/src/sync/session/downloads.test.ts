import { SYSTEMS } from '@cardlark/dev/stand-ins/testPhone';
import { cardNamed } from '@cardlark/dev/world/lookUp';
import { World } from '@cardlark/dev/world/world';
import { liveCards, liveScenes } from '@cardlark/protocol';

async function firstSync({ cards, bytes = 200, scenes = 2, os, profile }) {
  const world = new World({ profile });
  const device = world.addChild('Sam', {
    cards: Array.from({ length: cards }, (_, i) => ({
      label: `Card ${i}`,
      image: world.random.bytes(bytes),
      scenes: [`Scene ${i % scenes}`],
    })),
  });
  const phone = await world.addPhone('Mum', os);
  const child = await world.clock.finish(phone.pair({ code: device.showCode() }));
  return { world, device, phone, child, clock: world.clock };
}

test('2,000 cards in 50 scenes all come, and one more of either is refused', async () => {
  const { device, phone, child, clock } = await firstSync({
    cards: 2000,
    scenes: 50,
    profile: 'fast',
  });
  await clock.until(() => child.store.getState().hasRecords, 60_000);
  await phone.start();
  const { library } = phone.child(device).store.getState();
  expect(library).toEqual(device.state.library);
  expect([liveCards(library).length, liveScenes(library).length]).toEqual([2000, 50]);
  expect(() => phone.child(device).draft.begin()).toThrow('tooManyCards');
  expect(() => phone.child(device).scenes.create('More')).toThrow('tooManyScenes');
});

test('a pull that is cut after each page in turn removes nothing and converges', async () => {
  const { world, device, phone, clock } = await firstSync({ cards: 120 });
  const state = () => phone.child(device).store.getState();
  const held = () => state().library.cards.size + state().library.scenes.size;
  let cuts = 0;
  while (!state().hasRecords) {
    const before = held();
    await clock.until(() => held() !== before, 60_000);
    const after = held();
    await phone.start();
    expect(after).toBeGreaterThan(before);
    expect(held()).toBe(after);
    cuts++;
  }
  expect(cuts).toBeGreaterThan(4);
  await world.synced(device, phone);
});

test('a picture on screen overtakes the rest, and the time left is about right', async () => {
  const { world, device, phone, child, clock } = await firstSync({ cards: 30, bytes: 40_000 });
  await clock.advance(12_000);
  const { image } = cardNamed(device.state.library, 'Card 29');
  child.media.hurry(image);
  await clock.advance(3500);
  expect(child.media.path(image)).not.toBeNull();

  const { secondsLeft } = child.media.progress();
  const start = clock.elapsed();
  await world.synced(device, phone);
  expect(Math.abs(secondsLeft / ((clock.elapsed() - start) / 1000) - 1)).toBeLessThan(0.7);
});

test("a file that is damaged on the child's device is never stored, and holds nothing up", async () => {
  const { device, child, clock } = await firstSync({ cards: 3 });
  const { image } = cardNamed(device.state.library, 'Card 0');
  device.state.files.get(image).bytes[0] ^= 1;
  await clock.advance(10_000);
  expect(child.media.path(image)).toBeNull();
  expect(child.media.progress()).toMatchObject({ received: 5, total: 6 });
});

describe.each(SYSTEMS)('on %s', (os) => {
  test.each(['low', 'full'])(
    '%s storage stops the sync and says so, until there is room',
    async (level) => {
      const { world, device, phone, child, clock } = await firstSync({
        cards: 20,
        bytes: 20_000,
        os,
      });
      await clock.advance(3000);
      phone.hardware.setStorage(level);
      await clock.advance(62_000);
      expect(child.store.getState()).toMatchObject({ phoneFull: true, connection: 'connected' });
      expect(child.media.progress().received).toBeLessThan(10);
      phone.hardware.setStorage('plenty');
      await world.synced(device, phone);
      expect(child.store.getState().phoneFull).toBe(false);
    }
  );

  test('every file loads after the caches are cleared and the documents move', async () => {
    const { world, device, phone } = await firstSync({ cards: 3, os });
    await world.synced(device, phone);
    world.air.setInRange('Mum', 'Sam', false);
    phone.hardware.clearCaches();
    phone.hardware.moveDocuments();
    await phone.start();
    expect(device.state.files.size).toBe(6);
    for (const [hash, { bytes }] of device.state.files)
      expect(phone.hardware.readFile(phone.child(device).media.path(hash))).toEqual(bytes);
  });
});
