import type * as FileSystem from '@dr.pogodin/react-native-fs';

/** Under the documents directory. It holds the database too, so one mark keeps all out of backups. */
export const APP_FOLDER = 'cardlark';

export type FileSystemLibrary = Pick<
  typeof FileSystem,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'ExternalDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'appendFile'
  | 'copyFile'
  | 'exists'
  | 'getFSInfo'
  | 'mkdir'
  | 'moveFile'
  | 'read'
  | 'readDir'
  | 'stat'
  | 'unlink'
>;

/** Where a path in `Files` is on this launch. */
export function absolutePath(
  fs: Pick<FileSystemLibrary, 'DocumentDirectoryPath'>,
  path: string
): string {
  const names = path.split('/').filter((name) => name !== '' && name !== '.');
  if (names.includes('..')) throw new Error(`${path} is outside the app's folder`);
  return [fs.DocumentDirectoryPath, APP_FOLDER, ...names].join('/');
}

export function fileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** Libraries answer with a plain path on one phone and a `file://` address on the other. */
export function plainPath(pathOrUri: string): string {
  return pathOrUri.replace(/^file:\/\/(.*)/, (_, path: string) => decodeURIComponent(path));
}
