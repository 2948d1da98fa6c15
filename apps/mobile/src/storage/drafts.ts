import type { Database, Statement } from '../platform/database';

/** The card that the wizard is making. Each child has one at most, and it survives a restart. */
export interface Draft {
  readonly step: 'photo' | 'crop' | 'record' | 'done';
  /** The scratch path of the photo before cropping. */
  readonly photo: string | null;
  readonly image: string | null;
  readonly sound: string | null;
  readonly label: string;
  readonly sceneIds: readonly string[];
}

export function readDraft(database: Database, childId: string): Draft | null {
  const [row] = database.read<{ body: string }>('SELECT body FROM drafts WHERE child_id = ?', [
    childId,
  ]);
  return row ? (JSON.parse(row.body) as Draft) : null;
}

export function putDraft(childId: string, draft: Draft | null): Statement {
  return draft
    ? {
        sql: 'REPLACE INTO drafts (child_id, body) VALUES (?, ?)',
        params: [childId, JSON.stringify(draft)],
      }
    : { sql: 'DELETE FROM drafts WHERE child_id = ?', params: [childId] };
}
