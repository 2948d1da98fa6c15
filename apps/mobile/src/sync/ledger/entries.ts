import type { Op, OpOf, SessionFrameOf } from '@cardlark/protocol';
import type { PendingOp } from '../../storage/pendingOps';
import type { Entry, Ledger } from './ledger';
import { newNotice } from './noticeRules';
import { targetOf } from './opTarget';

export type Verdict = Exclude<SessionFrameOf<'ack' | 'nack'>, { reason: 'missing' }>;

export function queued(
  { ops: unsettled, mark }: Ledger,
  ops: readonly Op[],
  updatedAt: string
): Entry {
  const lastId = unsettled[unsettled.length - 1]?.id ?? 0;
  const addOps = ops.map((op, index): PendingOp => {
    // An unsettled edit hides what others have since done to its record, so the user has seen no
    // more of that record than they had then.
    const target = targetOf(op);
    const hiding = unsettled.find((earlier) => targetOf(earlier.op) === target);
    const baseVersion = hiding?.baseVersion ?? mark.libraryVersion;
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
  return {
    records: page,
    mark: {
      libraryVersion,
      cursor: page.upTo,
      hasRecords: mark.hasRecords || !page.more,
      otherCaregivers: page.caregivers,
    },
    dropOps: ops.filter(({ version }) => version !== null && version <= libraryVersion),
    addNotices: page.lost.map((subject) => newNotice('conflict', subject, page.upTo)),
  };
}
