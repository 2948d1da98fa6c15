export type Cancel = () => void;

/** Time is handed in, so that a whole run can be replayed in simulated time. */
export interface Clock {
  /** The device's date in milliseconds. It can be wrong, and it can jump. */
  now(): number;
  /** Milliseconds since some fixed moment. It never jumps, so durations are measured with it. */
  elapsed(): number;
  after(ms: number, run: () => void): Cancel;
}

export function sleep(clock: Clock, ms: number): Promise<void> {
  return new Promise((resolve) => clock.after(ms, resolve));
}

export function isoNow(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}
