import {
  liveCards,
  mediaOf,
  StorageFullError,
  type Clock,
  type Crypto,
  type Library,
  type MediaItem,
  type MediaShelf,
} from '@cardlark/protocol';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import type { DeviceState } from './deviceState';

const KEEP_LOOSE_MS = 10 * 60_000;

/** The pictures and sounds on a child's device. */
export class DeviceShelf implements MediaShelf {
  capacity = Infinity;
  /** While the app is killed. A last piece that was just written then stays in its part file. */
  halted = false;
  private readonly looseSince = new Map<string, number>();
  private readonly namedBy = new WeakMap<Library['cards'], Set<string>>();

  constructor(
    private readonly state: DeviceState,
    private readonly clock: Clock,
    private readonly crypto: Crypto,
    private readonly onWrite: () => void
  ) {}

  get used(): number {
    const all = [
      ...[...this.state.files.values()].map(({ bytes }) => bytes),
      ...this.state.parts.values(),
    ];
    return all.reduce((sum, { length }) => sum + length, 0);
  }

  isNamed(hash: string): boolean {
    const { library } = this.state;
    const named = this.namedBy.get(library.cards) ?? new Set(liveCards(library).flatMap(mediaOf));
    this.namedBy.set(library.cards, named);
    return named.has(hash);
  }

  /** Drops what no card has named for ten minutes. */
  sweep(): void {
    for (const hash of [...this.state.files.keys(), ...this.state.parts.keys()]) {
      const since = this.looseSince.get(hash) ?? this.clock.elapsed();
      this.looseSince.delete(hash);
      if (this.isNamed(hash)) continue;
      if (this.clock.elapsed() - since < KEEP_LOOSE_MS) this.looseSince.set(hash, since);
      else this.drop(hash);
    }
  }

  find(hash: string): MediaItem | undefined {
    const file = this.state.files.get(hash);
    return file && { hash, kind: file.kind, size: file.bytes.length };
  }

  async read({ hash }: MediaItem, offset: number, length: number): Promise<Uint8Array | null> {
    return this.state.files.get(hash)?.bytes.subarray(offset, offset + length) ?? null;
  }

  /** Short of room, it lets the files of deleted cards go at once. */
  async hasRoom(bytes: number): Promise<boolean> {
    if (this.fits(bytes)) return true;
    for (const hash of [...this.state.library.cards.values()].flatMap(mediaOf)) {
      if (!this.isNamed(hash)) this.drop(hash);
    }
    return this.fits(bytes);
  }

  async partSize(hash: string): Promise<number> {
    return this.state.parts.get(hash)?.length ?? 0;
  }

  async writePart(hash: string, offset: number, bytes: Uint8Array): Promise<number> {
    const part = this.state.parts.get(hash) ?? new Uint8Array();
    if (part.length !== offset) return part.length;
    if (!this.fits(bytes.length)) throw new StorageFullError();
    this.state.parts.set(hash, concatBytes(part, bytes));
    this.looseSince.delete(hash);
    this.onWrite();
    return offset + bytes.length;
  }

  async finishPart({ hash, kind }: MediaItem): Promise<boolean> {
    if (this.halted) throw new Error('The app was killed');
    const bytes = this.state.parts.get(hash);
    this.state.parts.delete(hash);
    if (bytes && bytesToHex(this.crypto.sha256(bytes)) === hash)
      this.state.files.set(hash, { kind, bytes });
    this.onWrite();
    return this.state.files.has(hash);
  }

  private fits(bytes: number): boolean {
    return this.capacity === Infinity || this.used + bytes <= this.capacity;
  }

  private drop(hash: string): void {
    this.state.files.delete(hash);
    this.state.parts.delete(hash);
  }
}
