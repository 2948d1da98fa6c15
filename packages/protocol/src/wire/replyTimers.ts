import type { Cancel, Clock } from '../clock';

const REPLY_MS = 10_000;
const RECHECK_MS = 100;

/** Reply timers stand still while a frame is arriving: the reply may be that frame, or behind it. */
export class ReplyTimers {
  private pausedAt: number | null = null;
  private pausedMs = 0;

  constructor(private readonly clock: Clock) {}

  setPaused(paused: boolean): void {
    if (paused) {
      this.pausedAt ??= this.clock.elapsed();
    } else if (this.pausedAt !== null) {
      this.pausedMs += this.clock.elapsed() - this.pausedAt;
      this.pausedAt = null;
    }
  }

  start(onExpired: () => void): Cancel {
    const deadline = this.runningTime() + REPLY_MS;
    const check = (): void => {
      const left = deadline - this.runningTime();
      if (left <= 0) onExpired();
      else cancel = this.clock.after(Math.max(left, RECHECK_MS), check);
    };
    let cancel = this.clock.after(REPLY_MS, check);
    return () => cancel();
  }

  private runningTime(): number {
    return (this.pausedAt ?? this.clock.elapsed()) - this.pausedMs;
  }
}
