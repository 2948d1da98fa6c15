import type { Cancel, Clock } from '@cardlark/protocol';
import type { Advertisement, RadioState } from '../platform/radio';
import type { ChildLink } from './childLink';

/** Android refuses the sixth start in 30 s. */
const START_LIMIT = { count: 5, ms: 31_000 };
/** Android quietly weakens a scan that has run for long. */
const RENEW_MS = 4 * 60_000;
const RETRY_MS = 8000;
/** A scan that has not failed by now has no obstacle. */
const SETTLE_MS = 500;

interface ScannerEvents {
  onAdvertisement(advertisement: Advertisement): void;
  onObstacle(obstacle: RadioState | null): void;
}

/** The app's one scan, shared by pairing and reconnecting. */
export class Scanner {
  private running = false;
  private starts: number[] = [];
  private readonly cancels: Cancel[] = [];

  constructor(
    private readonly link: ChildLink,
    private readonly clock: Clock,
    private readonly events: ScannerEvents
  ) {}

  setRunning(running: boolean): void {
    if (running === this.running) return;
    this.running = running;
    this.restartIn(0);
  }

  private restartIn(ms: number): void {
    for (const cancel of this.cancels.splice(0)) cancel();
    if (!this.running) return;
    const oldest = this.starts[START_LIMIT.count - 1] ?? -Infinity;
    const wait = Math.max(ms, oldest + START_LIMIT.ms - this.clock.elapsed());
    this.cancels.push(this.clock.after(wait, () => this.start()));
  }

  private start(): void {
    const { onAdvertisement, onObstacle } = this.events;
    this.starts = [this.clock.elapsed(), ...this.starts].slice(0, START_LIMIT.count);
    this.cancels.push(
      this.clock.after(SETTLE_MS, () => onObstacle(null)),
      this.clock.after(RENEW_MS, () => this.restartIn(0)),
      this.link.scan({
        onAdvertisement,
        onFailure: (obstacle) => {
          this.restartIn(RETRY_MS);
          if (obstacle) onObstacle(obstacle);
        },
      })
    );
  }
}
