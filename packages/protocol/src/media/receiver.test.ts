import { Household } from '@cardlark/dev/world/household';

test('a cut upload needs room only for what is left of it', async () => {
  const home = new Household();
  const { shelf } = home.device;
  const mum = await home.addCarer('Mum');
  shelf.capacity = shelf.used + 60_000;
  await mum.makeCard('Ball', { bytes: 40_000 });
  await home.world.clock.advance(1500);
  mum.phone.bluetooth.dropLinks();
  await home.world.clock.advance(10_000);
  expect(mum.state).toMatchObject({ waitingCount: 0, deviceFull: false });
});
