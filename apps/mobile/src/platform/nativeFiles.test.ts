import { SYSTEMS, testPhone } from '@cardlark/dev/stand-ins/testPhone';
import { StorageFullError } from '@cardlark/protocol';
import { createFiles } from './nativeFiles';

const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
const old = Uint8Array.of(9);

describe.each(SYSTEMS)('files on %s', (os) => {
  test('are appended to and read in pieces, up to and at their end', async () => {
    const { files } = await testPhone(os);
    await files.makeFolder('a/b');
    await files.append('a/b/c', bytes.subarray(0, 100));
    await files.append('a/b/c', bytes.subarray(100));
    expect(await files.list('a/b')).toEqual([{ name: 'c', size: 256 }]);
    expect(await files.read('a/b/c', 90, 20)).toEqual(bytes.slice(90, 110));
    expect(await files.read('a/b/c', 200, 99)).toEqual(bytes.slice(200));
    expect(await files.read('a/b/c', 256, 99)).toHaveLength(0);
    expect(await files.read('a/b/c', 0, 0)).toHaveLength(0);
  });

  test('that are missing are an error only to read', async () => {
    const { files } = await testPhone(os);
    expect(await files.size('no/file')).toBeNull();
    expect(await files.list('no/folder')).toEqual([]);
    await expect(files.remove('no/file')).resolves.toBeUndefined();
    await expect(files.read('no/file', 0, 1)).rejects.toThrow();
  });

  test('that cannot be examined are not taken for missing', async () => {
    const { launch, hardware } = await testPhone(os);
    hardware.writeFile('a', bytes);
    const files = createFiles({ ...launch.fs, stat: () => Promise.reject(new Error('locked')) });
    await expect(files.size('a')).rejects.toThrow('locked');
  });

  test.each(['move', 'copy'])('are replaced by a %s, unless its source is gone', async (call) => {
    const { files, hardware } = await testPhone(os);
    hardware.writeFile('to', old);
    await expect(files[call]('from', 'to')).rejects.toThrow('no file');
    await files[call]('to', 'to');
    expect(hardware.readFile('to')).toEqual(old);

    hardware.writeFile('from', bytes);
    await files[call]('from', 'to');
    expect(hardware.readFile('to')).toEqual(bytes);
    expect(hardware.listFiles()).toEqual(call === 'move' ? ['to'] : ['from', 'to']);
  });

  test('tell a full disk from a missing folder, and leave no half copy', async () => {
    const { files, hardware } = await testPhone(os);
    await expect(files.append('no/file', bytes)).rejects.not.toBeInstanceOf(StorageFullError);
    hardware.writeFile('a', bytes);
    hardware.setStorage(100);
    await expect(files.copy('a', 'b')).rejects.toBeInstanceOf(StorageFullError);
    expect(hardware.listFiles()).toEqual(['a']);
    await expect(files.append('c', bytes)).rejects.toBeInstanceOf(StorageFullError);
    await expect(files.makeFolder('d')).rejects.toBeInstanceOf(StorageFullError);
    await expect(files.prepare()).resolves.toBeUndefined();
  });

  test('run out of room well before the disk does', async () => {
    const { files, hardware } = await testPhone(os);
    expect(await files.hasRoom(1_000_000)).toBe(true);
    hardware.setStorage('low');
    expect(await files.hasRoom(1)).toBe(false);
  });

  test('outlive a move of the documents folder and cleared caches', async () => {
    const { files, hardware } = await testPhone(os);
    await files.append('a', bytes);
    hardware.moveDocuments();
    hardware.clearCaches();
    const { fs, platform } = hardware.launch();
    expect(await platform.files.read('a', 0, 256)).toEqual(bytes);
    expect(await fs.exists(platform.files.uri('a'))).toBe(true);
    expect(await fs.exists(files.uri('a'))).toBe(false);
  });

  test('are kept out of backups, also when their folder exists', async () => {
    const { fs } = (await testPhone(os)).launch;
    const mkdir = jest.fn(fs.mkdir);
    await createFiles({ ...fs, mkdir }).prepare();
    expect(mkdir).toHaveBeenCalledWith(`${fs.DocumentDirectoryPath}/cardlark`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test("cannot be named outside the app's folder", async () => {
    const { files } = await testPhone(os);
    expect(() => files.uri('a/../../b')).toThrow('outside');
  });
});
