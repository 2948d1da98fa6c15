import { Household } from '@cardlark/dev/world/household';

test('a delete that makes room does not change which scene takes over', async () => {
  const home = new Household();
  const mum = await home.addCarer('Mum');
  const [transport, bed] = [home.scene('Transport'), home.card('Bed')];
  home.device.shelf.capacity = 0;
  await mum.makeCard('Stuck');
  mum.child.scenes.remove(home.scene('Home'));
  mum.child.cards.remove(home.card('Bus'));
  mum.child.cards.remove(bed);
  expect(mum.state.library.settings.activeSceneId).toBe(transport);

  await home.world.clock.advance(5000);
  expect(home.device.state.library.cards.get(bed).deleted).toBe(true);
  home.device.shelf.capacity = Infinity;
  await mum.sync();
  expect(home.device.state.library.settings.activeSceneId).toBe(transport);
});
