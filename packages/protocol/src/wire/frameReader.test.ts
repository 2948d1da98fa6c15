import { directLink } from '@cardlark/dev/radio/directLink';
import { World } from '@cardlark/dev/world/world';
import { deflateRawSync } from 'node:zlib';
import { Channel } from './channel';
import { splitIntoChunks } from './chunks';
import { FrameCipher } from './frameCipher';

const KIB = 1024;

function listener(sealed) {
  const { clock, crypto } = new World();
  const link = directLink(clock);
  const channel = new Channel(link.pipe('phone'), clock, crypto);
  const key = crypto.randomBytes(32);
  if (sealed) channel.openWith(key);
  let outcome = 'open';
  channel.onClose((cause) => (outcome = cause.message));
  return {
    chunksOf: (bytes) =>
      splitIntoChunks(sealed ? new FrameCipher(crypto, key).seal(bytes) : bytes, 0, 180),
    async hear(chunks) {
      for (const chunk of chunks) link.pipe('child').write(chunk);
      await clock.advance(100);
      return outcome;
    },
  };
}

const pingOf = (bytes) => deflateRawSync('{"t":"ping"}'.padEnd(bytes));

describe.each([
  { name: 'before there are keys', sealed: false, wire: KIB, inflated: KIB, bomb: 900 * KIB },
  { name: 'once sealed', sealed: true, wire: 256 * KIB, inflated: KIB * KIB, bomb: 64 * KIB * KIB },
])('$name', ({ sealed, wire, inflated, bomb }) => {
  test('an oversized frame is refused at its first chunk', async () => {
    const outcomes = [];
    for (const size of [wire - 16, wire + 175]) {
      const { chunksOf, hear } = listener(sealed);
      outcomes.push(await hear(chunksOf(new Uint8Array(size)).slice(0, 1)));
    }
    expect(outcomes).toEqual(['open', 'A frame is too large']);
  });

  test('a frame may inflate to the limit, and not a byte further', async () => {
    const outcomes = [];
    for (const size of [inflated, inflated + 1]) {
      const { chunksOf, hear } = listener(sealed);
      outcomes.push(await hear(chunksOf(pingOf(size))));
    }
    expect(outcomes).toEqual(['open', 'A frame inflates too far']);
  });

  test('a frame that inflates a thousandfold is refused without being held', async () => {
    const { chunksOf, hear } = listener(sealed);
    const chunks = chunksOf(pingOf(bomb));
    const before = process.memoryUsage().arrayBuffers;
    expect(await hear(chunks)).toBe('A frame inflates too far');
    expect(process.memoryUsage().arrayBuffers - before).toBeLessThan(bomb / 4);
  });
});
