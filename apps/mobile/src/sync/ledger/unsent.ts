import type { PendingOp } from '../../storage/pendingOps';

export interface Unsent {
  waitingCount: number;
  readonly unsentCardIds: Set<string>;
}

/** Adds waiting ops to a tally in place, so that an edit need not walk the whole queue. */
export function tallyUnsent(
  waiting: readonly PendingOp[],
  tally: Unsent = { waitingCount: 0, unsentCardIds: new Set() }
): Unsent {
  tally.waitingCount += waiting.length;
  for (const { op } of waiting) if (op.op === 'card.upsert') tally.unsentCardIds.add(op.card.id);
  return tally;
}
