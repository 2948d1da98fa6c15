import type { FileSystemLibrary } from '@cardlark/mobile/src/platform/appFolder';
import type { ReadDirResItemT, StatResultT } from '@dr.pogodin/react-native-fs';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64, utf8 } from '@scure/base';
import type { AppProcess } from './appProcess';
import { isFile, type DiskEntry, type MemoryDisk } from './memoryDisk';
import { nativeError } from './nativeError';
import type { SystemFolders } from './systemFolders';

const EPOCH = new Date(0);

export function withoutScheme(uri: string): string {
  return uri.replace(/^file:\/\//, '');
}

function present<Entry>(entry: Entry | undefined): Entry {
  if (!entry) throw new Error('No such file or directory');
  return entry;
}

function describe(path: string, entry: DiskEntry): ReadDirResItemT & StatResultT {
  return {
    name: path.slice(path.lastIndexOf('/') + 1),
    path,
    originalFilepath: path,
    size: isFile(entry) ? entry.length : 4096,
    mode: 0o600,
    ctime: EPOCH,
    mtime: EPOCH,
    isFile: () => isFile(entry),
    isDirectory: () => !isFile(entry),
  };
}

/** A look-alike of @dr.pogodin/react-native-fs. */
export function standInFileSystem(
  app: AppProcess,
  disk: MemoryDisk,
  folders: SystemFolders
): FileSystemLibrary {
  const ios = app.os === 'ios';

  function native<Result>(
    kind: 'call' | 'write',
    uri: string,
    run: (path: string) => Result
  ): Promise<Result> {
    return app[kind](() => {
      try {
        return run(withoutScheme(uri));
      } catch (error) {
        // iOS says this for a full disk too.
        if (ios) throw nativeError('ENOENT', `ENOENT: no such file or directory, open '${uri}'`);
        throw nativeError('RNFS', `${uri}: ${String(error)}`);
      }
    });
  }

  /** Like a real write, one that runs out of room leaves the part that fitted. */
  function append(path: string, bytes: Uint8Array): void {
    const fitting = bytes.subarray(0, disk.free);
    disk.put(path, concatBytes(disk.file(path) ?? new Uint8Array(), fitting));
    if (fitting.length < bytes.length) throw new Error('No space left on device');
  }

  function target(uri: string): string {
    const path = withoutScheme(uri);
    if (ios && disk.find(path)) throw new Error('An item with the same name already exists');
    return path;
  }

  return {
    ...folders,
    exists: (uri) => native('call', uri, (path) => disk.find(path) !== undefined),
    stat: (uri) => native('call', uri, (path) => describe(path, present(disk.find(path)))),
    readDir: (uri) =>
      native('call', uri, (path) => {
        const folder = present(disk.find(path));
        if (isFile(folder)) throw new Error('Not a directory');
        return [...folder].map(([name, entry]) => describe(`${path}/${name}`, entry));
      }),
    read: (uri, length = 0, position = 0, encoding) =>
      native('call', uri, (path) => {
        const rest = present(disk.file(path)).subarray(position);
        if (!ios && length > 0 && rest.length === 0) throw new Error('Index out of bounds');
        const bytes = ios && length === 0 ? rest : rest.subarray(0, length);
        return (encoding === 'base64' ? base64 : utf8).encode(bytes);
      }),
    appendFile: (uri, text, encoding) =>
      native('write', uri, (path) =>
        append(path, (encoding === 'base64' ? base64 : utf8).decode(text))
      ),
    mkdir: (uri) => native('write', uri, (path) => disk.makeFolder(path)),
    moveFile: (uri, to) => native('write', uri, (path) => disk.rename(path, target(to))),
    copyFile: (uri, to) =>
      native('write', uri, (path) => {
        const bytes = present(disk.file(path));
        const copy = target(to);
        disk.put(copy, new Uint8Array());
        append(copy, bytes);
      }),
    unlink: (uri) => native('write', uri, (path) => disk.remove(path)),
    getFSInfo: () =>
      app.call(() => ({
        totalSpace: disk.capacity,
        totalSpaceEx: disk.capacity,
        freeSpace: disk.free,
        freeSpaceEx: disk.free,
      })),
  };
}
