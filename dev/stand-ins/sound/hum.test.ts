import { deflateRawSync } from 'node:zlib';
import { seededRandom } from '../random';
import { hum } from './hum';

test('three seconds weigh what a real recording does, and barely compress', () => {
  const clip = hum(3000, seededRandom(1).next);
  expect(clip).toHaveLength(16_544);
  expect(deflateRawSync(clip).length / clip.length).toBeGreaterThan(0.97);
});
