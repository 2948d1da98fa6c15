import {
  isEmptyLibrary,
  liveCards,
  liveScenes,
  mediaOf,
  type Library,
  type Op,
} from '@cardlark/protocol';
import type { ChildParts } from '../childParts';
import type { ChildMedia, RestoreReport } from '../types';
import { queue } from './common';
import { EditError } from './editError';
import { additions, newCard, newScene } from './newRecords';

/** Copies the files first, then queues the whole library in one transaction. */
export async function restoreLibrary(from: ChildParts, to: ChildParts): Promise<RestoreReport> {
  const { library } = from.ledger;
  checkEmpty(to);
  return to.media.copyFrom(from.media, liveCards(library).flatMap(mediaOf), () => {
    checkEmpty(to);
    queue(to, copyOf(library, to));
    return restorable(library, (hash) => to.media.path(hash));
  });
}

/** How much of a library its files on this phone can bring back. */
export function restorable(library: Library, pathOf: ChildMedia['path']): RestoreReport {
  const all = liveCards(library);
  const cards = all.filter(({ image }) => pathOf(image));
  const withoutSound = cards.filter(({ sound }) => sound && !pathOf(sound)).length;
  return { restored: cards.length, withoutPicture: all.length - cards.length, withoutSound };
}

function checkEmpty({ ledger }: ChildParts): void {
  if (!ledger.mark.hasRecords || !isEmptyLibrary(ledger.library)) throw new EditError('notEmpty');
}

function copyOf(library: Library, to: ChildParts): Op[] {
  const held = (hash: string | null): string | null => (hash && to.media.find(hash) ? hash : null);
  const cards = liveCards(library).filter(({ image }) => held(image));
  const copies = new Map(
    cards.map((card) => [card.id, newCard(to, { ...card, sound: held(card.sound) })])
  );
  const { cardSize, activeSceneId } = library.settings;

  const ops: Op[] = [{ op: 'settings.set', cardSize }, ...copies.values()];
  for (const scene of liveScenes(library)) {
    const upsert = newScene(to, scene.name);
    const sceneId = upsert.scene.id;
    ops.push(
      upsert,
      ...additions(
        sceneId,
        scene.cardIds.flatMap((id) => copies.get(id)?.card.id ?? [])
      )
    );
    if (scene.id === activeSceneId) ops.push({ op: 'scene.activate', sceneId });
  }

  return ops;
}
