import type { Counts, Failure } from './journal';
import { settle } from './settle';
import { Stage } from './stage';
import { takeSteps } from './steps/takeSteps';

export interface RunResult {
  readonly seed: number;
  readonly counts: Counts;
  readonly failure: Failure | null;
}

/** One run. All that happens in it follows from the seed. */
export async function runSeed(seed: number): Promise<RunResult & { history: string[] }> {
  const stage = new Stage({ seed });
  const { journal } = stage;
  const crash = (error: unknown): void =>
    journal.fail('nothing crashes', (error instanceof Error && error.stack) || String(error));
  process.on('unhandledRejection', crash);
  try {
    await stage.open();
    await takeSteps(stage);
    if (!journal.failure) await settle(stage);
  } catch (error) {
    crash(error);
  }
  for (const phone of stage.phones) phone.hardware.dispose();
  // Node reports unhandled rejections only between turns of its event loop.
  await new Promise(setImmediate);
  process.off('unhandledRejection', crash);
  return { seed, counts: journal.counts, failure: journal.failure, history: journal.history };
}
