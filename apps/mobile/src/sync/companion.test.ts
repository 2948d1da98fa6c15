import { SYSTEMS } from '@cardlark/dev/stand-ins/testPhone';
import { Household } from '@cardlark/dev/world/household';
import { cardNamed, outline } from '@cardlark/dev/world/lookUp';
import { shownCards } from '@cardlark/protocol';

async function twoChildren(os, cards = [{ label: 'Kite', scenes: ['Park'] }]) {
  const home = new Household();
  const mum = await home.addCarer('Mum', os);
  const other = home.world.addChild('Noor', { cards });
  await home.world.pair(mum.phone, other);
  return { ...home, home, mum, phone: mum.phone, other };
}

test('a sync and a draft stay with the child they began with', async () => {
  const { world, home, mum, phone, other } = await twoChildren();
  phone.app.selectChild(mum.child.id);
  await mum.makeCard('Train', { bytes: 40_000, sceneIds: [home.scene('Transport')] });
  mum.child.draft.begin();
  await world.clock.advance(1000);
  phone.app.selectChild(other.state.id);
  await phone.start();
  await mum.sync();
  expect(home.outline[1]).toBe('Transport: Bus, Train');
  expect(mum.state.draft).not.toBeNull();
  expect(phone.child(other).store.getState().draft).toBeNull();
  expect([other.state.library.cards.size, other.state.files.size]).toEqual([1, 2]);
});

test('unpairing tells a connected device, and the phone can pair afresh', async () => {
  const { world, device, home, mum, phone } = await twoChildren();
  mum.child.cards.rename(home.card('Bus'), 'Coach');
  await mum.sync();
  await mum.makeCard('Unsent', { bytes: 40_000 });
  await world.clock.advance(500);
  await world.clock.finish(phone.app.unpair(device.state.id));
  expect(device.state.caregivers.size).toBe(0);

  await world.pair(phone, device);
  mum.child.cards.rename(home.card('Coach'), 'Tram');
  await mum.sync();
  expect(home.outline[1]).toBe('Transport: Tram');
});

test('unpairing does not wait for a connection that is still being tried', async () => {
  const { world, device, mum, phone } = await twoChildren();
  phone.bluetooth.dropLinks();
  await world.clock.until(() => mum.state.connection === 'connecting', 5000);
  world.air.setInRange('Mum', 'Sam', false);
  void phone.app.unpair(device.state.id);
  await world.clock.advance(100);
  expect(phone.hardware.listFiles().join()).not.toContain(device.state.id);
});

test.each(SYSTEMS)(
  'an unpairing that is killed at any write leaves all or nothing on %s',
  async (os) => {
    const outcomes = [];
    for (let writes = 0; writes < 5; writes++) {
      const { world, device, phone, other } = await twoChildren(os);
      const traces = async ({ state: { id } }) => ({
        files: phone.hardware.listFiles().filter((path) => path.includes(id)).length,
        key: (await phone.launch.platform.keystore.load(id)) !== null,
        rows: ['cards', 'scenes', 'scene_cards'].map(
          (table) =>
            phone.launch.platform.database.read(`SELECT * FROM ${table} WHERE child_id = ?`, [id])
              .length
        ),
      });
      const before = [await traces(device), await traces(other)];
      phone.launch.killAfterWrites(writes);
      phone.app.unpair(device.state.id).catch(() => undefined);
      await world.clock.advance(5000);
      await phone.start();

      const kept = phone.app.store.getState().children.length === 2;
      expect(await traces(device)).toEqual(
        kept ? before[0] : { files: 0, key: false, rows: [0, 0, 0] }
      );
      expect(await traces(other)).toEqual(before[1]);
      outcomes.push(kept);
    }
    expect(outcomes).toEqual([true, false, false, false, false]);
  }
);

test('a library is restored whole to an empty device, and only to an empty one', async () => {
  const { world, home, device, mum, phone, other } = await twoChildren('ios', []);
  mum.child.setCardSize('XL');
  mum.child.scenes.activate(home.scene('Transport'));
  await mum.sync();
  device.stop();
  mum.child.scenes.moveCard(home.scene('Home'), home.card('Bed'), 0);

  const restore = () => phone.app.restore(device.state.id, other.state.id);
  expect(await restore()).toEqual({ restored: 4, withoutPicture: 0, withoutSound: 0 });
  await expect(restore()).rejects.toThrow('notEmpty');
  await world.clock.finish(phone.app.unpair(device.state.id));
  await world.synced(other, phone);

  const { library } = other.state;
  expect(outline(library)).toEqual(['Home: Bed, Juice, Milk', 'Transport: Bus', 'School: Juice']);
  expect([library.settings.cardSize, shownCards(library)[0].label, library.cards.size]).toEqual([
    'XL',
    'Bus',
    4,
  ]);
  expect(other.state.files).toEqual(device.state.files);
});

test('a second device with the same name gets a number', async () => {
  const { world, mum, phone } = await twoChildren('ios');
  mum.child.rename('mateo');
  const child = await world.pair(phone, world.addChild('Mateo'));
  expect(child.store.getState().name).toBe('Mateo 2');
});

test('a restore reports the cards whose files never reached this phone', async () => {
  const { device, mum, phone, other } = await twoChildren('ios', []);
  device.stop();
  phone.hardware.removeFile(mum.child.media.path(cardNamed(mum.state.library, 'Bus').image));
  phone.hardware.removeFile(mum.child.media.path(cardNamed(mum.state.library, 'Bed').sound));
  await phone.start();
  expect(await phone.app.restore(device.state.id, other.state.id)).toEqual({
    restored: 3,
    withoutPicture: 1,
    withoutSound: 1,
  });
});

test("with no scene, a new phone and a restored device keep the child's order of cards", async () => {
  const home = new Household();
  const { world, device } = home;
  const mum = await home.addCarer('Mum');
  mum.child.scenes.activate(null);
  mum.child.cards.rename(home.card('Juice'), 'Drink');
  await mum.sync();
  const dad = await home.addCarer('Dad');
  const replacement = world.addChild('New tablet');
  await world.pair(dad.phone, replacement);
  await dad.phone.start();
  await dad.phone.app.restore(device.state.id, replacement.state.id);
  await world.synced(replacement, dad.phone);

  for (const { state } of [device, dad, replacement])
    expect(shownCards(state.library).map(({ label }) => label)).toEqual([
      'Drink',
      'Milk',
      'Bed',
      'Bus',
    ]);
});
