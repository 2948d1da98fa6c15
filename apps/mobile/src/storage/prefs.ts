import type { Database, Statement } from '../platform/database';

export interface Prefs {
  readonly deviceId: string;
  readonly currentChildId: string | null;
  readonly caregiverName: string;
}

/** Gives this phone its id on the first launch. */
export function openPrefs(database: Database, newId: () => string): Prefs {
  const [stored] = database.read<Prefs>(
    `SELECT device_id AS deviceId, current_child_id AS currentChildId,
       caregiver_name AS caregiverName
     FROM prefs`
  );
  if (stored) return stored;
  const deviceId = newId();
  database.write([{ sql: 'INSERT INTO prefs (id, device_id) VALUES (1, ?)', params: [deviceId] }]);
  return { deviceId, currentChildId: null, caregiverName: '' };
}

export function putCurrentChild(childId: string): Statement {
  return { sql: 'UPDATE prefs SET current_child_id = ?', params: [childId] };
}

export function putCaregiverName(name: string): Statement {
  return { sql: 'UPDATE prefs SET caregiver_name = ?', params: [name] };
}
