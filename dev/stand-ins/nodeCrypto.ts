import { createCrypto } from '@cardlark/mobile/src/platform/nativeCrypto';
import type { Crypto } from '@cardlark/protocol';
import { createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync } from 'node:crypto';
import type { Random } from './random';
import { randomSource } from './randomSource';

/** The app's adapter over Node's crypto, whose API react-native-quick-crypto follows. */
export function seededCrypto(random: Random): Crypto {
  return createCrypto({
    ...randomSource((length) => random.bytes(length)),
    createCipheriv,
    createDecipheriv,
    createHash,
    createHmac,
    hkdfSync,
  });
}
