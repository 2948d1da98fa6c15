import { StorageFullError } from '@cardlark/protocol';
import type { FileSystemLibrary } from './appFolder';

/** Wide, because Android counts space that is reserved for the system as free. */
const MARGIN_BYTES = 200 * 1024 * 1024;

export async function hasRoom(fs: FileSystemLibrary, bytes: number): Promise<boolean> {
  const { freeSpace } = await fs.getFSInfo();
  return freeSpace - bytes >= MARGIN_BYTES;
}

/** No library names a full disk in its errors (iOS says ENOENT), so the free space decides. */
export async function noticingFullDisk<Result>(
  fs: FileSystemLibrary,
  writing: Promise<Result>
): Promise<Result> {
  try {
    return await writing;
  } catch (cause) {
    throw (await hasRoom(fs, 0)) ? cause : new StorageFullError('The disk is full', { cause });
  }
}

/** The phones give different errors for a missing path, and the same ones for other faults. */
export async function unlessMissing<Result>(
  fs: FileSystemLibrary,
  path: string,
  call: (path: string) => Promise<Result>
): Promise<Result | undefined> {
  try {
    return await call(path);
  } catch {
    // The path may have been made since the call failed.
    return (await fs.exists(path)) ? call(path) : undefined;
  }
}

export function removePath(fs: FileSystemLibrary, path: string): Promise<void> {
  return unlessMissing(fs, path, fs.unlink);
}

/** iOS will not move or copy onto an existing file. */
export async function replaceFile(
  fs: FileSystemLibrary,
  how: 'moveFile' | 'copyFile',
  from: string,
  to: string
): Promise<void> {
  if (!(await fs.exists(from))) throw new Error(`There is no file at ${from}`);
  if (from === to) return;
  await removePath(fs, to);
  try {
    await noticingFullDisk(fs, fs[how](from, to));
  } catch (error) {
    // Android leaves the part that it had copied.
    await removePath(fs, to);
    throw error;
  }
}
