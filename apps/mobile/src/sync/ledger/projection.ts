import { applyEdits, type Edit, type Library } from '@cardlark/protocol';
import { dequal } from 'dequal';

/** The records with the edits on top. What is unchanged stays the same object, so it is not redrawn. */
export function project(records: Library, edits: readonly Edit[], previous: Library): Library {
  const next = applyEdits(records, edits);
  const cards = reuse(next.cards, previous.cards);
  const scenes = reuse(next.scenes, previous.scenes);
  const settings = dequal(next.settings, previous.settings) ? previous.settings : next.settings;
  const same =
    cards === previous.cards && scenes === previous.scenes && settings === previous.settings;
  return same ? previous : { cards, scenes, settings };
}

function reuse<Item>(
  next: ReadonlyMap<string, Item>,
  previous: ReadonlyMap<string, Item>
): ReadonlyMap<string, Item> {
  if (next === previous) return previous;
  let merged: Map<string, Item> | undefined;
  let changed = next.size !== previous.size;
  next.forEach((item, id) => {
    const before = previous.get(id);
    if (before === item) return;
    if (before && dequal(before, item)) (merged ??= new Map(next)).set(id, before);
    else changed = true;
  });
  return changed ? (merged ?? next) : previous;
}
