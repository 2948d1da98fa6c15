import { SYSTEMS } from '@cardlark/dev/stand-ins/testPhone';
import { Household } from '@cardlark/dev/world/household';
import { liveCards } from '@cardlark/protocol';

describe.each(SYSTEMS)('pairing on %s', (os) => {
  async function setUp(profile = 'typical') {
    const home = new Household({ os, profile });
    const phone = await home.world.addPhone('Mum', os);
    const { clock } = home.world;
    const pair = (request) => clock.finish(phone.pair(request));
    const find = (request, signal = new AbortController().signal) =>
      clock.finish(phone.app.pair(request, signal));
    return {
      ...home,
      home,
      phone,
      clock,
      pair,
      find,
      children: () => phone.app.store.getState().children,
    };
  }

  test.each(['typical', 'tiny'])(
    'a code brings the whole library over a %s radio',
    async (profile) => {
      const { world, device, phone } = await setUp(profile);
      const child = await world.pair(phone, device);
      expect(liveCards(child.store.getState().library)).toHaveLength(4);
      expect(child.media.progress()).toMatchObject({ received: 8, total: 8 });
      expect(device.pairing).toBeNull();
      await phone.start();
      expect(phone.app.store.getState()).toMatchObject({
        caregiverName: 'Mum',
        currentChildId: child.id,
      });
    }
  );

  test('with nobody pairing, it gives up after 15 s', async () => {
    const { clock, pair } = await setUp();
    await expect(pair({ code: '4821' })).rejects.toMatchObject({ reason: 'notFound' });
    expect(Math.round(clock.elapsed() / 1000)).toBe(15);
  });

  test('a code older than five minutes adds no child', async () => {
    const { clock, device, pair, children } = await setUp();
    const code = device.showCode();
    await clock.advance(5 * 60_000);
    await expect(pair({ code })).rejects.toMatchObject({ reason: 'expired' });
    expect(children()).toEqual([]);
  });

  test('the tenth try may be right, and the eleventh may not', async () => {
    const { device, pair } = await setUp();
    for (const wrongTries of [10, 9]) {
      device.showCode('4821');
      for (let i = 0; i < wrongTries; i++)
        await expect(pair({ code: '0000' })).rejects.toMatchObject({ reason: 'expired' });
      const outcome = await pair({ code: '4821' }).then(
        () => 'paired',
        ({ reason }) => reason
      );
      expect(outcome).toBe(wrongTries === 10 ? 'expired' : 'paired');
    }
  });

  test('typed digits find the right one of several devices', async () => {
    const { world, device, pair } = await setUp();
    world.addChild('Nearer').showCode('1111');
    world.air.stations.get('Nearer').rssi = -30;
    expect((await pair({ code: device.showCode('4821') })).id).toBe(device.state.id);
  });

  test("a QR code uses up no other device's tries", async () => {
    const { world, device, pair } = await setUp();
    const code = device.showCode();
    for (let i = 0; i < 11; i++) {
      await expect(pair({ code, dev: world.crypto.randomUuid() })).rejects.toMatchObject({
        reason: 'notFound',
      });
    }
    expect(device.pairing.valid).toBe(true);
  });

  test('GATT 133 is tried again', async () => {
    const { device, phone, pair } = await setUp();
    phone.bluetooth.failingConnects = 3;
    expect((await pair({ code: device.showCode() })).id).toBe(device.state.id);
  });

  test('the link waits while the caregiver types, and a dropped one can be tried again', async () => {
    const { clock, device, phone, find, children } = await setUp();
    const code = device.showCode();
    const first = await find({ code });
    phone.bluetooth.dropLinks();
    await expect(first.join('Mum')).rejects.toMatchObject({ reason: 'dropped' });
    expect(children()).toEqual([]);

    const second = await find({ code });
    await clock.advance(10 * 60_000);
    expect((await clock.finish(second.join('  Mum '))).store.getState().caregiverName).toBe('Mum');
  });

  test('a code pairs one phone, even if two have proved it', async () => {
    const { world, clock, device, find } = await setUp();
    const code = device.showCode();
    const slow = await find({ code });
    await clock.finish((await world.addPhone('Dad', os)).pair({ code }));
    await expect(clock.finish(slow.join('Mum'))).rejects.toMatchObject({ reason: 'expired' });
  });

  test('cancelling leaves no link open', async () => {
    const { world, clock, device, find } = await setUp();
    const abort = new AbortController();
    clock.after(600, () => abort.abort());
    await expect(find({ code: device.showCode() }, abort.signal)).rejects.toMatchObject({
      reason: 'cancelled',
    });
    await clock.advance(2000);
    expect(world.air.links.size).toBe(0);
  });

  test('a QR code for a connected child needs no handshake', async () => {
    const { world, device, phone, find } = await setUp();
    const child = await world.pair(phone, device);
    expect(await find({ code: '0000', dev: child.id })).toEqual({ kind: 'known', child });
  });

  test('pairing again changes only the key', async () => {
    const { world, clock, device, phone, home, find } = await setUp();
    const child = await world.pair(phone, device);
    device.forgetCaregiver([...device.state.caregivers.keys()][0]);
    child.cards.rename(home.card('Juice'), 'Apple juice');
    await clock.advance(30_000);
    expect(child.store.getState()).toMatchObject({ needsPairing: true, waitingCount: 1 });

    expect(await find({ code: device.showCode() })).toEqual({ kind: 'known', child });
    await world.synced(device, phone);
    expect(child.store.getState().needsPairing).toBe(false);
    expect(home.outline[0]).toBe('Home: Apple juice, Milk, Bed');
  });

  test('without Bluetooth it says so at once', async () => {
    const { clock, device, phone, pair } = await setUp();
    phone.hardware.setPermission('bluetooth', false);
    await expect(pair({ code: device.showCode() })).rejects.toMatchObject({ reason: 'bluetooth' });
    expect(clock.elapsed()).toBeLessThan(1000);
  });
});
