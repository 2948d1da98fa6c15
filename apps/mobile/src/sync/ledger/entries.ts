import type { Op, OpOf, SessionFrameOf } from '@cardlark/protocol';
import type { PendingOp } from '../../storage/pendingOps';
import type { Entry, Ledger } from './ledger';
import { newNotice } from './noticeRules';
import { targetOf } from './opTarget';

export type Verdict = Exclude<SessionFrameOf<'ack' | 'nack'>, { reason: 'missing' }>;

const HIDING_PLACES: readonly Op['op'][] = [
  'card.delete',
  'scene.delete',
  'scene.cards',
  'scene.activate',
];

export function queued(
  { ops: unsettled, mark }: Ledger,
  ops: readonly Op[],
  updatedAt: string
): Entry {
  const lastId = unsettled[unsettled.length - 1]?.id ?? 0;
  const addOps = ops.map((op, index): PendingOp => {
    const baseVersion = unsettled.reduce(
      (base, earlier) =>
        earlier.baseVersion < base && hides(earlier.op, op) ? earlier.baseVersion : base,
      mark.libraryVersion
    );
    return {
      id: lastId + 1 + index,
      op,
      updatedAt,
      baseVersion,
      state: 'queued',
      seq: null,
      version: null,
    };
  });
  return { addOps };
}

/**
 * Whether an unsettled edit can be keeping off the screen something that `op` overrules. If so, the
 * user has seen no more of it than they had when they made that edit.
 */
function hides(unsettled: Op, op: Op): boolean {
  if (targetOf(unsettled) === targetOf(op)) return true;
  if (op.op === 'scene.activate') return unsettled.op === 'scene.delete';
  // A delete also overrules places in scenes and the active scene, which other records' edits hide.
  const deletes = op.op === 'card.delete' || op.op === 'scene.delete';
  return deletes && HIDING_PLACES.includes(unsettled.op);
}

export function sending(pending: PendingOp, seq: number): Entry {
  return { updateOp: { ...pending, state: 'sending', seq }, lastSeq: seq };
}

/** After `missing`, which the child's device does not remember, the op waits like any other. */
export function requeued(pending: PendingOp): Entry {
  return { updateOp: { ...pending, state: 'queued', seq: null } };
}

export function answered({ mark }: Ledger, pending: PendingOp, verdict: Verdict): Entry {
  const { seq, version } = verdict;
  const lost = verdict.t === 'nack' ? verdict.lost : [];
  const addNotices = lost.map((subject) => newNotice('conflict', subject, version));
  if (version <= mark.libraryVersion) return { addNotices, dropOps: [pending] };
  return {
    addNotices,
    updateOp: { ...pending, state: verdict.t === 'ack' ? 'acked' : 'rejected', seq, version },
  };
}

/** Neither side has a file that the card needs. */
export function abandoned(pending: PendingOp, { card }: OpOf<'card.upsert'>): Entry {
  return {
    dropOps: [pending],
    addNotices: [newNotice('mediaNeeded', { kind: 'card', id: card.id }, 0, card.label)],
  };
}

export function pulled({ ops, mark }: Ledger, page: SessionFrameOf<'changes'>): Entry {
  const libraryVersion = page.more ? mark.libraryVersion : page.upTo;
  // No op goes before the first pull has ended, so what that reports is from an earlier pairing.
  const lost = mark.hasRecords ? page.lost : [];
  return {
    records: page,
    mark: {
      libraryVersion,
      cursor: page.upTo,
      hasRecords: mark.hasRecords || !page.more,
      otherCaregivers: page.caregivers,
    },
    dropOps: ops.filter(({ version }) => version !== null && version <= libraryVersion),
    addNotices: lost.map((subject) => newNotice('conflict', subject, page.upTo)),
  };
}
