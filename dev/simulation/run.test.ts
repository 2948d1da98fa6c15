import { runSeed } from './run';

test('a seed replays exactly, whatever ran before it', async () => {
  const first = await runSeed(7);
  const other = await runSeed(8);
  expect(first.failure).toBeNull();
  expect(other.history).not.toEqual(first.history);
  expect(await runSeed(7)).toEqual(first);
});
