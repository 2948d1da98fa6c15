import type { Clock } from '@cardlark/protocol';

export type Check =
  | 'promise 1: a saved edit stays'
  | 'promise 2: no op applies twice'
  | 'promise 3: all show the same'
  | 'promise 4: no card lacks its media'
  | 'promise 5: a bystander gets nothing'
  | 'promise 6: nothing vanishes'
  | 'the queue drains'
  | 'no edit flickers'
  | 'a lone caregiver gets what they saw'
  | 'children stay apart'
  | 'no orphan remains'
  | 'nothing crashes';

export type Counts = Record<string, number>;

export interface Failure {
  readonly check: Check;
  readonly detail: string;
  readonly history: readonly string[];
}

/** What happened in one run, and the first check that it broke. */
export class Journal {
  readonly counts: Counts = {};
  readonly history: string[] = [];
  failure: Failure | null = null;
  private moments = 0;

  constructor(private readonly clock: Clock) {}

  /** Orders events, also within one instant of simulated time. */
  moment(): number {
    return ++this.moments;
  }

  count(name: string): void {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  note(text: string): void {
    this.history.push(`${(this.clock.elapsed() / 1000).toFixed(3).padStart(9)}  ${text}`);
  }

  fail(check: Check, detail: string): void {
    this.failure ??= { check, detail, history: [...this.history] };
  }
}
