import { landingTile } from './landing';

test.each([
  ['a slow drag past the middle', 2, 160, 0, 3],
  ['a slow drag short of the middle', 2, 120, 0, null],
  ['a flick', 2, -60, -900, 1],
  ['a fast twitch', 2, 30, 5000, null],
  ['a hard swipe', 2, 280, 9000, 3],
  ['a fling across the whole screen', 2, 360, 3000, 4],
  ['a drag that is thrown back', 2, 200, -900, null],
  ['a pull past the first tile', 0, -300, -900, null],
  ['a pull past the last tile', 4, 300, 900, null],
])('%s', (_, from, distance, velocity, tile) => {
  const lastMove = Math.sign(velocity);
  expect(landingTile({ from, distance, velocity, lastMove, tileStep: 300, tileCount: 5 })).toBe(
    tile
  );
});

test('a velocity that points against the finger is ignored', () => {
  const release = { from: 0, distance: 209, velocity: -1200, lastMove: 11 };
  expect(landingTile({ ...release, tileStep: 300, tileCount: 5 })).toBe(1);
});
