import { bodyOf, readInClear, recordAir } from '@cardlark/dev/radio/airRecording';
import { Household } from '@cardlark/dev/world/household';
import { World } from '@cardlark/dev/world/world';
import { Channel, proveKey } from '@cardlark/protocol';

async function setUp() {
  const home = new Household();
  const mum = await home.addCarer('Mum');
  const { air, clock, crypto } = home.world;
  const recording = recordAir(air);
  function connect() {
    const link = air.connect('Stranger', 'ios', air.stations.get('Sam'));
    link.negotiateMtu();
    const answers = () =>
      recording
        .filter((frame) => frame.link === link && frame.from === 'Sam')
        .map((frame) => readInClear(frame)?.t);
    return { link, answers, open: () => new Channel(link.pipe('phone'), clock, crypto) };
  }
  async function replay(frames, pipe, hasEnded) {
    for (const { packets } of frames) {
      await clock.advance(100);
      for (const packet of hasEnded() ? [] : packets) pipe.write(packet);
    }
    await clock.advance(100);
  }
  /** A whole link of Mum's, from `hello` to a rename. */
  async function recordLink() {
    await mum.leave();
    const start = recording.length;
    mum.child.cards.rename(home.card('Bus'), 'Coach');
    await mum.sync();
    const frames = recording.slice(start);
    mum.child.cards.rename(home.card('Coach'), 'Tram');
    await mum.sync();
    return (name) => frames.filter(({ from }) => from === name);
  }
  return { ...home, home, mum, air, clock, crypto, connect, replay, recordLink };
}

test("a phone's link, played again, is refused and changes nothing", async () => {
  const { home, mum, connect, replay, recordLink } = await setUp();
  const sentBy = await recordLink();
  const { link, answers } = connect();
  await replay(sentBy('Mum'), link.pipe('phone'), () => link.ended);
  expect(answers()).toEqual(['challenge', 'refused']);
  expect([link.ended, home.outline[1], mum.state.connection]).toEqual([
    true,
    'Transport: Tram',
    'connected',
  ]);
});

test("a device's link, played again, never counts as connected and changes nothing", async () => {
  const { mum, air, clock, replay, recordLink } = await setUp();
  const sentBy = await recordLink();
  await mum.leave();
  const { library } = mum.state;
  const states = new Set();
  mum.child.store.subscribe(({ connection }) => states.add(connection));
  air.stations.get('Sam').accept = (pipe) =>
    replay(sentBy('Sam'), pipe, () => air.links.size === 0);
  air.setInRange('Mum', 'Sam', true);
  await clock.advance(5000);
  expect([...states]).toEqual(['inRange', 'connecting']);
  expect(mum.state.library).toBe(library);
  expect(mum.state.needsPairing).toBe(false);
});

test('a wrong key is refused, and the link ends', async () => {
  const { clock, crypto, connect } = await setUp();
  const { link, open } = connect();
  await expect(clock.finish(proveKey(open(), crypto.randomBytes(32)))).rejects.toMatchObject({
    reason: 'unknown',
  });
  await clock.advance(10_000);
  expect(link.ended).toBe(true);
});

test.each([
  ['before the handshake', []],
  ['in the middle of it', ['challenge']],
])('an op %s ends the link and changes nothing', async (_, expected) => {
  const { home, device, clock, connect } = await setUp();
  const { link, open, answers } = connect();
  const { version } = device.state;
  const channel = open();
  const nonce = Buffer.alloc(16).toString('base64');
  if (expected.length > 0)
    await clock.finish(channel.request({ t: 'hello', v: 1, nonce }, 'challenge'));
  const at = new Date(clock.now()).toISOString();
  channel.send({
    t: 'op',
    seq: 1,
    op: 'card.delete',
    cardId: home.card('Bus'),
    baseVersion: version,
    updatedAt: at,
    sentAt: at,
  });
  await clock.advance(200);
  expect([link.ended, answers(), device.state.version]).toEqual([true, expected, version]);
});

test('a recording of the air holds no code, key, name, label, picture or sound', async () => {
  const world = new World();
  const recording = recordAir(world.air);
  const device = world.addChild('Samantha', {
    cards: [{ label: 'Apple juice', scenes: ['Breakfast'] }],
  });
  const phone = await world.addPhone('Grandmother');
  const child = await world.clock.finish(phone.pair({ code: device.showCode('4821') }));
  await phone.makeCard(child, {
    label: 'Teddy bear',
    image: world.random.bytes(5000),
    sound: world.random.bytes(900),
  });
  await world.synced(device, phone);
  phone.bluetooth.dropLinks();
  await world.synced(device, phone);

  const clear = recording.map(readInClear).filter((frame) => frame && frame.t !== 'ping');
  expect(clear.map(({ t, ...fields }) => `${t} ${Object.keys(fields)}`)).toEqual([
    'pair.start v,sid,share',
    'pair.reply share,mac',
    'pair.confirm mac',
    'hello v,nonce',
    'challenge nonce',
    'auth mac',
    'welcome mac',
  ]);

  const { beaconKey, caregivers, files, id } = device.state;
  const [caregiver] = caregivers.values();
  const texts = [
    '4821',
    'Samantha',
    'Grandmother',
    'Apple juice',
    'Teddy bear',
    'Breakfast',
    id,
    caregiver.id,
    ...files.keys(),
  ];
  const bytes = [beaconKey, caregiver.sessionKey, ...[...files.values()].map((file) => file.bytes)]
    .map((secret) => Buffer.from(secret.subarray(0, 12)))
    .flatMap((start) => [start, start.toString('base64'), start.toString('hex')]);
  const { broadcast } = world.air.stations.get('Samantha');
  const heard = Buffer.concat([
    ...recording.map(bodyOf),
    Buffer.from(JSON.stringify([clear, broadcast])),
  ]);
  expect([files.size, heard.length > 6200]).toEqual([4, true]);
  expect([...texts, ...bytes].filter((secret) => heard.includes(secret))).toEqual([]);
});
