import { absolutePath } from '@cardlark/mobile/src/platform/appFolder';
import type { PermissionName } from '@cardlark/mobile/src/platform/permissions';
import type { Os, System } from '@cardlark/mobile/src/platform/system';
import type { Cancel, Clock, Crypto } from '@cardlark/protocol';
import type { SqlJsStatic } from 'sql.js';
// This build carries its WebAssembly, so it loads the same way in Node and in a browser.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { Foreground } from './foreground';
import type { KeychainState } from './keychain';
import { launchOn, type Launch } from './launch';
import { Listeners } from './listeners';
import { MemoryDisk, type Folder } from './memoryDisk';
import type { PermissionAnswer, PermissionAnswers } from './permissions';
import { SqliteFile } from './sqliteFile';
import { containerPath, systemFolders, type SystemFolders } from './systemFolders';

const MIB = 1024 * 1024;
/** On `low`, writes still succeed, but the app's margin is gone. */
const FREE_BYTES = { plenty: 8192 * MIB, low: 20 * MIB, full: 0 };
const ALLOWED: PermissionAnswer = { allowed: true, asked: true };

export interface SavedPhone {
  readonly install: number;
  readonly capacity: number;
  readonly files: Folder;
  readonly database: Uint8Array;
  readonly keychain: KeychainState['entries'];
  readonly permissions: PermissionAnswers;
}

interface PhoneOptions {
  readonly os: Os;
  readonly clock: Clock;
  readonly crypto: Crypto;
  readonly saved?: SavedPhone;
}

/** What outlives a launch of the app. A new phone has plenty of room and allows everything. */
export class PhoneHardware {
  readonly os: Os;
  readonly system: System;
  readonly clock: Clock;
  readonly crypto: Crypto;
  readonly disk: MemoryDisk;
  readonly sqlite: SqliteFile;
  readonly keychain: KeychainState;
  readonly permissions: PermissionAnswers;
  readonly foreground = new Foreground();
  readonly changes = new Listeners();
  readonly settingsOpened = new Listeners();
  hasCamera = true;
  private install: number;
  private running?: Launch;

  constructor({ os, clock, crypto, saved }: PhoneOptions, sqlJs: SqlJsStatic) {
    this.os = os;
    this.system = { OS: os, Version: os === 'ios' ? '18.0' : 35 };
    this.clock = clock;
    this.crypto = crypto;
    this.install = saved?.install ?? 1;
    this.disk = new MemoryDisk(saved?.capacity ?? FREE_BYTES.plenty, saved?.files);
    this.sqlite = new SqliteFile(sqlJs, this.disk, saved?.database);
    this.keychain = { entries: new Map(saved?.keychain), failing: false };
    this.permissions = {
      bluetooth: ALLOWED,
      camera: ALLOWED,
      microphone: ALLOWED,
      ...saved?.permissions,
    };
    for (const folder of Object.values(this.folders)) this.disk.makeFolder(folder);
    this.disk.changes.add(() => this.changes.emit());
  }

  get folders(): SystemFolders {
    return systemFolders(this.os, this.install);
  }

  /** Kills the launch before it, if that still runs. */
  launch(): Launch {
    this.running?.kill();
    this.running = launchOn(this);
    return this.running;
  }

  /** Takes a level, or the number of free bytes. */
  setStorage(free: keyof typeof FREE_BYTES | number): void {
    this.disk.capacity = this.disk.used + (typeof free === 'number' ? free : FREE_BYTES[free]);
    this.changes.emit();
  }

  /** With `asked: false`, this is what the user will answer when the app asks. */
  setPermission(name: PermissionName, allowed: boolean, { asked = true } = {}): void {
    this.permissions[name] = { allowed, asked };
    this.changes.emit();
  }

  setForeground(foreground: boolean): void {
    this.foreground.set(foreground);
  }

  setKeychainFailing(failing: boolean): void {
    this.keychain.failing = failing;
  }

  /** As an update of the app does on iOS, which also ends the app. */
  moveDocuments(): void {
    this.running?.kill();
    this.install += 1;
    this.disk.rename(containerPath(this.install - 1), containerPath(this.install));
  }

  clearCaches(): void {
    for (const folder of [this.folders.CachesDirectoryPath, this.folders.TemporaryDirectoryPath]) {
      for (const path of this.disk.filesUnder(folder)) this.disk.remove(path);
    }
  }

  /** The `Files` path of each file in the app's folder but the database. */
  listFiles(): string[] {
    const folder = absolutePath(this.folders, '');
    const paths = this.disk.filesUnder(folder).map((path) => path.slice(folder.length + 1));
    return paths.filter((path) => !path.endsWith('.sqlite'));
  }

  /** The absolute path of each file outside the app's folder. */
  listLeftovers(): string[] {
    const folder = absolutePath(this.folders, '');
    return this.disk.filesUnder('').filter((path) => !path.startsWith(`${folder}/`));
  }

  readFile(path: string): Uint8Array | undefined {
    return this.disk.file(absolutePath(this.folders, path));
  }

  writeFile(path: string, bytes: Uint8Array): void {
    const absolute = absolutePath(this.folders, path);
    this.disk.makeFolder(absolute.slice(0, absolute.lastIndexOf('/')));
    this.disk.put(absolute, new Uint8Array(bytes));
  }

  removeFile(path: string): void {
    this.disk.remove(absolutePath(this.folders, path));
  }

  snapshot(): SavedPhone {
    return {
      install: this.install,
      capacity: this.disk.capacity,
      files: this.disk.snapshot(),
      database: this.sqlite.snapshot(),
      keychain: new Map(this.keychain.entries),
      permissions: { ...this.permissions },
    };
  }

  /** Called after each change to what `snapshot` holds. */
  onChange(listener: () => void): Cancel {
    return this.changes.add(listener);
  }

  dispose(): void {
    this.running?.kill();
    this.sqlite.close();
  }
}

export async function createPhoneHardware(options: PhoneOptions): Promise<PhoneHardware> {
  return new PhoneHardware(options, await initSqlJs());
}
