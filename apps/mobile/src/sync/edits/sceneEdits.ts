import {
  cleanText,
  freeSceneName,
  LIMITS,
  liveCard,
  liveScene,
  liveScenes,
  sceneCards,
  sceneNameProblem,
  type Op,
  type Scene,
} from '@cardlark/protocol';
import type { ChildParts } from '../childParts';
import type { SceneEdits } from '../types';
import { existing, queue, queueLatest } from './common';
import { EditError } from './editError';
import { additions, newScene } from './newRecords';
import { moved, putBack } from './ordering';
import { queueUndoable } from './undoable';

export function sceneEdits(parts: ChildParts): SceneEdits {
  const { ledger } = parts;
  const sceneOf = (id: string): Scene => existing(liveScene(ledger.library, id));

  function checkRoom(): void {
    if (liveScenes(ledger.library).length >= LIMITS.scenes) throw new EditError('tooManyScenes');
  }

  function validName(typed: string, ownId?: string): string {
    const problem = sceneNameProblem(ledger.library, typed, ownId);
    if (problem) throw new EditError(problem);
    return cleanText(typed);
  }

  function create(name: string, cardIds: string[]): string {
    checkRoom();
    const upsert = newScene(parts, validName(name));
    queue(parts, [upsert, ...additions(upsert.scene.id, cardIds)]);
    return upsert.scene.id;
  }

  return {
    create: (name) => create(name, []),

    activate(sceneId) {
      if (sceneId !== null) sceneOf(sceneId);
      queueLatest(parts, { op: 'scene.activate', sceneId });
    },

    rename(id, typed) {
      const name = validName(typed, id);
      if (name !== sceneOf(id).name)
        queue(parts, [{ op: 'scene.upsert', scene: { id, name }, changed: ['name'] }]);
    },

    duplicate(sceneId) {
      const scene = sceneOf(sceneId);
      return create(
        freeSceneName(ledger.library, scene.name),
        sceneCards(ledger.library, scene).map(({ id }) => id)
      );
    },

    remove(sceneId) {
      const { id, name } = sceneOf(sceneId);
      const active = (): string | null => ledger.library.settings.activeSceneId;
      const wasActive = active() === id;
      const showsAgain = (): boolean => wasActive && active() === successor;
      const undo = queueUndoable(
        parts,
        { op: 'scene.delete', sceneId },
        {
          isUndone: (library) =>
            liveScene(library, id) !== undefined &&
            (showsAgain() || library.settings.activeSceneId === active()),
          reverse() {
            const revival: Op[] = [{ op: 'scene.upsert', scene: { id, name }, changed: [] }];
            if (showsAgain()) queueLatest(parts, { op: 'scene.activate', sceneId }, revival);
            else queue(parts, revival);
          },
        }
      );
      const successor = active();
      return () => {
        if (liveScene(ledger.library, id)) return;
        checkRoom();
        undo();
      };
    },

    move(sceneId, to) {
      const { id, name } = sceneOf(sceneId);
      const before = ledger.library.settings.sceneOrder;
      const order = moved(before, liveScenes(ledger.library), id, to);
      if (!order) return null;
      const ordering = (order: string[]): Op => ({
        op: 'scene.upsert',
        scene: { id, name },
        changed: [],
        order,
      });
      return queueUndoable(parts, ordering(order), {
        reverse: () =>
          queue(parts, [ordering(putBack(ledger.library.settings.sceneOrder, before, id))]),
      });
    },

    addCards(sceneId, cardIds) {
      const present = new Set(sceneOf(sceneId).cardIds);
      const add = [...new Set(cardIds)].filter((id) => !present.has(id));
      for (const id of add) existing(liveCard(ledger.library, id));
      if (add.length > 0) queue(parts, additions(sceneId, add));
    },

    removeCard(sceneId, cardId) {
      const before = sceneOf(sceneId).cardIds;
      if (!before.includes(cardId)) return () => undefined;
      return queueUndoable(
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
