import type { CryptoLibrary } from '@cardlark/mobile/src/platform/nativeCrypto';
import { v4 } from 'uuid';

/** The random half of a crypto library, drawn from one source so that a seed can replay it. */
export function randomSource(
  randomBytes: (length: number) => Uint8Array
): Pick<CryptoLibrary, 'randomBytes' | 'randomUUID'> {
  return { randomBytes, randomUUID: () => v4({ random: randomBytes(16) }) };
}
