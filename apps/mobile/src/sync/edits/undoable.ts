import { applyEdits, isoNow, type Library, type Op, type OpOf } from '@cardlark/protocol';
import { dequal } from 'dequal';
import type { PendingOp } from '../../storage/pendingOps';
import type { ChildParts } from '../childParts';
import { targetOf } from '../ledger/opTarget';
import type { Undo } from '../types';
import { queue } from './common';

type Wanted = (library: Library) => boolean;

interface Undoing {
  /** Queues the opposite edit. */
  readonly reverse: () => void;
  /** Whether a library is what the user wants back. Another's like edit can keep it from being so. */
  readonly isUndone?: Wanted;
}

/** Queues an op, unless all that it does is to take back the last one on the same list. */
export function queueOrCancel(parts: ChildParts, op: Op): void {
  const { library, ops } = parts.ledger;
  const last = ops.filter((pending) => onSameList(pending.op, op)).pop();
  const wanted = listOf(applyEdits(library, [{ op, updatedAt: isoNow(parts.platform.clock) }]), op);
  const cancelled =
    wanted && withdraw(parts, last, (without) => dequal(listOf(without, op), wanted));
  if (!cancelled) queue(parts, [op]);
}

export function queueUndoable(parts: ChildParts, op: Op, { reverse, isUndone }: Undoing): Undo {
  queueOrCancel(parts, op);
  return () => {
    const slip = parts.ledger.ops.find((pending) => pending.op === op);
    if (!withdraw(parts, slip, isUndone)) reverse();
  };
}

/**
 * Takes an unsent op out of the queue, and says whether it could. Sent together, a slip and its
 * opposite would overrule what other caregivers have done meanwhile.
 */
function withdraw({ ledger }: ChildParts, slip?: PendingOp, isWanted?: Wanted): boolean {
  if (slip?.state !== 'queued') return false;
  const others = ledger.ops.filter((pending) => pending !== slip);
  if (others.some(({ id, op }) => id > slip.id && buildsOn(op, slip.op))) return false;
  if (isWanted && !isWanted(applyEdits(ledger.records, others))) return false;
  ledger.commit({ dropOps: [slip] });
  return true;
}

/** Whether a later op could come out differently without the slip. */
function buildsOn(later: Op, slip: Op): boolean {
  // Which scene takes over from a deleted one depends on every scene's place and cards.
  if (later.op === 'scene.delete') return true;
  // Another scene may have taken a deleted one's name.
  if (slip.op === 'scene.delete') return later.op === 'scene.upsert';
  if (!onSameList(later, slip)) return false;
  if (later.op !== 'scene.cards' || slip.op !== 'scene.cards' || later.order) return true;
  return membersIn(later).some((id) => membersIn(slip).includes(id));
}

function onSameList(one: Op, other: Op): boolean {
  return one.op === other.op && targetOf(one) === targetOf(other);
}

/** The scene's cards, or the order of scenes, that an op changes. */
function listOf({ scenes, settings }: Library, op: Op): readonly string[] | undefined {
  if (op.op === 'scene.cards') return scenes.get(op.sceneId)?.cardIds;
  return targetOf(op) === 'sceneOrder' ? settings.sceneOrder : undefined;
}

function membersIn({ add = [], remove = [] }: OpOf<'scene.cards'>): string[] {
  return [...add, ...remove];
}
