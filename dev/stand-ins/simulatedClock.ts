import type { Cancel, Clock } from '@cardlark/protocol';
import { nextTick } from 'node:process';
import TinyQueue from 'tinyqueue';

const START = Date.parse('2027-01-01T09:00:00Z');
const HOUR_MS = 3_600_000;

interface Timer {
  readonly due: number;
  readonly order: number;
  run: (() => void) | null;
}

/** Node runs a tick that a microtask queued only once no microtask is left. */
function afterMicrotasks(run: () => void): void {
  void Promise.resolve().then(() => nextTick(run));
}

/** Time passes only when asked to. What runs on it must wait on promises and this clock alone. */
export class SimulatedClock implements Clock {
  private time = 0;
  private timersSet = 0;
  private readonly timers = new TinyQueue<Timer>([], (a, b) => a.due - b.due || a.order - b.order);

  now(): number {
    return START + Math.floor(this.time);
  }

  elapsed(): number {
    return this.time;
  }

  after(ms: number, run: () => void): Cancel {
    const timer: Timer = { due: this.time + Math.max(0, ms), order: this.timersSet++, run };
    this.timers.push(timer);
    return () => {
      timer.run = null;
    };
  }

  async advance(ms: number): Promise<void> {
    await this.runUntil(() => false, ms);
  }

  async until(condition: () => boolean, limitMs: number): Promise<void> {
    if (await this.runUntil(condition, limitMs)) return;
    throw new Error(`Still waiting after ${limitMs} ms of simulated time`);
  }

  async finish<Result>(promise: Promise<Result>, limitMs = HOUR_MS): Promise<Result> {
    let settled = false;
    void Promise.allSettled([promise]).then(() => (settled = true));
    await this.until(() => settled, limitMs);
    return promise;
  }

  private runUntil(condition: () => boolean, limitMs: number): Promise<boolean> {
    const end = this.time + limitMs;
    return new Promise((resolve, reject) => {
      const step = (): void => {
        try {
          if (condition()) resolve(true);
          else if (this.fireNext(end)) afterMicrotasks(step);
          else resolve(false);
        } catch (error) {
          reject(error);
        }
      };
      afterMicrotasks(step);
    });
  }

  private fireNext(end: number): boolean {
    for (let timer = this.timers.peek(); timer && timer.due <= end; timer = this.timers.peek()) {
      this.timers.pop();
      if (!timer.run) continue;
      this.time = timer.due;
      timer.run();
      return true;
    }
    this.time = Math.max(this.time, end);
    return false;
  }
}

export interface SkewedClock extends Clock {
  offsetMs: number;
}

/** A device whose date is wrong. Its timers are not. */
export function skewed(clock: Clock): SkewedClock {
  const wrong: SkewedClock = {
    offsetMs: 0,
    now: () => clock.now() + wrong.offsetMs,
    elapsed: () => clock.elapsed(),
    after: (ms, run) => clock.after(ms, run),
  };
  return wrong;
}
