import type { Clock } from '@cardlark/protocol';

// React Native has this global, but does not declare it.
declare const performance: { now(): number };

export const systemClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};
