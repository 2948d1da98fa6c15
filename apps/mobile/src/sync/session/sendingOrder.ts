import { applyEdits, liveScene, sceneCards, type Library, type Op } from '@cardlark/protocol';
import type { PendingOp } from '../../storage/pendingOps';
import { targetOf } from '../ledger/opTarget';

/**
 * The op to send next. Ops go in the order made, except that a card size or a swipe never waits
 * behind other cards' media. `device` is the library as the child's device has acknowledged it.
 */
export function nextOp(waiting: readonly PendingOp[], device: Library): PendingOp | undefined {
  const swipe = waiting.find(({ op }) => op.op === 'scene.activate');
  return (
    waiting.find(({ seq }) => seq !== null) ??
    waiting.find(({ op }) => op.op === 'settings.set') ??
    (swipe ? (firstStepTo(sceneNeededBy(swipe, waiting, device), waiting) ?? swipe) : waiting[0])
  );
}

/** While the child's device is full, a delete that no earlier op needs can go ahead and make room. */
export function deleteThatMakesRoom(
  waiting: readonly PendingOp[],
  device: Library
): PendingOp | undefined {
  return waiting.find(
    (pending) =>
      pending.op.op === 'card.delete' &&
      firstStepTo(pending, waiting) === pending &&
      !changesSuccessor(pending, waiting, device)
  );
}

/** Gone early, a scene's last card would keep that scene from taking over from a deleted one. */
function changesSuccessor(
  early: PendingOp,
  waiting: readonly PendingOp[],
  device: Library
): boolean {
  const activeAfter = (edits: readonly PendingOp[]): string | null =>
    applyEdits(device, edits).settings.activeSceneId;
  return waiting.some(({ id, op }, index) => {
    if (id > early.id || op.op !== 'scene.delete') return false;
    const upToHere = waiting.slice(0, index + 1);
    return activeAfter(upToHere) !== activeAfter([early, ...upToHere]);
  });
}

/** A swipe waits only until its scene exists on the child's device, and has its first cards. */
function sceneNeededBy(
  swipe: PendingOp,
  waiting: readonly PendingOp[],
  device: Library
): PendingOp | undefined {
  const sceneId = swipe.op.op === 'scene.activate' ? swipe.op.sceneId : null;
  const earlier = waiting.filter(({ id, op }) => id < swipe.id && targetOf(op) === sceneId);
  const first = (type: Op['op']): PendingOp | undefined => earlier.find(({ op }) => op.op === type);
  const scene = liveScene(device, sceneId);
  if (!scene) return first('scene.upsert');
  return (
    first('scene.delete') ??
    (sceneCards(device, scene).length === 0 ? first('scene.cards') : undefined)
  );
}

/** The op itself, or else the first of the earlier ops that have to go before it. */
function firstStepTo(
  goal: PendingOp | undefined,
  waiting: readonly PendingOp[]
): PendingOp | undefined {
  if (!goal) return undefined;
  const needs = dependencyTest(goal.op);
  return (
    firstStepTo(
      waiting.find(({ id, op }) => id < goal.id && needs(op)),
      waiting
    ) ?? goal
  );
}

/** Two ops may change places only if the library ends the same either way. */
function dependencyTest(later: Op): (earlier: Op) => boolean {
  const touched = new Set(touchedBy(later));
  return (earlier) => {
    // Which scene takes over from a deleted one depends on every scene's cards.
    if (later.op === 'scene.delete') return true;
    if (later.op === 'scene.cards' && earlier.op === 'scene.delete') return true;
    if (later.op === 'scene.cards' && earlier.op === 'scene.cards')
      return later.sceneId === earlier.sceneId;
    return touchedBy(earlier).some((id) => touched.has(id));
  };
}

function touchedBy(op: Op): string[] {
  if (op.op === 'scene.cards')
    return [op.sceneId, op.add, op.remove, op.order].flatMap((ids) => ids ?? []);
  // Scenes share one order and one set of names.
  return op.op === 'scene.upsert' || op.op === 'scene.delete'
    ? [targetOf(op), 'sceneOrder']
    : [targetOf(op)];
}
