import type { Os } from '@cardlark/mobile/src/platform/system';
import type { Cancel, Clock } from '@cardlark/protocol';
import type { Foreground } from './foreground';
import { Listeners } from './listeners';

/** One run of the app. Every look-alike acts through it, so that a killed run can touch nothing. */
export class AppProcess {
  killed = false;
  readonly clock: Clock;
  private writesLeft = Infinity;
  private readonly death = new Listeners();

  constructor(
    readonly os: Os,
    readonly foreground: Foreground,
    clock: Clock
  ) {
    this.clock = {
      now: () => clock.now(),
      elapsed: () => clock.elapsed(),
      after: (ms, run) => this.setTimer(clock, ms, run),
    };
  }

  kill(): void {
    if (this.killed) return;
    this.killed = true;
    this.death.emit();
  }

  killAfterWrites(count: number): void {
    this.writesLeft = count;
  }

  onKilled(listener: () => void): Cancel {
    return this.death.add(listener);
  }

  assertAlive(): void {
    if (this.killed) throw new Error('The app was killed');
  }

  /** Comes before each durable write. */
  countWrite(): void {
    if (this.writesLeft-- <= 0) this.kill();
    this.assertAlive();
  }

  /** An asynchronous native call. It never settles once the app is killed. */
  call<Result>(run: () => Result | Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      Promise.resolve()
        .then(() => {
          this.assertAlive();
          return run();
        })
        .then(
          (result) => this.killed || resolve(result),
          (error: unknown) => this.killed || reject(error)
        );
    });
  }

  write<Result>(run: () => Result): Promise<Result> {
    return this.call(() => {
      this.countWrite();
      return run();
    });
  }

  private setTimer(clock: Clock, ms: number, run: () => void): Cancel {
    const fire = (): void => {
      if (this.killed) return;
      if (this.os === 'ios' || this.foreground.active) return run();
      // Android holds JavaScript's timers while anything covers the app.
      cancel = this.foreground.changes.add(() => {
        cancel();
        if (!cancelled) cancel = clock.after(0, fire);
      });
    };
    let cancelled = false;
    let cancel = clock.after(ms, fire);
    return () => {
      cancelled = true;
      cancel();
    };
  }
}
