import {
  cleanText,
  freeSceneName,
  LIMITS,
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
import { sceneCardEdits } from './sceneCardEdits';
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

    ...sceneCardEdits(parts),
  };
}
