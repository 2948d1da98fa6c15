import { FUZZING } from '@cardlark/dev/simulation/fuzzing';
import fc from 'fast-check';
import { ChunkJoiner, splitIntoChunks } from './chunks';

const MAX_BYTES = 64;
const same = (one, other) => Buffer.from(one).equals(other);

/** The frames that come out before the joiner refuses, which it must do in its own words. */
function join(chunks, maxBytes) {
  const joiner = new ChunkJoiner();
  const frames = [];
  try {
    for (const chunk of chunks) frames.push(joiner.add(chunk, maxBytes));
  } catch (error) {
    if (!/^A (chunk|frame) /.test(error.message)) throw error;
  }
  return frames.filter(Boolean);
}

test('any chunks give frames within the limit, or a refusal', () => {
  const small = fc.nat(2);
  const plausible = fc
    .tuple(
      fc.nat(1),
      small,
      fc.oneof(small, fc.nat(0xffff)),
      fc.uint8Array({ maxLength: 80, size: 'max' })
    )
    .map(([id, idx, total, body]) => Uint8Array.of(id, 0, idx, total >> 8, total, ...body));
  const chunks = fc.array(fc.oneof(plausible, plausible, fc.uint8Array()), { maxLength: 4 });
  fc.assert(
    fc.property(chunks, (all) =>
      join(all, MAX_BYTES).every(
        (frame) => frame.length <= MAX_BYTES && frame.buffer.byteLength <= 2 * MAX_BYTES
      )
    ),
    FUZZING
  );
});

test('a lost, repeated or swapped chunk never gives a frame that was not sent, or out of turn', () => {
  const faults = {
    none: (chunks) => chunks,
    lose: (chunks, at) => chunks.toSpliced(at, 1),
    repeat: (chunks, at) => chunks.toSpliced(at, 0, chunks[at]),
    swap: (chunks, at) => chunks.toSpliced(at, 2, ...chunks.slice(at, at + 2).reverse()),
  };
  const frames = fc.array(fc.uint8Array({ minLength: 1, maxLength: 40, size: 'max' }), {
    minLength: 1,
    maxLength: 3,
  });
  const fault = fc.constantFrom(...Object.keys(faults));
  fc.assert(
    fc.property(
      frames,
      fc.integer({ min: 6, max: 30 }),
      fault,
      fc.nat(),
      (sent, size, name, at) => {
        const chunks = sent.flatMap((frame, count) => splitIntoChunks(frame, count, size));
        const got = join(faults[name](chunks, at % chunks.length), MAX_BYTES);
        const complete = name !== 'none' || got.length === sent.length;
        return complete && got.every((frame, index) => same(frame, sent[index]));
      }
    ),
    FUZZING
  );
});
