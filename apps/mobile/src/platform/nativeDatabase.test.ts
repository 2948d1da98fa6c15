import { SYSTEMS, testPhone } from '@cardlark/dev/stand-ins/testPhone';
import { StorageFullError } from '@cardlark/protocol';

const add = (word) => ({ sql: 'INSERT INTO words VALUES (?)', params: [word] });
const wordsIn = (database) => database.read('SELECT word FROM words').map(({ word }) => word);

describe.each(SYSTEMS)('the database on %s', (os) => {
  let phone, database;

  beforeEach(async () => {
    phone = await testPhone(os);
    database = phone.database;
    database.write([{ sql: 'CREATE TABLE words (word TEXT PRIMARY KEY);' }, add('juice')]);
  });
  afterEach(() => phone.hardware.dispose());

  test("opens at first use, in the app's folder", async () => {
    expect(await (await testPhone(os)).files.list('')).toEqual([]);
    expect(await phone.files.list('')).toMatchObject([{ name: 'cardlark.sqlite' }]);
  });

  test('has its rows, foreign keys and durable commits on every launch', () => {
    phone.hardware.moveDocuments();
    const reopened = phone.hardware.launch().platform.database;
    expect(wordsIn(reopened)).toEqual(['juice']);
    expect(reopened.read('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
    expect(reopened.read('PRAGMA fullfsync')).toEqual([{ fullfsync: 1 }]);
    reopened.write([{ sql: 'CREATE TABLE taps (word TEXT REFERENCES words)' }]);
    expect(() => reopened.write([{ sql: "INSERT INTO taps VALUES ('tea')" }])).toThrow(
      'FOREIGN KEY'
    );
  });

  test('writes all of a change or none', () => {
    expect(() => database.write([add('milk'), add('juice')])).toThrow('UNIQUE');
    expect(wordsIn(database)).toEqual(['juice']);
  });

  test('refuses a second statement that the library would drop', () => {
    const sql = "INSERT INTO words VALUES ('a'); INSERT INTO words VALUES ('b')";
    expect(() => database.write([{ sql }])).toThrow('More than one');
    expect(wordsIn(database)).toEqual(['juice']);
  });

  test('accepts semicolons in text, comments and triggers', () => {
    database.write([
      { sql: "INSERT INTO words -- one; only\n VALUES ('k; l')" },
      add("m'); DROP TABLE words; --"),
      { sql: 'CREATE TRIGGER t AFTER DELETE ON words BEGIN SELECT 1; SELECT 2; END;' },
    ]);
    expect(wordsIn(database)).toEqual(['juice', 'k; l', "m'); DROP TABLE words; --"]);
  });

  test('accepts an empty change, and runs a statement with an empty list of parameters', () => {
    database.write([]);
    database.write([{ sql: 'DELETE FROM words', params: [] }]);
    expect(wordsIn(database)).toEqual([]);
  });

  test.each([0, 20_000])('names a disk with %i bytes free as full, and recovers', (free) => {
    phone.hardware.setStorage(free);
    expect(() => database.write([add('milk'), add('x'.repeat(50_000))])).toThrow(StorageFullError);
    expect(wordsIn(database)).toEqual(['juice']);
    phone.hardware.setStorage('plenty');
    database.write([add('milk')]);
    expect(wordsIn(database)).toEqual(['juice', 'milk']);
  });
});
