import type { Card, CardSize, Library, Patch, Scene, Settings } from '@cardlark/protocol';
import type { Database, Statement } from '../platform/database';
import { readChildColumns } from './children';

/** How far this phone has pulled. */
export interface PullMark {
  /** Moves only with the last page of a pull. */
  readonly libraryVersion: number;
  /** Where the next page starts. */
  readonly cursor: number;
  readonly hasRecords: boolean;
  readonly otherCaregivers: readonly string[];
}

type Stored<Record> = Omit<Record, 'deleted' | 'cardIds'> & { deleted: number };

export function readPullMark(database: Database, childId: string): PullMark {
  const row = readChildColumns<{
    libraryVersion: number;
    cursor: number;
    hasRecords: number;
    others: string;
  }>(
    database,
    childId,
    `library_version AS libraryVersion, pull_cursor AS cursor, has_records AS hasRecords,
     other_caregivers AS others`
  );
  const { libraryVersion, cursor } = row;
  return {
    libraryVersion,
    cursor,
    hasRecords: row.hasRecords === 1,
    otherCaregivers: JSON.parse(row.others) as string[],
  };
}

/** The child's library as it was last pulled. */
export function readLibrary(database: Database, childId: string): Library {
  const row = readChildColumns<{
    cardSize: CardSize;
    activeSceneId: string | null;
    sceneOrder: string;
  }>(
    database,
    childId,
    'card_size AS cardSize, active_scene_id AS activeSceneId, scene_order AS sceneOrder'
  );
  return {
    cards: readCards(database, childId),
    scenes: readScenes(database, childId),
    settings: { ...row, sceneOrder: JSON.parse(row.sceneOrder) as string[] },
  };
}

function readCards(database: Database, childId: string): Map<string, Card> {
  const rows = database.read<Stored<Card>>(
    `SELECT id, label, image, sound, created_at AS createdAt, updated_at AS updatedAt,
       updated_by AS updatedBy, deleted, place
     FROM cards WHERE child_id = ? ORDER BY place`,
    [childId]
  );
  return new Map(rows.map((row) => [row.id, { ...row, deleted: row.deleted === 1 }]));
}

function readScenes(database: Database, childId: string): Map<string, Scene> {
  const rows = database.read<Stored<Scene>>(
    'SELECT id, name, updated_at AS updatedAt, deleted FROM scenes WHERE child_id = ?',
    [childId]
  );
  const scenes = new Map<string, Scene>(
    rows.map((row) => [row.id, { ...row, cardIds: [], deleted: row.deleted === 1 }])
  );
  const places = database.read<{ sceneId: string; cardId: string }>(
    `SELECT scene_id AS sceneId, card_id AS cardId
     FROM scene_cards WHERE child_id = ? ORDER BY scene_id, position`,
    [childId]
  );
  for (const { sceneId, cardId } of places) scenes.get(sceneId)?.cardIds.push(cardId);
  return scenes;
}

export function putPullMark(childId: string, mark: PullMark): Statement {
  return {
    sql: `UPDATE children
          SET library_version = ?, pull_cursor = ?, has_records = ?, other_caregivers = ?
          WHERE id = ?`,
    params: [
      mark.libraryVersion,
      mark.cursor,
      Number(mark.hasRecords),
      JSON.stringify(mark.otherCaregivers),
      childId,
    ],
  };
}

export function putRecords(
  childId: string,
  { cards = [], scenes = [], settings }: Patch
): Statement[] {
  return [
    ...cards.map((card) => putCard(childId, card)),
    ...scenes.flatMap((scene) => putScene(childId, scene)),
    ...(settings ? [putSettings(childId, settings)] : []),
  ];
}

function putCard(childId: string, card: Card): Statement {
  const { id, label, image, sound, createdAt, updatedAt, updatedBy, place = 0 } = card;
  const deleted = Number(card.deleted);
  return {
    sql: `REPLACE INTO cards
            (child_id, id, label, image, sound, created_at, updated_at, updated_by, deleted, place)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [childId, id, label, image, sound, createdAt, updatedAt, updatedBy, deleted, place],
  };
}

function putScene(childId: string, { id, name, cardIds, updatedAt, deleted }: Scene): Statement[] {
  return [
    {
      sql: 'REPLACE INTO scenes (child_id, id, name, updated_at, deleted) VALUES (?, ?, ?, ?, ?)',
      params: [childId, id, name, updatedAt, Number(deleted)],
    },
    { sql: 'DELETE FROM scene_cards WHERE child_id = ? AND scene_id = ?', params: [childId, id] },
    {
      sql: `INSERT INTO scene_cards (child_id, scene_id, position, card_id)
            SELECT ?, ?, key, value FROM json_each(?)`,
      params: [childId, id, JSON.stringify(cardIds)],
    },
  ];
}

function putSettings(
  childId: string,
  { cardSize, activeSceneId, sceneOrder }: Settings
): Statement {
  return {
    sql: 'UPDATE children SET card_size = ?, active_scene_id = ?, scene_order = ? WHERE id = ?',
    params: [cardSize, activeSceneId, JSON.stringify(sceneOrder), childId],
  };
}
