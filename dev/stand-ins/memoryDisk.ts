import { Listeners } from './listeners';

/** A file's bytes are replaced, never changed, so copies of the tree can share them. */
export type DiskEntry = Uint8Array | Folder;
export type Folder = Map<string, DiskEntry>;

export function isFile(entry: DiskEntry | undefined): entry is Uint8Array {
  return ArrayBuffer.isView(entry);
}

function sizeOf(entry: DiskEntry | undefined): number {
  if (!entry) return 0;
  if (isFile(entry)) return entry.length;
  return [...entry.values()].reduce((sum, inner) => sum + sizeOf(inner), 0);
}

function copyOf(folder: Folder): Folder {
  return new Map([...folder].map(([name, entry]) => [name, isFile(entry) ? entry : copyOf(entry)]));
}

function namesIn(path: string): string[] {
  return path.split('/').filter(Boolean);
}

export class MemoryDisk {
  /** SQLite keeps its own bytes, but they take up room here. */
  databaseBytes = 0;
  readonly changes = new Listeners();
  private readonly root: Folder;
  private fileBytes: number;

  constructor(
    public capacity: number,
    saved: Folder = new Map()
  ) {
    this.root = copyOf(saved);
    this.fileBytes = sizeOf(saved);
  }

  get used(): number {
    return this.fileBytes + this.databaseBytes;
  }

  get free(): number {
    return Math.max(0, this.capacity - this.used);
  }

  find(path: string): DiskEntry | undefined {
    let entry: DiskEntry | undefined = this.root;
    for (const name of namesIn(path)) entry = isFile(entry) ? undefined : entry?.get(name);
    return entry;
  }

  file(path: string): Uint8Array | undefined {
    const entry = this.find(path);
    return isFile(entry) ? entry : undefined;
  }

  /** The paths of all files under a folder, at any depth. */
  filesUnder(path: string): string[] {
    const entry = this.find(path);
    if (isFile(entry)) return [path];
    return [...(entry?.keys() ?? [])].sort().flatMap((name) => this.filesUnder(`${path}/${name}`));
  }

  makeFolder(path: string): void {
    let reached = '';
    for (const name of namesIn(path)) {
      reached += `/${name}`;
      if (!this.find(reached)) this.put(reached, new Map());
    }
  }

  put(path: string, entry: DiskEntry): void {
    const [folder, name] = this.place(path);
    const growth = sizeOf(entry) - sizeOf(folder.get(name));
    if (this.free === 0 || growth > this.free) throw new Error('No space left on device');
    folder.set(name, entry);
    this.fileBytes += growth;
    this.changes.emit();
  }

  rename(from: string, to: string): void {
    const [source, oldName] = this.place(from);
    const [target, newName] = this.place(to);
    const entry = source.get(oldName);
    if (!entry) throw new Error('No such file or directory');
    source.delete(oldName);
    this.fileBytes -= sizeOf(target.get(newName));
    target.set(newName, entry);
    this.changes.emit();
  }

  remove(path: string): void {
    const [folder, name] = this.place(path);
    this.fileBytes -= sizeOf(folder.get(name));
    if (!folder.delete(name)) throw new Error('No such file or directory');
    this.changes.emit();
  }

  snapshot(): Folder {
    return copyOf(this.root);
  }

  private place(path: string): [folder: Folder, name: string] {
    const slash = path.lastIndexOf('/');
    const folder = this.find(path.slice(0, slash));
    if (!folder || isFile(folder)) throw new Error('No such file or directory');
    return [folder, path.slice(slash + 1)];
  }
}
