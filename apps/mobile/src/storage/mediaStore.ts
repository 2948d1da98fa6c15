import { LIMITS, type MediaItem, type MediaKind, type MediaShelf } from '@cardlark/protocol';
import { hex } from '@scure/base';
import pLimit from 'p-limit';
import type { Files } from '../platform/files';
import type { CorePlatform } from '../platform/platform';
import { MediaFolder, mediaItemOf } from './mediaFolder';

export class MediaSizeError extends Error {}

/** One child's pictures and sounds, as files named by their hash. */
export class MediaStore implements MediaShelf {
  private readonly folder: MediaFolder;
  private readonly files: Files;
  private readonly items = new Map<string, MediaItem>();
  /** Files that another child's store is copying. */
  private readonly lent = new Set<readonly string[]>();
  /** Writes take turns, so that a sweep never meets a file that is about to be named. */
  private readonly inTurn = pLimit(1);

  constructor(
    childId: string,
    private readonly platform: Pick<CorePlatform, 'files' | 'crypto'>,
    private readonly onChange: () => void
  ) {
    this.folder = new MediaFolder(childId);
    this.files = platform.files;
  }

  /** Learns what is stored, and empties the scratch folder but for one file. */
  async open(keep: string | null): Promise<void> {
    const { media, parts, scratch } = this.folder;
    for (const folder of [media, parts, scratch]) await this.files.makeFolder(folder);
    // A power cut can leave a file empty. It then counts as missing, and is fetched again.
    for (const item of (await this.files.list(media)).map(mediaItemOf)) {
      if (item.size > 0) this.items.set(item.hash, item);
      else await this.files.remove(this.folder.file(item));
    }
    await this.removeFrom(scratch, (name) => `${scratch}/${name}` !== keep);
  }

  find(hash: string): MediaItem | undefined {
    return this.items.get(hash);
  }

  path(hash: string): string | null {
    const item = this.find(hash);
    return item ? this.folder.file(item) : null;
  }

  scratchPath(kind: MediaKind): string {
    return this.folder.scratchFile(this.platform.crypto.randomUuid(), kind);
  }

  /** Stores a scratch file, then lets `name` store what names it. If that throws, the file stays put. */
  adopt(scratchPath: string, kind: MediaKind, name: (hash: string) => void): Promise<void> {
    return this.inTurn(async () => {
      const size = await this.files.size(scratchPath);
      if (!size) throw new Error('The file is missing or empty');
      if (size > LIMITS.mediaBytes[kind]) throw new MediaSizeError();
      const item = { hash: await this.hashOf(scratchPath, size), kind, size };
      await this.copyIn(scratchPath, item);
      name(item.hash);
      await this.files.remove(scratchPath);
    });
  }

  /** Copies those of these files that another child's store has, then calls `name`. */
  copyFrom<Result>(
    source: MediaStore,
    hashes: readonly string[],
    name: () => Result
  ): Promise<Result> {
    source.lent.add(hashes);
    return this.inTurn(async () => {
      for (const hash of hashes) {
        const item = source.find(hash);
        if (item && !this.find(hash)) await this.copyIn(source.folder.file(item), item);
      }
      return name();
    }).finally(() => {
      source.lent.delete(hashes);
      source.onChange();
    });
  }

  async read(item: MediaItem, offset: number, length: number): Promise<Uint8Array | null> {
    const path = this.folder.file(item);
    try {
      return await this.files.read(path, offset, length);
    } catch (error) {
      if ((await this.files.size(path)) !== null) throw error;
      return null;
    }
  }

  hasRoom(bytes: number): Promise<boolean> {
    return this.files.hasRoom(bytes);
  }

  async partSize(hash: string): Promise<number> {
    return (await this.files.size(this.folder.part(hash))) ?? 0;
  }

  writePart(hash: string, offset: number, bytes: Uint8Array): Promise<number> {
    return this.inTurn(async () => {
      const held = await this.partSize(hash);
      if (held !== offset) return held;
      await this.files.append(this.folder.part(hash), bytes);
      return held + bytes.length;
    });
  }

  finishPart({ hash, kind }: MediaItem): Promise<boolean> {
    return this.inTurn(async () => {
      const part = this.folder.part(hash);
      const size = await this.partSize(hash);
      const whole = size > 0 && (await this.hashOf(part, size)) === hash;
      await (whole ? this.moveIn(part, { hash, kind, size }) : this.files.remove(part));
      return whole;
    });
  }

  /** Deletes every file and part file whose hash is not named, and the parts of whole files. */
  sweep(named: () => ReadonlySet<string>): Promise<void> {
    return this.inTurn(async () => {
      const keep = new Set([...named(), ...[...this.lent].flat()]);
      const loose = [...this.items.values()].filter(({ hash }) => !keep.has(hash));
      for (const { hash } of loose) this.items.delete(hash);
      if (loose.length > 0) this.onChange();
      for (const item of loose) await this.files.remove(this.folder.file(item));
      await this.removeFrom(this.folder.parts, (hash) => !keep.has(hash) || this.items.has(hash));
    });
  }

  erase(): Promise<void> {
    this.items.clear();
    return this.inTurn(() => this.files.remove(this.folder.root));
  }

  private async hashOf(path: string, size: number): Promise<string> {
    return hex.encode(this.platform.crypto.sha256(await this.files.read(path, 0, size)));
  }

  /** By way of a scratch file, since a copy can be cut short and a move cannot. */
  private async copyIn(from: string, item: MediaItem): Promise<void> {
    const copy = this.scratchPath(item.kind);
    await this.files.copy(from, copy);
    await this.moveIn(copy, item);
  }

  private async moveIn(from: string, item: MediaItem): Promise<void> {
    // Replacing takes two steps on iOS, and a kill between them would lose the file.
    if (this.find(item.hash)) return this.files.remove(from);
    await this.files.move(from, this.folder.file(item));
    this.items.set(item.hash, item);
    this.onChange();
  }

  private async removeFrom(folder: string, isLoose: (name: string) => boolean): Promise<void> {
    for (const { name } of await this.files.list(folder)) {
      if (isLoose(name)) await this.files.remove(`${folder}/${name}`);
    }
  }
}
