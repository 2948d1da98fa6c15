import type { FileSystemLibrary } from '@cardlark/mobile/src/platform/appFolder';
import type { Os } from '@cardlark/mobile/src/platform/system';

export type SystemFolders = Pick<FileSystemLibrary, keyof FileSystemLibrary & `${string}Path`>;

/** Holds all of an app's folders. iOS gives it a new name with each update. */
export function containerPath(install: number): string {
  return `/containers/${install}`;
}

export function systemFolders(os: Os, install: number): SystemFolders {
  const container = containerPath(install);
  return os === 'ios'
    ? {
        CachesDirectoryPath: `${container}/Library/Caches`,
        DocumentDirectoryPath: `${container}/Documents`,
        ExternalDirectoryPath: '',
        TemporaryDirectoryPath: `${container}/tmp/`,
      }
    : {
        CachesDirectoryPath: `${container}/cache`,
        DocumentDirectoryPath: `${container}/files`,
        ExternalDirectoryPath: `${container}/external`,
        TemporaryDirectoryPath: `${container}/cache`,
      };
}
