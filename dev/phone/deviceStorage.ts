import type { Database } from '@cardlark/mobile/src/platform/database';
import { parse, stringify } from 'devalue';
import type { ChildDevice } from '../child-device/childDevice';
import type { DeviceState } from '../child-device/deviceState';

/** Each file has a row of its own, under its hash, so that a tap does not write every picture. */
const STATE_KEY = 'state';

export function loadDeviceState(database: Database): DeviceState | undefined {
  database.write([{ sql: 'CREATE TABLE IF NOT EXISTS device (key TEXT PRIMARY KEY, value TEXT)' }]);
  const rows = database.read<{ key: string; value: string }>('SELECT key, value FROM device');
  const files = new Map(rows.map(({ key, value }) => [key, parse(value)]));
  const state: DeviceState | undefined = files.get(STATE_KEY);
  files.delete(STATE_KEY);
  return state && { ...state, files };
}

/** Saves each change before the phone hears of it. A half-sent file is not kept, and comes again. */
export function keepDevice(database: Database, device: ChildDevice): void {
  const { state } = device;
  let stored = new Set(state.files.keys());
  device.onChange(() => {
    const rows: [key: string, value: unknown][] = [
      [STATE_KEY, { ...state, files: new Map(), parts: new Map() }],
      ...[...state.files].filter(([hash]) => !stored.has(hash)),
    ];
    const dropped = [...stored].filter((hash) => !state.files.has(hash));
    database.write([
      ...rows.map(([key, value]) => ({
        sql: 'REPLACE INTO device VALUES (?, ?)',
        params: [key, stringify(value)],
      })),
      ...dropped.map((hash) => ({ sql: 'DELETE FROM device WHERE key = ?', params: [hash] })),
    ]);
    stored = new Set(state.files.keys());
  });
}
