import { applyEdits, type Library, type Op } from '@cardlark/protocol';
import type { ChildParts } from '../childParts';
import { targetOf } from '../ledger/opTarget';
import type { Undo } from '../types';
import { queue } from './common';

interface Undoing {
  /** Queues the opposite edit. */
  readonly reverse: () => void;
  /** Whether a library is what the user wants back. Another's like edit can keep it from being so. */
  readonly isUndone?: (library: Library) => boolean;
}

/**
 * Queues an op. While it is unsent, its Undo just takes it out of the queue: a slip and its opposite
 * would overrule what other caregivers have done meanwhile.
 */
export function queueUndoable(parts: ChildParts, op: Op, { reverse, isUndone }: Undoing): Undo {
  const { ledger } = parts;
  queue(parts, [op]);
  return () => {
    const slip = ledger.ops.find((pending) => pending.op === op && pending.state === 'queued');
    const others = ledger.ops.filter((pending) => pending !== slip);
    const canLeave =
      slip &&
      !others.some((other) => other.id > slip.id && buildsOn(other.op, op)) &&
      (isUndone?.(applyEdits(ledger.records, others)) ?? true);
    if (canLeave) ledger.commit({ dropOps: [slip] });
    else reverse();
  };
}

/** Whether a later op could come out differently without the slip. */
function buildsOn(later: Op, slip: Op): boolean {
  // Which scene takes over from a deleted one depends on every scene's place and cards.
  if (later.op === 'scene.delete') return true;
  // Another scene may have taken a deleted one's name.
  if (later.op === 'scene.upsert' && slip.op === 'scene.delete') return true;
  return later.op === slip.op && targetOf(later) === targetOf(slip);
}
