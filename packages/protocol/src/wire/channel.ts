import type { Cancel, Clock } from '../clock';
import type { Crypto } from '../crypto';
import { Watchdog } from '../watchdog';
import { isSessionFrame, type Frame, type FrameOf } from './codec';
import { FrameCipher } from './frameCipher';
import { FrameReader } from './frameReader';
import { FrameWriter } from './frameWriter';
import type { Pipe } from './pipe';
import { ReplyTimers } from './replyTimers';
import { LinkClosedError, type Session } from './session';
import type { SessionFrame } from './sessionFrames';

const PING_MS = 3000;
export const SILENCE_MS = 10_000;
const MAX_UNREAD_FRAMES = 64;

/** The cause when a link ends because the other side fell silent or left a request unanswered. */
export class SilenceError extends Error {}

interface Waiter {
  readonly types: readonly Frame['t'][];
  readonly resolve: (frame: Frame) => void;
  readonly reject: (error: Error) => void;
  stopTimer?: Cancel;
}

/** A link from its first chunk. A handshake gives it keys, and from then on it is a `Session`. */
export class Channel implements Session {
  private readonly writer: FrameWriter;
  private readonly reader = new FrameReader((frame) => this.dispatch(frame));
  private readonly timers: ReplyTimers;
  private readonly ping: Watchdog;
  private readonly silence: Watchdog;
  private readonly waiters = new Set<Waiter>();
  private readonly unread: SessionFrame[] = [];
  private readonly closeListeners: ((cause: unknown) => void)[] = [];
  private listener: ((frame: SessionFrame) => void) | null = null;
  private ending: { cause: unknown } | null = null;

  constructor(
    private readonly pipe: Pipe,
    clock: Clock,
    readonly crypto: Crypto
  ) {
    this.timers = new ReplyTimers(clock);
    this.ping = new Watchdog(clock, PING_MS, () => this.sendPing());
    this.silence = new Watchdog(clock, SILENCE_MS, () => this.close(new SilenceError()));
    this.writer = new FrameWriter(pipe, {
      onChunk: () => this.ping.feed(),
      onError: (error) => this.close(error),
    });
    this.ping.feed();
    this.silence.feed();
    pipe.listen({ onChunk: (chunk) => this.read(chunk), onEnd: () => this.close() });
  }

  get chunkBytes(): number {
    return this.pipe.chunkBytes;
  }

  get closed(): boolean {
    return this.ending !== null;
  }

  /** Seals every frame that is sent from now on. */
  sealWith(key: Uint8Array): void {
    this.writer.cipher = new FrameCipher(this.crypto, key);
  }

  /** Call as soon as the other side's last clear frame has arrived. */
  openWith(key: Uint8Array): void {
    for (const chunk of this.reader.unlock(new FrameCipher(this.crypto, key))) this.read(chunk);
  }

  send(frame: Frame): Promise<void> {
    return this.writer.write(frame);
  }

  request<T extends Frame['t']>(frame: Frame, ...answers: T[]): Promise<FrameOf<T>>;
  request<T extends SessionFrame['t']>(
    frame: SessionFrame,
    ...answers: T[]
  ): Promise<Extract<SessionFrame, { t: T }>>;
  request(frame: Frame, ...answers: Frame['t'][]): Promise<Frame> {
    return this.receive(answers, this.send(frame));
  }

  /** Waits for a frame of one of these types. The reply timer starts when `timedFrom` resolves. */
  receive<T extends Frame['t']>(
    types: readonly T[],
    timedFrom?: Promise<void>
  ): Promise<FrameOf<T>> {
    return new Promise((resolve, reject) => {
      if (this.closed) return reject(new LinkClosedError());
      const waiter: Waiter = { types, resolve: (frame) => resolve(frame as FrameOf<T>), reject };
      this.waiters.add(waiter);
      void timedFrom?.then(() => {
        if (this.waiters.has(waiter))
          waiter.stopTimer = this.timers.start(() => this.close(new SilenceError()));
      });
    });
  }

  onFrame(listener: (frame: SessionFrame) => void): void {
    this.listener = listener;
    for (const frame of this.unread.splice(0)) listener(frame);
  }

  onClose(listener: (cause: unknown) => void): void {
    if (this.ending) listener(this.ending.cause);
    else this.closeListeners.push(listener);
  }

  close(cause?: unknown): void {
    if (this.ending) return;
    this.ending = { cause };
    this.writer.stop();
    this.ping.stop();
    this.silence.stop();
    this.pipe.close();
    for (const waiter of this.waiters) this.release(waiter).reject(new LinkClosedError());
    for (const listener of this.closeListeners.splice(0)) listener(cause);
  }

  private sendPing(): void {
    if (this.closed) return;
    this.ping.feed();
    void this.send({ t: 'ping' });
  }

  private read(chunk: Uint8Array): void {
    if (this.closed) return;
    this.silence.feed();
    // Android halts timers while the camera is open, but still delivers chunks.
    if (this.ping.starved) this.sendPing();
    try {
      this.reader.read(chunk);
      this.timers.setPaused(this.reader.sealed && this.reader.midFrame);
    } catch (error) {
      this.close(error);
    }
  }

  private dispatch(frame: Frame): void {
    if (frame.t === 'ping') return;
    const waiter = [...this.waiters].find(({ types }) => types.includes(frame.t));
    if (waiter) return this.release(waiter).resolve(frame);
    if (!this.reader.sealed || !isSessionFrame(frame)) throw new Error(`Unexpected ${frame.t}`);
    if (this.listener) this.listener(frame);
    else if (this.unread.push(frame) > MAX_UNREAD_FRAMES) throw new Error('Too many unread frames');
  }

  private release(waiter: Waiter): Waiter {
    this.waiters.delete(waiter);
    waiter.stopTimer?.();
    return waiter;
  }
}
