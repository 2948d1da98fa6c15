import { outline } from '@cardlark/dev/world/lookUp';
import { World } from '@cardlark/dev/world/world';
import { liveCards, liveScene, mediaOf } from '@cardlark/protocol';
import { readFileSync } from 'node:fs';
import { Ledger } from '../sync/ledger/ledger';

const stored = (name) =>
  readFileSync(require.resolve(`@cardlark/dev/world/stored/${name}`), 'utf8');

async function phoneInFormat1() {
  const world = new World();
  const phone = await world.addPhone('Mum');
  const { hardware } = phone;
  const { files, keychain } = JSON.parse(stored('format1.json'));
  phone.launch.kill();
  hardware.sqlite.erase();
  for (const statement of stored('format1.sql').match(/^\w.*/gm)) hardware.sqlite.run(statement);
  for (const [path, text] of Object.entries(files)) hardware.writeFile(path, Buffer.from(text));
  for (const [service, entry] of Object.entries(keychain))
    hardware.keychain.entries.set(service, entry);
  return { clock: world.clock, phone, hardware };
}

test('what format 1 stored opens whole', async () => {
  const { clock, phone, hardware } = await phoneInFormat1();
  await phone.start();
  await clock.advance(10_000);
  const { children, currentChildId, caregiverName } = phone.app.store.getState();
  const [child] = children;
  const { library, taps, draft, ...state } = child.store.getState();
  const textAt = (path) => Buffer.from(hardware.readFile(path)).toString();

  expect([children.length, currentChildId, caregiverName]).toEqual([1, child.id, 'Mum']);
  expect(state).toMatchObject({
    name: 'Sam',
    otherCaregivers: ['Dad'],
    hasRecords: true,
    needsPairing: false,
    waitingCount: 4,
    notices: [{ reason: 'conflict', name: 'Apple juice' }],
  });
  expect(outline(library)).toEqual(['Home: Apple juice', 'Park: Coach, Ball']);
  expect(library.settings.cardSize).toBe('L');
  const active = liveScene(library, library.settings.activeSceneId);
  expect(active.cardIds.map((id) => library.cards.get(id))).toMatchObject([
    { label: 'Apple juice', deleted: false },
    { label: 'Milk', deleted: true },
  ]);
  expect(taps.map(({ cardId }) => library.cards.get(cardId).label)).toEqual([
    'Coach',
    'Apple juice',
  ]);
  expect(draft).toMatchObject({ step: 'record', label: 'Tedd', sceneIds: [active.id] });
  expect(textAt(draft.photo)).toBe('Draft photo');
  expect([...liveCards(library), draft].flatMap(mediaOf).map(child.media.path).map(textAt)).toEqual(
    ['Juice picture', 'Juice sound', 'Bus picture', 'Ball picture', 'Ball sound', 'Draft picture']
  );

  const { ops, lastSeq, mark } = new Ledger(
    child.id,
    phone.launch.platform.database,
    () => undefined
  );
  expect([lastSeq, mark.libraryVersion, mark.cursor]).toEqual([2, 10, 10]);
  expect(ops.map(({ op, state, seq, baseVersion }) => [op.op, state, seq, baseVersion])).toEqual([
    ['card.upsert', 'sending', 2, 10],
    ['card.upsert', 'queued', null, 10],
    ['scene.cards', 'queued', null, 10],
    ['settings.set', 'queued', null, 10],
  ]);
});

test('a newer format is refused, and nothing of it is touched', async () => {
  const { clock, phone, hardware } = await phoneInFormat1();
  hardware.sqlite.run('PRAGMA user_version = 1000');
  // Read as format 1, this child's files and keys would be orphans.
  hardware.sqlite.run('DELETE FROM children');
  const before = hardware.snapshot();
  await expect(phone.start()).rejects.toThrow('A newer version of the app stored this data');
  await clock.advance(10_000);
  expect(hardware.snapshot()).toEqual(before);
});
