import { base64 } from '@scure/base';
import { absolutePath, fileUri, type FileSystemLibrary } from './appFolder';
import {
  hasRoom,
  noticingFullDisk,
  removePath,
  replaceFile,
  unlessMissing,
} from './diskOperations';
import type { Files } from './files';

export function createFiles(fs: FileSystemLibrary): Files {
  const at = (path: string): string => absolutePath(fs, path);

  return {
    prepare: () => noticingFullDisk(fs, fs.mkdir(at(''), { NSURLIsExcludedFromBackupKey: true })),
    makeFolder: (path) => noticingFullDisk(fs, fs.mkdir(at(path))),
    async list(folder) {
      const entries = (await unlessMissing(fs, at(folder), fs.readDir)) ?? [];
      return entries.map(({ name, size }) => ({ name, size }));
    },
    size: async (path) => (await unlessMissing(fs, at(path), fs.stat))?.size ?? null,
    async read(path, offset, length) {
      // iOS takes a length of 0 as "all", and Android rejects a read at the end of the file.
      if (length === 0 || offset >= (await fs.stat(at(path))).size) return new Uint8Array();
      return base64.decode(await fs.read(at(path), length, offset, 'base64'));
    },
    append: (path, bytes) =>
      noticingFullDisk(fs, fs.appendFile(at(path), base64.encode(bytes), 'base64')),
    move: (from, to) => replaceFile(fs, 'moveFile', at(from), at(to)),
    copy: (from, to) => replaceFile(fs, 'copyFile', at(from), at(to)),
    remove: (path) => removePath(fs, at(path)),
    hasRoom: (bytes) => hasRoom(fs, bytes),
    uri: (path) => fileUri(at(path)),
  };
}
