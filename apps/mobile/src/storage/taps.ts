import type { Tap } from '@cardlark/protocol';
import type { Database, Statement } from '../platform/database';

export function readTaps(database: Database, childId: string): Tap[] {
  return database.read<Tap>(
    'SELECT card_id AS cardId, at FROM taps WHERE child_id = ? ORDER BY position',
    [childId]
  );
}

export function putTaps(childId: string, taps: readonly Tap[]): Statement[] {
  return [
    { sql: 'DELETE FROM taps WHERE child_id = ?', params: [childId] },
    ...taps.map(({ cardId, at }, position) => ({
      sql: 'INSERT INTO taps (child_id, position, card_id, at) VALUES (?, ?, ?, ?)',
      params: [childId, position, cardId, at],
    })),
  ];
}
