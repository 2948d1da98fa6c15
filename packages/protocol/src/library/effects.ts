import { onlyOrdersScenes, type Edit, type OpOf } from './ops';
import { fallbackScene, liveCard, liveScene } from './queries';
import type { Card, Library, Scene, Settings } from './records';
import { freeSceneName } from './sceneNames';

/** Records that replace those with the same ids. */
export interface Patch {
  readonly cards?: readonly Card[];
  readonly scenes?: readonly Scene[];
  readonly settings?: Settings;
}

/** What an op does to a library. The phone and the child's device both use this one function. */
export function effectOf(library: Library, { op, updatedAt }: Edit): Patch {
  switch (op.op) {
    case 'card.upsert':
      return upsertCard(library, op, updatedAt);
    case 'card.delete': {
      const card = liveCard(library, op.cardId);
      return card ? { cards: [{ ...card, deleted: true, updatedAt }] } : {};
    }
    case 'scene.upsert':
      return upsertScene(library, op, updatedAt);
    case 'scene.delete':
      return deleteScene(library, op.sceneId, updatedAt);
    case 'scene.cards':
      return changeSceneCards(library, op, updatedAt);
    case 'settings.set':
      return { settings: { ...library.settings, cardSize: op.cardSize } };
    case 'scene.activate':
      return op.sceneId === null || liveScene(library, op.sceneId)
        ? { settings: { ...library.settings, activeSceneId: op.sceneId } }
        : {};
  }
}

function upsertCard(
  library: Library,
  { card, changed }: OpOf<'card.upsert'>,
  updatedAt: string
): Patch {
  const before = library.cards.get(card.id) ?? { ...card, place: library.cards.size };
  const fields = Object.fromEntries(changed.map((field) => [field, card[field]]));
  return {
    cards: [{ ...before, ...fields, deleted: false, updatedAt, updatedBy: card.updatedBy }],
  };
}

function upsertScene(library: Library, op: OpOf<'scene.upsert'>, updatedAt: string): Patch {
  const { id } = op.scene;
  const { sceneOrder } = library.settings;
  const ordered = (ids: string[]): Settings => ({
    ...library.settings,
    sceneOrder: reorder(ids, op.order),
  });
  if (onlyOrdersScenes(op)) return { settings: ordered(sceneOrder) };

  const before = library.scenes.get(id);
  const asked = before && !op.changed.includes('name') ? before.name : op.scene.name;
  const name = freeSceneName(library, asked, id);
  return {
    scenes: [{ id, name, cardIds: before?.cardIds ?? [], updatedAt, deleted: false }],
    settings: op.order || !sceneOrder.includes(id) ? ordered([...sceneOrder, id]) : undefined,
  };
}

function deleteScene(library: Library, sceneId: string, updatedAt: string): Patch {
  const scene = liveScene(library, sceneId);
  const scenes = scene && [{ ...scene, deleted: true, updatedAt }];
  // Between two pages of a pull, a scene can be deleted and still active.
  if (library.settings.activeSceneId !== sceneId) return { scenes };
  const activeSceneId = fallbackScene(library, sceneId)?.id ?? null;
  return { scenes, settings: { ...library.settings, activeSceneId } };
}

/** The referee refuses deleted records. Until it has, they may come back, and the edit with them. */
function changeSceneCards(library: Library, op: OpOf<'scene.cards'>, updatedAt: string): Patch {
  const scene = library.scenes.get(op.sceneId);
  if (!scene) return {};
  const removed = new Set(op.remove);
  const kept = scene.cardIds.filter((id) => !removed.has(id));
  const added = (op.add ?? []).filter((id) => library.cards.has(id));
  return { scenes: [{ ...scene, cardIds: reorder([...kept, ...added], op.order), updatedAt }] };
}

/** The named ids come first and the rest follow as they were, each id once. */
function reorder(ids: readonly string[], order: readonly string[] = []): string[] {
  const present = new Set(ids);
  return [...new Set([...order.filter((id) => present.has(id)), ...ids])];
}
