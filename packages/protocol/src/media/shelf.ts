import type { MediaItem } from '../wire/sessionFrames';

export class StorageFullError extends Error {}

/** `gone`: the sender has no good copy. `full`: the receiver has no room. */
export type TransferOutcome = 'done' | 'gone' | 'full';

/** Where one side keeps pictures and sounds, by hash. Writes reject with `StorageFullError`. */
export interface MediaShelf {
  /** Only whole files whose hash was checked are found. */
  find(hash: string): MediaItem | undefined;
  /** Resolves with null when the file is no longer there. */
  read(item: MediaItem, offset: number, length: number): Promise<Uint8Array | null>;
  hasRoom(bytes: number): Promise<boolean>;
  /** 0 when there is no part file. */
  partSize(hash: string): Promise<number>;
  /** Appends only if the part file ends at `offset`, and resolves with its size either way. */
  writePart(hash: string, offset: number, bytes: Uint8Array): Promise<number>;
  /** Makes the part file whole if its hash is right. Otherwise drops it and resolves false. */
  finishPart(item: MediaItem): Promise<boolean>;
}
