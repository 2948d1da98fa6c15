import { fork } from 'node:child_process';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { Counts } from './journal';
import { describeCounts, describeFailure } from './report';
import type { RunResult } from './run';

const HISTORIES_SHOWN = 3;
const HISTORY_LINES = 25;
const PROGRESS_EVERY = 500;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    runs: { type: 'string', default: '300' },
    workers: { type: 'string', default: '2' },
  },
});
const whole = z.coerce
  .number()
  .int()
  .max(2 ** 30);
const options = z
  .object({ seed: whole.min(0), runs: whole.min(1), workers: whole.min(1) })
  .safeParse(values);
if (!options.success) {
  console.error(z.prettifyError(options.error));
  process.exit(2);
}

const { seed: first, runs, workers } = options.data;
const totals: Counts = {};
let next = first;
let done = 0;
let failed = 0;

function record({ seed, counts, failure }: RunResult): void {
  const all = failure ? { ...counts, [`broken: ${failure.check}`]: 1 } : counts;
  for (const [name, count] of Object.entries(all)) totals[name] = (totals[name] ?? 0) + count;
  if (++done % PROGRESS_EVERY === 0) console.log(`${done} of ${runs} runs`);
  if (!failure) return;
  if (++failed > HISTORIES_SHOWN) console.log(`Seed ${seed} broke "${failure.check}"`);
  else console.log(describeFailure(seed, failure, runs === 1 ? Infinity : HISTORY_LINES));
}

function work(): Promise<void> {
  return new Promise((resolve, reject) => {
    const worker = fork(require.resolve('./worker'), runs === 1 ? ['--stacks'] : []);
    let seed: number;
    const feed = (): void => {
      if (next < first + runs) worker.send((seed = next++));
      else worker.disconnect();
    };
    worker.on('message', (result: RunResult) => {
      record(result);
      feed();
    });
    worker.on('exit', (code) =>
      code === 0 ? resolve() : reject(new Error(`Seed ${seed} ended its worker`))
    );
    feed();
  });
}

void Promise.all(Array.from({ length: Math.min(workers, runs) }, work)).then(() => {
  console.log(describeCounts(totals));
  const seconds = process.uptime().toFixed(0);
  console.log(
    `\nSeeds ${first} to ${next - 1}: ${runs - failed} clean, ${failed} failed, in ${seconds} s`
  );
  process.exitCode = failed > 0 ? 1 : 0;
});
