import { createPhoneHardware } from './phoneHardware';
import { SYSTEMS, testPhone } from './testPhone';

const bytes = Uint8Array.of(1, 2, 3);
const keys = { sessionKey: bytes, beaconKey: bytes };
const table = [{ sql: 'CREATE TABLE words (word TEXT)' }];
const word = [{ sql: 'INSERT INTO words VALUES (?)', params: ['juice'] }];

describe.each(SYSTEMS)('a phone with %s', (os) => {
  test('is restored from a snapshot that later changes do not reach', async () => {
    const { hardware, clock, crypto, database, files, keystore } = await testPhone(os);
    database.write([...table, ...word]);
    await files.append('a', bytes);
    await keystore.save('mia', keys);
    hardware.setPermission('camera', false);
    const saved = hardware.snapshot();
    database.write(word);
    await files.append('a', bytes);

    const restored = await createPhoneHardware({
      os,
      clock,
      crypto,
      saved: structuredClone(saved),
    });
    const { platform } = restored.launch();
    expect(platform.database.read('SELECT * FROM words')).toEqual([{ word: 'juice' }]);
    expect(await platform.files.read('a', 0, 9)).toEqual(bytes);
    expect(await platform.keystore.load('mia')).toEqual(keys);
    expect(await platform.permissions.request('camera')).toBe('blocked');
    expect(database.read('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  test('reports each durable change', async () => {
    const { hardware, database, files, keystore } = await testPhone(os);
    const changed = jest.fn();
    database.write(table);
    hardware.onChange(changed);
    database.write(word);
    await files.append('a', bytes);
    await keystore.save('mia', keys);
    expect(changed).toHaveBeenCalledTimes(3);
  });

  test('lets a killed launch do nothing', async () => {
    const { hardware, clock, launch, database, files, keystore, lifecycle } = await testPhone(os);
    const heard = jest.fn();
    launch.platform.clock.after(10, heard);
    lifecycle.onChange(heard);
    files.append('early', bytes).then(heard, heard);
    launch.kill();
    files.append('late', bytes).then(heard, heard);
    keystore.save('mia', keys).then(heard, heard);
    await clock.advance(100);
    hardware.setForeground(false);

    expect(heard).not.toHaveBeenCalled();
    expect(() => database.read('SELECT 1')).toThrow('killed');
    expect(() => database.write(table)).toThrow('killed');
    expect(hardware.listFiles()).toEqual([]);
    expect(hardware.keychain.entries.size).toBe(0);
  });

  test.each([0, 1, 2, 3])('can be killed after %i durable writes', async (count) => {
    const { hardware, clock, launch, database, files, keystore } = await testPhone(os);
    database.write(table);
    launch.killAfterWrites(count);
    files
      .append('a', bytes)
      .then(() => database.write(word))
      .then(() => keystore.save('mia', keys))
      .catch(() => undefined);
    await clock.advance(0);

    expect(launch.killed).toBe(count < 3);
    const rows = hardware.launch().platform.database.read('SELECT * FROM words');
    expect(hardware.listFiles().length + rows.length + hardware.keychain.entries.size).toBe(count);
  });

  test('holds timers in the background only if it is Android', async () => {
    const { hardware, clock, launch } = await testPhone(os);
    const fired = jest.fn();
    launch.platform.clock.after(10, fired);
    hardware.setForeground(false);
    await clock.advance(100);
    expect(fired).toHaveBeenCalledTimes(os === 'android' ? 0 : 1);
    hardware.setForeground(true);
    await clock.advance(0);
    expect(fired).toHaveBeenCalledTimes(1);
  });
});
