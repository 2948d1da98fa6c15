import {
  chunkBytesFor,
  type Cancel,
  type Clock,
  type Pipe,
  type PipeListener,
} from '@cardlark/protocol';
import type { RadioProfile } from './profiles';

export type End = 'phone' | 'child';

const DEFAULT_MTU = 23;
const USUAL_MTU = 185;
/** The system takes this many intervals' worth of packets before a write has to wait. */
const BUFFERED_INTERVALS = 2;

interface Queued {
  readonly packet: Uint8Array;
  readonly onTaken: () => void;
}

export interface AirLinkOptions {
  readonly names: Record<End, string>;
  readonly profile: RadioProfile;
  /** How long the system takes to notice that the other side is out of range. */
  readonly supervisionMs: number;
  onWrite(link: AirLink, from: End, packet: Uint8Array): void;
  /** What arrives when this packet is sent. */
  carry(link: AirLink, from: End, packet: Uint8Array): Uint8Array[];
  onEnd(link: AirLink): void;
}

/** One Bluetooth connection: a few packets cross each way at every connection interval. */
export class AirLink {
  mtu = DEFAULT_MTU;
  ended = false;
  readonly names: Record<End, string>;

  private readonly queues: Record<End, Queued[]> = { phone: [], child: [] };
  private readonly listeners: Partial<Record<End, PipeListener>> = {};
  private nextEventAt: number;
  private scheduled = false;
  private cancelSupervision: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly options: AirLinkOptions
  ) {
    this.names = options.names;
    this.nextEventAt = clock.elapsed();
  }

  negotiateMtu(): void {
    this.mtu =
      this.options.profile.packetBytes < chunkBytesFor(USUAL_MTU)
        ? this.options.profile.packetBytes + 3
        : USUAL_MTU;
  }

  pipe(end: End): Pipe {
    const chunkBytes = (): number => chunkBytesFor(this.mtu);
    return {
      get chunkBytes() {
        return chunkBytes();
      },
      write: (packet) => this.write(end, packet),
      listen: (listener) => (this.listeners[end] = listener),
      close: () => this.end(),
    };
  }

  setInRange(inRange: boolean): void {
    if (!inRange) {
      this.cancelSupervision ??= this.clock.after(this.options.supervisionMs, () => this.end());
      return;
    }
    this.cancelSupervision?.();
    this.cancelSupervision = null;
    this.wake();
  }

  /** What is still queued is lost. */
  end(): void {
    if (this.ended) return;
    this.ended = true;
    this.options.onEnd(this);
    this.listeners.phone?.onEnd();
    this.listeners.child?.onEnd();
  }

  private write(from: End, whole: Uint8Array): Promise<void> {
    if (this.ended) return Promise.reject(new Error('The device is not connected'));
    // A packet over the MTU is cut without a word.
    const packet = whole.slice(0, this.mtu - 3);
    this.options.onWrite(this, from, packet);
    return new Promise((onTaken) => {
      if (this.queues[from].push({ packet, onTaken }) <= this.bufferSize) onTaken();
      this.wake();
    });
  }

  private get bufferSize(): number {
    return this.options.profile.packets * BUFFERED_INTERVALS;
  }

  /** An idle link skips its empty intervals. */
  private wake(): void {
    if (this.scheduled) return;
    const { intervalMs } = this.options.profile;
    const late = this.clock.elapsed() - this.nextEventAt;
    if (intervalMs > 0 && late >= 0)
      this.nextEventAt += (Math.floor(late / intervalMs) + 1) * intervalMs;
    this.schedule();
  }

  private schedule(): void {
    this.scheduled = true;
    this.clock.after(Math.max(0, this.nextEventAt - this.clock.elapsed()), () => this.exchange());
  }

  private exchange(): void {
    const { intervalMs, packets } = this.options.profile;
    this.scheduled = false;
    if (this.ended || this.cancelSupervision) return;

    // Both sides are emptied first, so that no reply travels in the interval of its question.
    const sent = {
      phone: this.queues.phone.splice(0, packets),
      child: this.queues.child.splice(0, packets),
    };
    this.nextEventAt += intervalMs;
    if (this.queues.phone.length + this.queues.child.length > 0) this.schedule();
    for (const [from, to] of [
      ['phone', 'child'],
      ['child', 'phone'],
    ] as const) {
      for (const { onTaken } of this.queues[from].slice(0, this.bufferSize)) onTaken();
      for (const { packet } of sent[from]) {
        for (const arriving of this.options.carry(this, from, packet))
          if (!this.ended) this.listeners[to]?.onChunk(arriving);
      }
    }
  }
}
