import { runSeed } from './run';

// Thousands of expected errors are thrown, and their stacks take a tenth of a run's time.
if (!process.argv.includes('--stacks')) Error.stackTraceLimit = 0;

process.on('message', (seed: number) => {
  void runSeed(seed).then(({ counts, failure }) => process.send?.({ seed, counts, failure }));
});
