import type { Edit, Op } from '@cardlark/protocol';
import type { Database, Statement } from '../platform/database';
import { readChildColumns } from './children';

/** An edit that is not yet settled. Its row goes once the pulled records show its outcome. */
export interface PendingOp extends Edit {
  /** Rises in the order of the edits. */
  readonly id: number;
  readonly baseVersion: number;
  readonly state: 'queued' | 'sending' | 'acked' | 'rejected';
  /** Given just before its frame is first written. */
  readonly seq: number | null;
  /** The version in its reply. */
  readonly version: number | null;
}

export function readPendingOps(database: Database, childId: string): PendingOp[] {
  const rows = database.read<Omit<PendingOp, 'op'> & { op: string }>(
    `SELECT id, payload AS op, created_at AS updatedAt, base_version AS baseVersion,
       state, seq, version
     FROM pending_ops WHERE child_id = ? ORDER BY id`,
    [childId]
  );
  return rows.map((row) => ({ ...row, op: JSON.parse(row.op) as Op }));
}

export function readLastSeq(database: Database, childId: string): number {
  return readChildColumns<{ seq: number }>(database, childId, 'last_seq AS seq').seq;
}

export function putPendingOp(childId: string, pending: PendingOp): Statement {
  const { id, op, updatedAt, baseVersion, state, seq, version } = pending;
  return {
    sql: `REPLACE INTO pending_ops
            (child_id, id, payload, created_at, base_version, state, seq, version)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [childId, id, JSON.stringify(op), updatedAt, baseVersion, state, seq, version],
  };
}

export function deletePendingOp(childId: string, { id }: PendingOp): Statement {
  return { sql: 'DELETE FROM pending_ops WHERE child_id = ? AND id = ?', params: [childId, id] };
}
