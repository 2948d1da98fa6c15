import { SYSTEMS } from '@cardlark/dev/stand-ins/testPhone';
import { Household } from '@cardlark/dev/world/household';
import { liveScenes } from '@cardlark/protocol';

describe.each(SYSTEMS)('links on %s', (os) => {
  async function setUp() {
    const home = new Household({ os });
    const mum = await home.addCarer('Mum', os);
    const { clock } = home.world;
    const connected = (withinMs) =>
      clock.until(() => mum.state.connection === 'connected', withinMs);
    return { ...mum.phone, ...home, mum, clock, connected };
  }

  test('a child is away after 10 s of silence, and comes back through each state', async () => {
    const { world, mum, clock, connected } = await setUp();
    const seen = [];
    mum.child.store.subscribe(
      ({ connection }) => seen.at(-1) !== connection && seen.push(connection)
    );
    world.air.setInRange('Mum', 'Sam', false);
    await clock.advance(9500);
    expect(mum.state.connection).not.toBe('away');
    await clock.advance(600);
    expect(mum.state.connection).toBe('away');
    world.air.setInRange('Mum', 'Sam', true);
    await connected(2000);
    expect(seen.slice(-4)).toEqual(['away', 'inRange', 'connecting', 'connected']);
  });

  test('an idle link lasts, and a child is found under a new address and beacon', async () => {
    const { world, mum, clock } = await setUp();
    const [link] = world.air.links;
    const { address, broadcast } = world.air.stations.get('Sam');
    await clock.advance(16 * 60_000);
    expect(link.ended).toBe(false);
    expect(world.air.stations.get('Sam').address).not.toBe(address);
    expect(world.air.stations.get('Sam').broadcast).not.toEqual(broadcast);
    await mum.phone.start();
    await clock.advance(2000);
    expect(mum.state.connection).toBe('connected');
  });

  test('GATT 133 is retried, with waits that grow to 10 s at most', async () => {
    const { bluetooth, mum, clock, connected } = await setUp();
    const tries = [];
    mum.child.store.subscribe(
      (now, before) =>
        now.connection === 'connecting' &&
        before.connection !== 'connecting' &&
        tries.push(clock.elapsed())
    );
    bluetooth.failingConnects = 8;
    bluetooth.dropLinks();
    await connected(90_000);
    const waits = tries.slice(1).map((at, i) => at - tries[i] - 1000);
    expect(waits).toHaveLength(8);
    expect(waits[0]).toBeLessThan(2500);
    expect(waits[7]).toBeGreaterThan(5000);
    expect(Math.max(...waits)).toBeLessThanOrEqual(10_200);
  });

  test('a subscription that was not yet live costs one more try', async () => {
    const { bluetooth, mum, connected } = await setUp();
    bluetooth.lateSubscriptions = 1;
    bluetooth.dropLinks();
    await connected(20_000);
    expect([bluetooth.lateSubscriptions, mum.state.needsPairing]).toEqual([0, false]);
  });

  test.each([false, true])('packets fit the MTU (refused: %s)', async (refusesMtu) => {
    const { world, bluetooth, mum } = await setUp();
    bluetooth.refusesMtu = refusesMtu;
    bluetooth.dropLinks();
    let largest = 0;
    world.air.packets.add(({ packet }) => (largest = Math.max(largest, packet.length)));
    await mum.makeCard('Ball');
    await mum.sync();
    expect(largest).toBe(refusesMtu && os === 'android' ? 20 : 180);
  });

  test('high priority lasts only while media moves', async () => {
    const { bluetooth, mum, clock } = await setUp();
    await mum.makeCard('Ball', { bytes: 40_000 });
    await clock.advance(1000);
    expect(bluetooth.highPriority).toBe(os === 'android');
    await clock.advance(15_000);
    expect(bluetooth.highPriority).toBe(false);
  });

  test('opening the camera again and again never makes a sixth scan start in 30 s', async () => {
    const { bluetooth, hardware, clock, connected } = await setUp();
    for (let i = 0; i < 24; i++) {
      hardware.setForeground(i % 2 === 1);
      await clock.advance(1000);
    }
    bluetooth.dropLinks();
    await connected(35_000);
    const starts = bluetooth.scanStarts;
    expect(starts.length).toBeGreaterThan(5);
    expect(starts.slice(5).filter((at, i) => at - starts[i] < 30_000)).toEqual([]);
    expect(bluetooth.refusedScans).toBe(0);
  });

  test('the link outlasts a minute in the camera, and nothing is scanned meanwhile', async () => {
    const { world, bluetooth, hardware, clock } = await setUp();
    const [link] = world.air.links;
    hardware.setForeground(false);
    await clock.advance(60_000);
    expect(link.ended).toBe(false);
    bluetooth.dropLinks();
    await clock.advance(60_000);
    expect(world.air.links.size).toBe(0);
  });

  test('Bluetooth off and a denied permission are told apart, and both recover', async () => {
    const { bluetooth, hardware, mum, clock, connected } = await setUp();
    const state = () => mum.phone.app.store.getState().bluetooth;
    bluetooth.setOn(false);
    expect(state()).toBe('off');
    bluetooth.setOn(true);
    await connected(5000);

    hardware.setPermission('bluetooth', false);
    await mum.phone.start();
    expect(await mum.phone.app.requestBluetooth()).toBe('denied');
    hardware.setForeground(false);
    hardware.setPermission('bluetooth', true);
    await clock.advance(1000);
    hardware.setForeground(true);
    await connected(5000);
    expect(state()).toBe('on');
  });

  test('Location switched off is reported where it matters', async () => {
    const { bluetooth, mum, clock, connected } = await setUp();
    bluetooth.locationOn = false;
    await mum.phone.start();
    await clock.advance(2000);
    expect(mum.phone.app.store.getState().bluetooth).toBe(os === 'android' ? 'locationOff' : 'on');
    bluetooth.locationOn = true;
    await connected(12_000);
    expect(mum.phone.app.store.getState().bluetooth).toBe('on');
  });

  test('a keystore error is not a missing key', async () => {
    const { hardware, mum, clock, connected } = await setUp();
    hardware.setKeychainFailing(true);
    await mum.phone.start();
    await clock.advance(20_000);
    expect(mum.state).toMatchObject({ connection: 'away', needsPairing: false });
    hardware.setKeychainFailing(false);
    await connected(10_000);
  });

  test('a missing key asks to pair again and deletes nothing', async () => {
    const { hardware, mum, clock, device } = await setUp();
    hardware.keychain.entries.clear();
    await mum.phone.start();
    await clock.advance(20_000);
    expect(mum.state).toMatchObject({ needsPairing: true, library: device.state.library });
    expect(mum.child.media.progress().received).toBe(8);
  });

  test('with 12 children, 4 links at a time carry every waiting change', async () => {
    const { world, mum, clock, device } = await setUp();
    const devices = [device];
    for (let i = 1; i < 12; i++)
      await world.pair(mum.phone, (devices[i] = world.addChild(`Child ${i}`, { os })));
    let most = 0;
    world.air.packets.add(() => (most = Math.max(most, world.air.links.size)));
    mum.phone.app.selectChild(device.state.id);
    for (const each of devices) mum.phone.child(each).scenes.create('Park');
    await clock.advance(30_000);

    expect(devices.map(({ state }) => liveScenes(state.library).at(-1)?.name)).toEqual(
      Array(12).fill('Park')
    );
    expect(most).toBe(4);
    expect(mum.state.connection).toBe('connected');
    const states = devices.map((each) => mum.phone.child(each).store.getState().connection);
    expect(states.filter((state) => state === 'inRange')).toHaveLength(8);
  });
});
