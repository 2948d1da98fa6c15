import type { Cancel, Clock } from './clock';

/** Calls back once it has not been fed for a while. Feeding sets no timer, so it can be frequent. */
export class Watchdog {
  private fedAt = -Infinity;
  private cancel: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly limitMs: number,
    private readonly onStarved: () => void
  ) {}

  get starved(): boolean {
    return this.msLeft() <= 0;
  }

  feed(): void {
    this.fedAt = this.clock.elapsed();
    if (!this.cancel) this.arm();
  }

  stop(): void {
    this.cancel?.();
    this.cancel = null;
    this.fedAt = -Infinity;
  }

  private msLeft(): number {
    return Math.ceil(this.fedAt + this.limitMs - this.clock.elapsed());
  }

  private arm(): void {
    this.cancel = this.clock.after(this.msLeft(), () => {
      this.cancel = null;
      if (this.starved) this.onStarved();
      else this.arm();
    });
  }
}
