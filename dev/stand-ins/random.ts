import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** From 0 up to, but never, 1. */
  next(): number;
  /** Both ends are included. */
  int(min: number, max: number): number;
  bytes(length: number): Uint8Array;
}

export function seededRandom(seed: number): Random {
  // The xorshift generators begin alike for neighbouring seeds.
  const generator = mersenne(seed);
  return {
    next: () => uniformFloat64(generator),
    int: (min, max) => uniformInt(generator, min, max),
    bytes: (length) => new Uint8Array(length).map(() => generator.next()),
  };
}
