import { sleep } from '@cardlark/protocol';
import { SimulatedClock, skewed } from './simulatedClock';

test('timers fire in order, ties as they were set, with all microtasks run between them', async () => {
  const clock = new SimulatedClock();
  const order = [];
  clock.after(20, () => order.push('last'));
  clock.after(10, async () => {
    for (let hop = 0; hop < 500; hop++) await Promise.resolve();
    order.push('first');
  });
  clock.after(10, () => order.push('tie'));
  clock.after(5, () => order.push('cancelled'))();
  clock.after(26, () => order.push('too late'));
  await clock.advance(25);
  expect(order).toEqual(['first', 'tie', 'last']);
  expect(clock.elapsed()).toBe(25);
});

test('waiting ends as soon as it can, and throws past its limit', async () => {
  const clock = new SimulatedClock();
  expect(await clock.finish(sleep(clock, 70).then(() => 'done'))).toBe('done');
  expect(clock.elapsed()).toBe(70);
  await expect(clock.finish(Promise.reject(new Error('own fault')))).rejects.toThrow('own fault');
  await expect(clock.until(() => false, 30)).rejects.toThrow('Still waiting');
  expect(clock.elapsed()).toBe(100);
});

test('a skewed clock has the wrong date and the right durations', () => {
  const clock = new SimulatedClock();
  const wrong = skewed(clock);
  wrong.offsetMs = 5000;
  expect([wrong.now() - clock.now(), wrong.elapsed()]).toEqual([5000, 0]);
});
