import { FUZZING } from '@cardlark/dev/simulation/fuzzing';
import fc from 'fast-check';
import { deflateRawSync } from 'node:zlib';
import { applyEdits } from '../library/apply';
import { EMPTY_LIBRARY } from '../library/records';
import { decodeFrame } from './codec';

const id = '00000000-0000-4000-8000-000000000001';
const hash = 'a'.repeat(64);
const at = '2027-01-01T09:00:00.000Z';
const [short, long] = [16, 32].map((length) => Buffer.alloc(length, 7).toString('base64'));
const card = {
  id,
  label: 'Juice',
  image: hash,
  sound: hash,
  createdAt: at,
  updatedAt: at,
  updatedBy: id,
  deleted: false,
  place: 0,
};
const op = { t: 'op', seq: 1, baseVersion: 0, updatedAt: at, sentAt: at };
const file = { hash, kind: 'image', size: 16 };

const FRAMES = [
  { t: 'pair.start', v: 1, sid: short, share: long, dev: id },
  { t: 'pair.reply', share: long, mac: long },
  { t: 'pair.info', dev: id, name: 'Sam' },
  { t: 'pair.join', deviceId: id, name: 'Mum' },
  { t: 'pair.done', sessionKey: long, beaconKey: long },
  { t: 'hello', v: 1, nonce: short },
  { t: 'auth', mac: long },
  { t: 'refused', reason: 'expired' },
  { ...op, op: 'card.upsert', card, changed: ['label'] },
  { ...op, op: 'card.delete', cardId: id },
  { ...op, op: 'scene.upsert', scene: { id, name: 'Home' }, changed: ['name'], order: [id] },
  { ...op, op: 'scene.delete', sceneId: id },
  { ...op, op: 'scene.cards', sceneId: id, add: [id], remove: [id], order: [id] },
  { ...op, op: 'settings.set', cardSize: 'L' },
  { ...op, op: 'scene.activate', sceneId: id },
  { t: 'ack', seq: 1, version: 2 },
  { t: 'nack', seq: 1, reason: 'conflict', version: 2, lost: [{ kind: 'card', id }] },
  { t: 'nack', seq: 1, reason: 'missing', hashes: [hash] },
  { t: 'pull', since: 0 },
  {
    t: 'changes',
    upTo: 1,
    more: false,
    total: 2,
    cards: [card],
    scenes: [{ id, name: 'Home', cardIds: [id], updatedAt: at, deleted: false }],
    settings: { cardSize: 'M', activeSceneId: id, sceneOrder: [id] },
    caregivers: ['Dad'],
    lost: [{ kind: 'cardSize' }],
  },
  { t: 'offer', items: [file] },
  { t: 'want', items: [{ hash, offset: 0 }] },
  { t: 'blob', ...file, offset: 0, bytes: short },
  { t: 'got', hash, offset: 0, stop: 'full' },
  { t: 'recent', now: at, taps: [{ cardId: id, at }] },
];

/** What the code behind the parser relies on, by the name of the field. */
const RULES = [
  [
    /^(id|dev|deviceId|cardIds?|sceneId|activeSceneId|sceneOrder|add|remove|order|updatedBy)$/,
    (value) => value === null || /^[0-9a-f-]{36}$/.test(value),
  ],
  [/^(hash|hashes|image|sound)$/, (value) => value === null || /^[0-9a-f]{64}$/.test(value)],
  [/^(at|now|\w+At)$/, (value) => Number.isFinite(Date.parse(value))],
  [
    /^(v|seq|version|baseVersion|since|upTo|total|offset|size|place)$/,
    (value) => Number.isSafeInteger(value) && value >= 0,
  ],
  [/^(label|name|caregivers)$/, (value) => typeof value === 'string' && value.length > 0],
  [/^(share|mac|\w+Key)$/, (value) => Buffer.from(value, 'base64').length === 32],
];

function isSound(value, field) {
  if (Array.isArray(value)) return value.every((item) => isSound(item, field));
  if (value && typeof value === 'object')
    return Object.entries(value).every(([name, inner]) => isSound(inner, name));
  return RULES.every(([names, holds]) => !names.test(field) || holds(value));
}

function isRefusedOrSound(deflated) {
  let frame;
  try {
    frame = decodeFrame(deflated, 2048);
  } catch {
    return true;
  }
  if (frame?.t === 'op') applyEdits(EMPTY_LIBRARY, [{ op: frame, updatedAt: frame.updatedAt }]);
  return isSound(frame, '');
}

/** The frame as text, with its nth value replaced. */
function altered(frame, nth, change) {
  let values = 0;
  JSON.stringify(frame, (_, value) => ++values && value);
  let left = nth % values;
  return JSON.stringify(frame, (_, value) => (left-- === 0 ? change(value) : value)) ?? '';
}

const frames = fc.constantFrom(...FRAMES);

test('the frames that the fuzzing starts from are valid', () => {
  for (const frame of FRAMES)
    expect(decodeFrame(deflateRawSync(JSON.stringify(frame)), 2048)).toEqual(frame);
});

test('any bytes are refused, or are a sound frame', () => {
  fc.assert(fc.property(fc.uint8Array({ maxLength: 100, size: 'max' }), isRefusedOrSound), FUZZING);
});

test('a frame with damaged bytes is refused, or is still sound', () => {
  const deflated = fc.constantFrom(
    ...FRAMES.map((frame) => [...deflateRawSync(JSON.stringify(frame))])
  );
  fc.assert(
    fc.property(
      deflated,
      fc.nat(),
      fc.nat(3),
      fc.uint8Array({ maxLength: 3 }),
      (bytes, from, cut, added) =>
        isRefusedOrSound(Uint8Array.from(bytes.toSpliced(from % bytes.length, cut, ...added)))
    ),
    FUZZING
  );
});

test('a frame with any value in any place is refused, or is still sound', () => {
  const values = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, -1, 0.5, 2 ** 53, '', '../x', '__proto__')
  );
  fc.assert(
    fc.property(frames, fc.nat(), values, (frame, nth, value) =>
      isRefusedOrSound(deflateRawSync(altered(frame, nth, () => value)))
    ),
    FUZZING
  );
});

test('a frame with one character changed in a text is refused, or is still sound', () => {
  const characters = fc.oneof(
    fc.string({ maxLength: 1, unit: 'binary' }),
    fc.constantFrom(...'09afgA/.=-\n')
  );
  fc.assert(
    fc.property(
      frames,
      fc.nat(),
      fc.nat(64),
      fc.nat(1),
      characters,
      (frame, nth, from, cut, added) => {
        const change = (value) =>
          typeof value === 'string' ? [...value].toSpliced(from, cut, added).join('') : value;
        return isRefusedOrSound(deflateRawSync(altered(frame, nth, change)));
      }
    ),
    FUZZING
  );
});
