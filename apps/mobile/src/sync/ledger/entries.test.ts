import { Household } from '@cardlark/dev/world/household';

async function twoCarers() {
  const home = new Household();
  const mum = await home.addCarer('Mum');
  const dad = await home.addCarer('Dad', 'android');
  return { ...home, home, mum, dad, clock: home.world.clock };
}

const swipe = (scene) => (child, home) => child.scenes.activate(home.scene(scene));
const removeScene = (scene) => (child, home) => child.scenes.remove(home.scene(scene));
const removeMilk = (child, home) => child.cards.remove(home.card('Milk'));
// The rename keeps the delete from going ahead to make room.
const renameAndRemoveMilk = (child, home) => {
  child.cards.rename(home.card('Milk'), 'Oat milk');
  removeMilk(child, home);
};
const addMilk = (child, home) => child.scenes.addCards(home.scene('School'), [home.card('Milk')]);

test.each([
  ['a swipe, behind a deleted scene', removeScene('School'), swipe('School'), swipe('Transport')],
  ['an added card, behind a deleted scene', removeScene('School'), addMilk, removeMilk],
  ['an added card, behind a deleted card', renameAndRemoveMilk, addMilk, removeScene('School')],
])(
  'an edit that was pulled but never shown counts as unseen: %s',
  async (_, hides, hidden, overrules) => {
    const { world, device, home, mum, dad, clock } = await twoCarers();
    device.shelf.capacity = 0;
    await dad.makeCard('Stuck');
    for (const [edit, carer] of [
      [hides, dad],
      [hidden, mum],
      [overrules, dad],
    ]) {
      edit(carer.child, home);
      await clock.advance(2000);
    }
    device.shelf.capacity = Infinity;
    await world.synced(device, mum.phone, dad.phone);
    expect(mum.state.notices).toHaveLength(1);
  }
);

async function overruled(all, label) {
  const { home, mum, dad, clock } = all;
  const id = [...home.device.state.library.cards.keys()][0];
  await mum.leave();
  await dad.leave();
  mum.child.cards.rename(id, `Not ${label}`);
  await mum.sync();
  await clock.advance(1000);
  dad.child.cards.rename(id, label);
}

test('a phone that pairs afresh is not told of old conflicts again', async () => {
  const all = await twoCarers();
  const { world, device, mum, dad, clock } = all;
  await overruled(all, 'Drink');
  await dad.sync();
  mum.child.dismissNotice(mum.state.notices[0].id);
  await clock.finish(mum.phone.app.unpair(device.state.id));
  await world.pair(mum.phone, device);
  expect(mum.state.notices).toEqual([]);
});

test('dismissing a notice leaves a newer one that has not been shown', async () => {
  const all = await twoCarers();
  const { home, device, mum, dad, clock } = all;
  await overruled(all, 'Drink');
  await dad.sync();
  const [{ id }] = mum.state.notices;
  await overruled(all, 'Cup');
  await mum.leave();
  dad.child.cards.rename(home.card('Bus'), 'Coach');
  await dad.sync();

  device.pageBytes = 1;
  home.world.air.setInRange('Mum', 'Sam', true);
  await clock.until(() => mum.state.recordProgress !== null, 20_000);
  mum.child.dismissNotice(id);
  await mum.sync();
  expect(mum.state.notices).toMatchObject([{ name: 'Cup' }]);
});
