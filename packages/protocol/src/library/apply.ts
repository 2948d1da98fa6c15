import { effectOf, type Patch } from './effects';
import type { Edit } from './ops';
import type { Card, Library, Scene } from './records';

export function applyPatch(library: Library, patch: Patch): Library {
  return patcher(library)(patch);
}

export function applyEdits(library: Library, edits: readonly Edit[]): Library {
  const patch = patcher(library);
  return edits.reduce((current, edit) => patch(effectOf(current, edit)), library);
}

/** Copies a table once, when it is first written, so that a long queue applies in linear time. */
function patcher(base: Library): (patch: Patch) => Library {
  let cards: Map<string, Card> | undefined;
  let scenes: Map<string, Scene> | undefined;
  let { settings } = base;
  return (patch) => {
    for (const card of patch.cards ?? []) (cards ??= new Map(base.cards)).set(card.id, card);
    for (const scene of patch.scenes ?? []) (scenes ??= new Map(base.scenes)).set(scene.id, scene);
    settings = patch.settings ?? settings;
    return { cards: cards ?? base.cards, scenes: scenes ?? base.scenes, settings };
  };
}
