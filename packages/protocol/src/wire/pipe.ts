export interface PipeListener {
  onChunk(chunk: Uint8Array): void;
  onEnd(): void;
}

/** One Bluetooth connection, as chunks in each direction. */
export interface Pipe {
  /** The most that one chunk may hold, header included. */
  readonly chunkBytes: number;
  /** Resolves when the system has taken the chunk. Only one write may be in flight. */
  write(chunk: Uint8Array): Promise<void>;
  listen(listener: PipeListener): void;
  close(): void;
}

const MAX_CHUNK_BYTES = 180;
const ATT_HEADER_BYTES = 3;

export function chunkBytesFor(mtu: number): number {
  return Math.min(MAX_CHUNK_BYTES, mtu - ATT_HEADER_BYTES);
}
