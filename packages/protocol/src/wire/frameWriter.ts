import { splitIntoChunks } from './chunks';
import { encodeFrame, type Frame } from './codec';
import type { FrameCipher } from './frameCipher';
import type { Pipe } from './pipe';

interface Outgoing {
  readonly bytes: Uint8Array;
  readonly cipher: FrameCipher | null;
  readonly onWritten: () => void;
}

/** Writes one frame at a time, control frames ahead of pieces of media. */
export class FrameWriter {
  /** Applies to the frames that are queued after it is set. */
  cipher: FrameCipher | null = null;

  private readonly control: Outgoing[] = [];
  private readonly pieces: Outgoing[] = [];
  private current: Outgoing | undefined;
  private count = 0;
  private stopped = false;

  constructor(
    private readonly pipe: Pipe,
    private readonly events: { onChunk(): void; onError(error: unknown): void }
  ) {}

  write(frame: Frame): Promise<void> {
    return new Promise((onWritten) => {
      if (this.stopped) return onWritten();
      const queue = frame.t === 'blob' ? this.pieces : this.control;
      queue.push({ bytes: encodeFrame(frame), cipher: this.cipher, onWritten });
      if (!this.current) this.drain().catch(this.events.onError);
    });
  }

  stop(): void {
    this.stopped = true;
    // On iOS a write can wait for ever, so the frame in flight is let go as well.
    for (const frame of [this.current, ...this.control.splice(0), ...this.pieces.splice(0)])
      frame?.onWritten();
  }

  private async drain(): Promise<void> {
    while ((this.current = this.control.shift() ?? this.pieces.shift())) {
      const { bytes, cipher, onWritten } = this.current;
      // Sealed only now, because nonces follow the order on the wire.
      const sealed = cipher?.seal(bytes) ?? bytes;
      for (const chunk of splitIntoChunks(sealed, this.count++, this.pipe.chunkBytes)) {
        if (this.stopped) return;
        await this.pipe.write(chunk);
        this.events.onChunk();
      }
      onWritten();
    }
  }
}
