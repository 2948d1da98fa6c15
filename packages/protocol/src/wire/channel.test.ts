import { directLink } from '@cardlark/dev/radio/directLink';
import { PROFILES } from '@cardlark/dev/radio/profiles';
import { World } from '@cardlark/dev/world/world';
import { base64, hex } from '@scure/base';
import { Channel } from './channel';
import { splitIntoChunks } from './chunks';
import { decodeFrame } from './codec';
import { FrameCipher } from './frameCipher';

function sealedPair(profile = PROFILES.typical) {
  const { clock, crypto, random } = new World();
  const link = directLink(clock, profile);
  const [phone, child] = ['phone', 'child'].map(
    (end) => new Channel(link.pipe(end), clock, crypto)
  );
  for (const [from, to] of [
    [phone, child],
    [child, phone],
  ]) {
    const key = crypto.randomBytes(32);
    from.sealWith(key);
    to.openWith(key);
  }
  const received = [];
  child.onFrame((frame) => received.push(frame));
  return { clock, crypto, random, phone, child, received };
}

test('a sealed ping is the published pair of chunks', () => {
  const deflated = hex.decode('ab562a51b2522ac8cc4b57aa0500');
  const cipher = new FrameCipher(new World().crypto, new Uint8Array(32).fill(9));
  cipher.seal(deflated);
  expect(decodeFrame(deflated, 1024)).toEqual({ t: 'ping' });
  expect(splitIntoChunks(cipher.seal(deflated), 3, 20).map(hex.encode)).toEqual([
    '03000000026b31e274e14e00a9b1da92cc3442bd',
    '0300010002b275c16786567f1f80cb1437883700',
  ]);
});

test('frames arrive in order past the wrap of their ids', async () => {
  const { clock, phone, received } = sealedPair();
  const frames = Array.from({ length: 600 }, (_, since) => ({ t: 'pull', since }));
  for (const frame of frames) phone.send(frame);
  await clock.advance(10_000);
  expect(received).toEqual(frames);
});

test('a control frame goes ahead of the pieces that have not started', async () => {
  const { clock, random, phone, received } = sealedPair();
  const piece = {
    t: 'blob',
    hash: 'a'.repeat(64),
    kind: 'image',
    size: 9000,
    offset: 0,
    bytes: base64.encode(random.bytes(3072)),
  };
  for (const frame of [piece, piece, { t: 'unpair' }]) phone.send(frame);
  await clock.advance(1000);
  expect(received.map(({ t }) => t)).toEqual(['blob', 'unpair', 'blob']);
});

test('unknown types and fields are ignored, and a broken schema ends the link', async () => {
  const { clock, phone, child, received } = sealedPair();
  for (const frame of [
    { t: 'constructor' },
    { t: 'pull', since: 1, extra: true },
    { t: 'gone', hash: '../x' },
    { t: 'unpair' },
  ])
    phone.send(frame);
  await clock.advance(1000);
  expect(received).toEqual([{ t: 'pull', since: 1 }]);
  expect(child.closed).toBe(true);
});

test('the reply timer stands still while a long frame arrives', async () => {
  const { clock, crypto, phone, child } = sealedPair(PROFILES.tiny);
  const sceneOrder = Array.from({ length: 2000 }, () => crypto.randomUuid());
  const settings = { cardSize: 'M', activeSceneId: null, sceneOrder };
  const reply = phone.request({ t: 'pull', since: 0 }, 'changes');
  child.send({
    t: 'changes',
    upTo: 1,
    more: false,
    total: 0,
    cards: [],
    scenes: [],
    settings,
    caregivers: [],
    lost: [],
  });
  expect((await clock.finish(reply)).settings).toEqual(settings);
  expect(clock.elapsed()).toBeGreaterThan(20_000);
});
