import type { Database } from '../platform/database';

const CHILD = 'child_id TEXT NOT NULL REFERENCES children (id) ON DELETE CASCADE';

/**
 * Migration N takes the database to format N, which SQLite keeps as `user_version`. A released
 * migration never changes. Each string is one statement, since the library runs no more than that.
 */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE children (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      paired_at TEXT NOT NULL,
      caregiver_name TEXT NOT NULL,
      last_seen_at TEXT,
      library_version INTEGER NOT NULL DEFAULT 0,
      pull_cursor INTEGER NOT NULL DEFAULT 0,
      has_records INTEGER NOT NULL DEFAULT 0,
      last_seq INTEGER NOT NULL DEFAULT 0,
      card_size TEXT NOT NULL DEFAULT 'M',
      active_scene_id TEXT,
      scene_order TEXT NOT NULL DEFAULT '[]',
      other_caregivers TEXT NOT NULL DEFAULT '[]'
    )`,
    `CREATE TABLE prefs (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      device_id TEXT NOT NULL,
      current_child_id TEXT REFERENCES children (id) ON DELETE SET NULL,
      caregiver_name TEXT NOT NULL DEFAULT ''
    )`,
    `CREATE TABLE cards (
      ${CHILD},
      id TEXT NOT NULL,
      label TEXT NOT NULL,
      image TEXT NOT NULL,
      sound TEXT,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      updated_by TEXT NOT NULL,
      deleted INTEGER NOT NULL,
      place INTEGER NOT NULL,
      PRIMARY KEY (child_id, id)
    )`,
    `CREATE TABLE scenes (
      ${CHILD},
      id TEXT NOT NULL,
      name TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      deleted INTEGER NOT NULL,
      PRIMARY KEY (child_id, id)
    )`,
    `CREATE TABLE scene_cards (
      ${CHILD},
      scene_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      card_id TEXT NOT NULL,
      PRIMARY KEY (child_id, scene_id, position)
    ) WITHOUT ROWID`,
    `CREATE TABLE pending_ops (
      ${CHILD},
      id INTEGER NOT NULL,
      payload TEXT NOT NULL,
      created_at TEXT NOT NULL,
      base_version INTEGER NOT NULL,
      state TEXT NOT NULL,
      seq INTEGER,
      version INTEGER,
      PRIMARY KEY (child_id, id)
    )`,
    `CREATE TABLE notices (
      ${CHILD},
      id TEXT NOT NULL,
      body TEXT NOT NULL,
      PRIMARY KEY (child_id, id)
    )`,
    `CREATE TABLE taps (
      ${CHILD},
      position INTEGER NOT NULL,
      card_id TEXT NOT NULL,
      at TEXT NOT NULL,
      PRIMARY KEY (child_id, position)
    )`,
    `CREATE TABLE drafts (
      ${CHILD} PRIMARY KEY,
      body TEXT NOT NULL
    )`,
  ],
];

export function migrate(database: Database): void {
  const format =
    database.read<{ user_version: number }>('PRAGMA user_version')[0]?.user_version ?? 0;
  if (format > MIGRATIONS.length) throw new Error('A newer version of the app stored this data');
  MIGRATIONS.forEach((statements, index) => {
    if (index < format) return;
    database.write([...statements, `PRAGMA user_version = ${index + 1}`].map((sql) => ({ sql })));
  });
}
