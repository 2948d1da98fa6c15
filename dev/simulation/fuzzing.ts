/** For fast-check: seeded and quick, unless `FUZZ_RUNS` or `FUZZ_SEED` asks for more. */
export const FUZZING = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 1000),
};
