import type { Database, SqlValue, Statement } from '../platform/database';

export interface ChildRow {
  readonly id: string;
  readonly name: string;
  readonly caregiverName: string;
  readonly lastSeenAt: string | null;
}

/** In the order paired. */
export function readChildren(database: Database): ChildRow[] {
  return database.read<ChildRow>(
    `SELECT id, name, caregiver_name AS caregiverName, last_seen_at AS lastSeenAt
     FROM children ORDER BY rowid`
  );
}

export function readChildColumns<Row>(database: Database, childId: string, columns: string): Row {
  const [row] = database.read<Row>(`SELECT ${columns} FROM children WHERE id = ?`, [childId]);
  if (!row) throw new Error('No such child');
  return row;
}

export function insertChild({ id, name, caregiverName }: ChildRow, pairedAt: string): Statement {
  return {
    // The row is already there when an earlier try stored it and then failed to make its folders.
    sql: `INSERT INTO children (id, name, caregiver_name, paired_at) VALUES (?, ?, ?, ?)
          ON CONFLICT DO NOTHING`,
    params: [id, name, caregiverName, pairedAt],
  };
}

export function updateChild(
  childId: string,
  column: 'name' | 'last_seen_at' | 'last_seq',
  value: SqlValue
): Statement {
  return { sql: `UPDATE children SET ${column} = ? WHERE id = ?`, params: [value, childId] };
}

/** Every row of the child's namespace goes with it. */
export function deleteChild(childId: string): Statement {
  return { sql: 'DELETE FROM children WHERE id = ?', params: [childId] };
}
