import type { Cancel, Clock } from '@cardlark/protocol';

const WINDOW_MS = 3000;
/** More than the pings and a swipe of one window. */
const BUSY_CHUNKS = 12;

/** Tells when a link starts and stops transferring, since high priority costs battery. */
export class TrafficMeter {
  private chunks = 0;
  private busy = false;
  private cancel: Cancel | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onBusy: (busy: boolean) => void
  ) {}

  count(): void {
    if (!this.cancel) this.openWindow();
    if (++this.chunks === BUSY_CHUNKS) this.report(true);
  }

  stop(): void {
    this.cancel?.();
  }

  private openWindow(): void {
    this.chunks = 0;
    this.cancel = this.clock.after(WINDOW_MS, () => {
      if (this.chunks >= BUSY_CHUNKS) return this.openWindow();
      this.cancel = null;
      this.report(false);
    });
  }

  private report(busy: boolean): void {
    if (busy !== this.busy) this.onBusy(busy);
    this.busy = busy;
  }
}
