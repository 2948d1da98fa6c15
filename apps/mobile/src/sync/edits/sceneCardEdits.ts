import { liveCard, liveScene, sceneCards, type Scene } from '@cardlark/protocol';
import type { ChildParts } from '../childParts';
import type { SceneCardEdits, Undo } from '../types';
import { existing, queue } from './common';
import { moved, putBack } from './ordering';
import { queueOrCancel, queueUndoable } from './undoable';

/** Any later, the child may have learnt the places that the other cards moved up to. */
const RETURN_WITHIN_MS = 5 * 60_000;

export function sceneCardEdits(parts: ChildParts): SceneCardEdits {
  const {
    ledger,
    platform: { clock },
  } = parts;
  const sceneOf = (id: string): Scene => existing(liveScene(ledger.library, id));
  const removals = new Map<string, { at: number; undo: Undo }>();

  return {
    addCards(sceneId, cardIds) {
      const present = new Set(sceneOf(sceneId).cardIds);
      const add = [...new Set(cardIds)].filter((id) => !present.has(id));
      for (const id of add) existing(liveCard(ledger.library, id));
      if (add.length > 0) queueOrCancel(parts, { op: 'scene.cards', sceneId, add });
    },

    removeCard(sceneId, cardId) {
      const before = sceneOf(sceneId).cardIds;
      if (!before.includes(cardId)) return () => undefined;
      const undo = queueUndoable(
        parts,
        { op: 'scene.cards', sceneId, remove: [cardId] },
        {
          isUndone: (library) =>
            Boolean(
              liveCard(library, cardId) && liveScene(library, sceneId)?.cardIds.includes(cardId)
            ),
          reverse() {
            const { cardIds } = sceneOf(sceneId);
            existing(liveCard(ledger.library, cardId));
            if (cardIds.includes(cardId)) return;
            queue(parts, [
              {
                op: 'scene.cards',
                sceneId,
                add: [cardId],
                order: putBack(cardIds, before, cardId),
              },
            ]);
          },
        }
      );
      removals.set(sceneId + cardId, { at: clock.now(), undo });
      return undo;
    },

    returnCard(sceneId, cardId) {
      const removal = removals.get(sceneId + cardId);
      if (!removal || clock.now() - removal.at > RETURN_WITHIN_MS) return false;
      removal.undo();
      return true;
    },

    moveCard(sceneId, cardId, to) {
      const scene = sceneOf(sceneId);
      const order = moved(scene.cardIds, sceneCards(ledger.library, scene), cardId, to);
      if (!order) return null;
      return queueUndoable(
        parts,
        { op: 'scene.cards', sceneId, order },
        {
          reverse() {
            const { cardIds } = sceneOf(sceneId);
            if (cardIds.includes(cardId))
              queue(parts, [
                { op: 'scene.cards', sceneId, order: putBack(cardIds, scene.cardIds, cardId) },
              ]);
          },
        }
      );
    },
  };
}
