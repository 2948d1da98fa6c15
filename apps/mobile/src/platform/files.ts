export interface FileEntry {
  readonly name: string;
  readonly size: number;
}

/**
 * The app's private folder. Paths are relative to it, because it moves when iOS updates the app.
 * A write that fails for lack of space rejects with `StorageFullError`.
 */
export interface Files {
  /** Creates the private folder and keeps it out of backups. Called first on each launch. */
  prepare(): Promise<void>;
  /** Creates its parents too. No other call creates a folder. */
  makeFolder(path: string): Promise<void>;
  /** Files and folders alike. */
  list(folder: string): Promise<FileEntry[]>;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces what is at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Replaces what is at `to`. */
  copy(from: string, to: string): Promise<void>;
  /** A file, or a folder with all that it holds. A missing path is no error. */
  remove(path: string): Promise<void>;
  /** Whether this much can be written with a wide margin left over. */
  hasRoom(bytes: number): Promise<boolean>;
  /** An address that an `Image` can load. Never store it. */
  uri(path: string): string;
}
