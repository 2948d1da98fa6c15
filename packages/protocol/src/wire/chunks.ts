const HEADER_BYTES = 5;
const FRAME_IDS = 256;

export function splitIntoChunks(
  frame: Uint8Array,
  count: number,
  chunkBytes: number
): Uint8Array[] {
  const bodyBytes = chunkBytes - HEADER_BYTES;
  const total = Math.ceil(frame.length / bodyBytes);
  return Array.from({ length: total }, (_, idx) => {
    const body = frame.subarray(idx * bodyBytes, (idx + 1) * bodyBytes);
    const chunk = new Uint8Array(HEADER_BYTES + body.length);
    const header = new DataView(chunk.buffer);
    header.setUint8(0, count % FRAME_IDS);
    header.setUint16(1, idx);
    header.setUint16(3, total);
    chunk.set(body, HEADER_BYTES);
    return chunk;
  });
}

/** Puts frames together. Throws on a gap, a repeat or a frame that is too large. */
export class ChunkJoiner {
  private id = 0;
  private idx = 0;
  private total = 0;
  private bodyBytes = 0;
  private frame = new Uint8Array(0);

  get midFrame(): boolean {
    return this.idx > 0;
  }

  /** Returns the frame that this chunk completes, if it does. */
  add(chunk: Uint8Array, maxBytes: number): Uint8Array | null {
    if (chunk.length <= HEADER_BYTES) throw new Error('A chunk has no body');
    const header = new DataView(chunk.buffer, chunk.byteOffset);
    const total = header.getUint16(3);
    const body = chunk.subarray(HEADER_BYTES);
    if (header.getUint8(0) !== this.id || header.getUint16(1) !== this.idx || total === 0) {
      throw new Error('A chunk is out of order');
    }

    if (this.idx === 0) {
      if ((total - 1) * body.length >= maxBytes) throw new Error('A frame is too large');
      this.total = total;
      this.bodyBytes = body.length;
      this.frame = new Uint8Array(total * body.length);
    }
    const last = this.idx === this.total - 1;
    const fits = last ? body.length <= this.bodyBytes : body.length === this.bodyBytes;
    if (total !== this.total || !fits) throw new Error('A chunk does not fit its frame');

    const start = this.idx++ * this.bodyBytes;
    this.frame.set(body, start);
    if (!last) return null;

    if (start + body.length > maxBytes) throw new Error('A frame is too large');
    this.id = (this.id + 1) % FRAME_IDS;
    this.idx = 0;
    return this.frame.subarray(0, start + body.length);
  }
}
