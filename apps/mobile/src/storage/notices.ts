import type { Subject } from '@cardlark/protocol';
import type { Database, Statement } from '../platform/database';

/** Something that the user must be told. It stays stored until it has been shown. */
export interface Notice {
  readonly id: string;
  readonly reason: 'conflict' | 'mediaNeeded';
  readonly subject: Subject;
  /** The card's label or the scene's name; null for the other subjects. */
  readonly name: string | null;
  /** It is due once the phone has pulled this version, and so shows what it is about. */
  readonly version: number;
}

export function readNotices(database: Database, childId: string): Notice[] {
  return database
    .read<{ body: string }>('SELECT body FROM notices WHERE child_id = ? ORDER BY rowid', [childId])
    .map(({ body }) => JSON.parse(body) as Notice);
}

export function putNotice(childId: string, notice: Notice): Statement {
  return {
    sql: 'REPLACE INTO notices (child_id, id, body) VALUES (?, ?, ?)',
    params: [childId, notice.id, JSON.stringify(notice)],
  };
}

export function deleteNotice(childId: string, id: string): Statement {
  return { sql: 'DELETE FROM notices WHERE child_id = ? AND id = ?', params: [childId, id] };
}
