import { applyEdits } from './apply';
import { isEmptyLibrary, liveScenes, shownCards } from './queries';
import { EMPTY_LIBRARY } from './records';

const card = (id, fields = {}, changed = []) => ({
  op: 'card.upsert',
  card: { id, label: id, image: 'i', sound: null, ...fields },
  changed,
});
const scene = (id, name = id) => ({ op: 'scene.upsert', scene: { id, name }, changed: ['name'] });
const cards = (sceneId, change) => ({ op: 'scene.cards', sceneId, ...change });
const apply = (library, ...ops) =>
  applyEdits(
    library,
    ops.map((op) => ({ op, updatedAt: 'now' }))
  );
const shown = (library) =>
  shownCards(library)
    .map(({ id }) => id)
    .join('');

const start = apply(
  EMPTY_LIBRARY,
  ...[...'abcd'].map((id) => card(id)),
  scene('Home'),
  scene('Empty'),
  scene('Park'),
  cards('Home', { add: [...'abc'] }),
  cards('Park', { add: ['d'] }),
  { op: 'scene.activate', sceneId: 'Home' }
);

test('an upsert writes only its changed fields, and leaves its input alone', () => {
  const next = apply(start, card('a', { label: 'new', image: 'stale' }, ['label']));
  expect(next.cards.get('a')).toMatchObject({ label: 'new', image: 'i' });
  expect(start.cards.get('a').label).toBe('a');
});

test.each([
  [{ add: ['d', 'a'] }, 'abcd'],
  [{ remove: ['a'], add: ['a'] }, 'bca'],
  [{ order: ['c', 'gone', 'c'] }, 'cab'],
  [{ remove: ['b'], add: ['d'], order: ['a', 'd'] }, 'adc'],
])('%j leaves the scene as %s', (change, expected) => {
  expect(shown(apply(start, cards('Home', change)))).toBe(expected);
});

test("waiting edits stay on screen over another's delete, once a later edit brings the record back", () => {
  const pulled = apply(
    start,
    { op: 'card.delete', cardId: 'a' },
    { op: 'scene.delete', sceneId: 'Park' }
  );
  const next = apply(
    pulled,
    cards('Park', { remove: ['d'], add: ['a'] }),
    scene('Park'),
    card('a')
  );
  expect(next.scenes.get('Park').cardIds).toEqual(['a']);
});

test('a deleted card is hidden and comes back in its place', () => {
  const deleted = apply(start, { op: 'card.delete', cardId: 'b' });
  expect([shown(deleted), shown(apply(deleted, card('b')))]).toEqual(['ac', 'abc']);
});

test('the active scene gives way to the first with cards, and the last to every card', () => {
  const next = apply(start, { op: 'scene.delete', sceneId: 'Home' });
  expect(next.settings.activeSceneId).toBe('Park');
  expect(shown(apply(next, { op: 'scene.delete', sceneId: 'Park' }))).toBe('abcd');
});

test('a taken name gets a number within 30 characters', () => {
  const long = '👨‍👩‍👧'.repeat(30);
  const next = apply(
    start,
    scene('1', 'PARK'),
    scene('2', 'Park'),
    scene('3', long),
    scene('4', long)
  );
  expect(
    liveScenes(next)
      .slice(3)
      .map(({ name }) => name)
  ).toEqual(['PARK 2', 'Park 3', long, `${'👨‍👩‍👧'.repeat(28)} 2`]);
});

test('reordering does not bring a deleted scene back', () => {
  const next = apply(
    start,
    { op: 'scene.delete', sceneId: 'Empty' },
    { ...scene('Empty'), changed: [], order: ['Park', 'Empty'] }
  );
  expect(liveScenes(next).map(({ id }) => id)).toEqual(['Park', 'Home']);
});

test('a delete still picks the next scene when a half-done pull has brought only its record', () => {
  const remove = { op: 'scene.delete', sceneId: 'Home' };
  const halfPulled = { ...start, scenes: apply(start, remove).scenes };
  expect(apply(halfPulled, remove).settings.activeSceneId).toBe('Park');
});

test('a library is not empty once a half-done pull has brought a scene', () => {
  expect(isEmptyLibrary(EMPTY_LIBRARY)).toBe(true);
  expect(isEmptyLibrary({ ...EMPTY_LIBRARY, scenes: start.scenes })).toBe(false);
});
