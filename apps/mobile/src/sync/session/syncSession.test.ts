import { ScriptedChildLink } from '@cardlark/dev/radio/scriptedChildLink';
import { World } from '@cardlark/dev/world/world';

async function setUp(fileDelayMs = null) {
  const world = new World();
  const { clock, crypto } = world;
  const picture = Buffer.from('a picture');
  const at = new Date(clock.now()).toISOString();
  const id = crypto.randomUuid();
  const image = Buffer.from(crypto.sha256(picture)).toString('hex');
  const card = {
    id,
    label: 'Juice',
    image,
    sound: null,
    createdAt: at,
    updatedAt: at,
    updatedBy: id,
    deleted: false,
  };
  const page = (upTo, cards) => [
    {
      t: 'changes',
      upTo,
      more: false,
      total: cards.length,
      cards,
      scenes: [],
      caregivers: [],
      lost: [],
    },
  ];
  const link = new ScriptedChildLink(clock, crypto, {
    pull: ({ since }) => page(1, since === 0 ? [card] : []),
    want: () => [
      {
        t: 'blob',
        hash: image,
        kind: 'image',
        size: picture.length,
        offset: 0,
        bytes: picture.toString('base64'),
      },
    ],
  });
  const phone = await world.addPhone('Mum');
  phone.fileDelayMs = fileDelayMs;
  await clock.finish(phone.start(link));
  const child = await clock.finish(phone.pair({ code: link.code }));
  await clock.advance(1000);
  const sent = (type) => link.received.filter(({ t }) => t === type);
  return { clock, link, phone, child, card, page, sent, state: child.store.getState };
}

test('a file is asked for once, and an empty answer deletes nothing', async () => {
  const { clock, link, child, card, page, sent, state } = await setUp();
  link.script.pull = () => page(9, []);
  link.push({ t: 'changed', version: 9 });
  await clock.advance(10_000);
  expect(sent('want')).toHaveLength(1);
  expect(state().library.cards.get(card.id)).toEqual(card);
  expect(child.media.path(card.image)).toMatch(/^children\/.+\.jpg$/);
});

test('an op with no reply in 10 s drops the link, stays queued and is resent first', async () => {
  const { clock, child, card, sent, state } = await setUp();
  child.cards.rename(card.id, 'Drink');
  await clock.advance(100);
  child.setCardSize('XL');
  await clock.advance(9800);
  expect(sent('op')).toHaveLength(1);
  await clock.until(() => state().connection === 'away', 200);
  expect(state().waitingCount).toBe(2);

  await clock.until(() => sent('op').length === 2, 5000);
  const [first, again] = sent('op');
  expect(again).toEqual({ ...first, sentAt: expect.not.stringMatching(first.sentAt) });
});

test("an ack does not move the library's version, since others' changes may lie below it", async () => {
  const { clock, link, child, card, page, sent } = await setUp();
  link.script.op = ({ seq }) => [{ t: 'ack', seq, version: 5 }];
  link.script.pull = () => page(5, [{ ...card, label: 'Drink' }]);
  child.cards.rename(card.id, 'Drink');
  await clock.advance(1000);
  expect(sent('op')).toMatchObject([
    { seq: 1, op: 'card.upsert', baseVersion: 1, changed: ['label'] },
  ]);
  expect(sent('pull').map(({ since }) => since)).toEqual([0, 1]);
});

test('a nack pulls the record, and then gives notice under its new name', async () => {
  const { clock, link, child, card, page, state } = await setUp();
  link.script.op = ({ seq }) => [
    { t: 'nack', seq, reason: 'conflict', version: 2, lost: [{ kind: 'card', id: card.id }] },
  ];
  link.script.pull = () => page(2, [{ ...card, label: 'Theirs' }]);
  const names = new Set();
  child.store.subscribe(({ notices }) => notices.forEach(({ name }) => names.add(name)));
  child.cards.rename(card.id, 'Mine');
  await clock.advance(1000);
  expect(state().library.cards.get(card.id).label).toBe('Theirs');
  expect([...names]).toEqual(['Theirs']);
});

test("the last five taps are kept by this phone's clock, across a restart", async () => {
  const { clock, link, phone, card, state } = await setUp();
  link.push({
    t: 'recent',
    now: '2001-01-01T10:00:00Z',
    taps: [{ cardId: card.id, at: '2001-01-01T09:59:00Z' }],
  });
  await clock.advance(0);
  expect(clock.now() - Date.parse(state().taps[0].at)).toBe(60_000);

  const ids = [1, 2, 3, 4, 5, 6].map((digit) => card.id.slice(0, -1) + digit);
  for (const cardId of ids) link.push({ t: 'tap', cardId, at: '2001-01-01T10:00:00Z' });
  await clock.advance(100);
  await phone.start(link);
  const [reopened] = phone.app.store.getState().children;
  expect(reopened.store.getState().taps.map(({ cardId }) => cardId)).toEqual(
    ids.slice(1).reverse()
  );
});

describe('on a slow disk', () => {
  async function withSound() {
    const all = await setUp(() => 100);
    const { link, phone, card, page } = all;
    const bytes = Buffer.from('a sound');
    const hash = Buffer.from(phone.hardware.crypto.sha256(bytes)).toString('hex');
    const blob = {
      t: 'blob',
      hash,
      kind: 'sound',
      size: bytes.length,
      offset: 0,
      bytes: bytes.toString('base64'),
    };
    let version = 1;
    const setSound = (sound) => {
      link.script.pull = () => page(version, [{ ...card, sound }]);
      link.push({ t: 'changed', version: ++version });
    };
    return { ...all, hash, blob, setSound };
  }

  test('a `gone` that newer records have overtaken does not end the fetching', async () => {
    const { clock, link, child, sent, hash, blob, setSound } = await withSound();
    link.script.want = () => [
      { ...blob, bytes: '' },
      { t: 'gone', hash },
    ];
    setSound(hash);
    await clock.until(() => sent('want').length === 2, 1000);
    link.script.want = () => [blob];
    setSound(hash);
    await clock.advance(5000);
    expect(child.media.path(hash)).not.toBeNull();
  });

  test('a file that was already on its way is kept, though a `gone` has overtaken it', async () => {
    const { clock, link, child, hash, blob, setSound } = await withSound();
    link.script.want = () => [{ t: 'gone', hash }, blob];
    setSound(hash);
    await clock.advance(5000);
    expect(child.media.path(hash)).not.toBeNull();
  });

  test('a file that was asked for, came another way and was swept is asked for again', async () => {
    const { clock, link, phone, child, hash, blob, setSound } = await withSound();
    link.script.want = ({ items }) => (items.length > 0 ? [blob] : []);
    child.draft.begin();
    const attached = child.draft.attach(
      'sound',
      phone.scratch(child, 'sound', Buffer.from('a sound'))
    );
    await clock.advance(350);
    setSound(hash);
    await clock.finish(attached);
    child.draft.discard();
    setSound(null);
    await clock.advance(5000);
    expect(child.media.path(hash)).toBeNull();

    setSound(hash);
    await clock.advance(5000);
    expect(child.media.path(hash)).not.toBeNull();
  });
});
