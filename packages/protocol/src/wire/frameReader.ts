import { ChunkJoiner } from './chunks';
import { decodeFrame, type Frame } from './codec';
import type { FrameCipher } from './frameCipher';

const CLEAR_LIMITS = { wire: 1024, inflated: 1024 };
const SEALED_LIMITS = { wire: 256 * 1024, inflated: 1024 * 1024 };

/** Everything that follows one of these, in the same direction, is sealed. */
const LAST_CLEAR_FRAMES: readonly Frame['t'][] = ['pair.reply', 'pair.confirm', 'auth', 'welcome'];

/** Turns chunks into frames. Throws on anything that must end the link. */
export class FrameReader {
  private readonly joiner = new ChunkJoiner();
  private cipher: FrameCipher | null = null;
  /** Chunks that came in the moment between the last clear frame and its key. */
  private held: Uint8Array[] | null = null;

  constructor(private readonly onFrame: (frame: Frame) => void) {}

  get sealed(): boolean {
    return this.cipher !== null;
  }

  get midFrame(): boolean {
    return this.joiner.midFrame;
  }

  read(chunk: Uint8Array): void {
    if (this.held) return void this.held.push(chunk);
    const limits = this.cipher ? SEALED_LIMITS : CLEAR_LIMITS;
    const bytes = this.joiner.add(chunk, limits.wire);
    const frame = bytes && decodeFrame(this.cipher?.open(bytes) ?? bytes, limits.inflated);
    if (!frame) return;
    if (!this.cipher && LAST_CLEAR_FRAMES.includes(frame.t)) this.held = [];
    this.onFrame(frame);
  }

  /** Returns the chunks that waited for this key, to be read again. */
  unlock(cipher: FrameCipher): Uint8Array[] {
    const held = this.held ?? [];
    this.cipher = cipher;
    this.held = null;
    return held;
  }
}
