import { createCrypto } from '@cardlark/mobile/src/platform/nativeCrypto';
import type { Crypto } from '@cardlark/protocol';
import { gcm } from '@noble/ciphers/aes.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { randomSource } from './randomSource';

/** Noble's cipher takes a whole message, so this one gives all its output at the end. */
function buffered(finish: (input: Uint8Array) => Uint8Array): {
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
} {
  const input: Uint8Array[] = [];
  return {
    update(data) {
      input.push(data);
      return new Uint8Array();
    },
    final: () => finish(concatBytes(...input)),
  };
}

/** The app's adapter over a look-alike of react-native-quick-crypto that runs in a browser. */
export function standInCrypto(randomBytes: (length: number) => Uint8Array): Crypto {
  return createCrypto({
    ...randomSource(randomBytes),
    createHash: () => sha256.create(),
    createHmac: (_, key) => hmac.create(sha256, key),
    hkdfSync: (_, secret, salt, info, length) => hkdf(sha256, secret, salt, info, length),
    createCipheriv(_, key, nonce) {
      let sealed: Uint8Array;
      return {
        ...buffered((plain) => {
          sealed = gcm(key, nonce).encrypt(plain);
          return sealed.subarray(0, plain.length);
        }),
        getAuthTag: () => sealed.subarray(-gcm.tagLength),
      };
    },
    createDecipheriv(_, key, nonce) {
      let authTag: Uint8Array;
      return {
        ...buffered((cipherText) => gcm(key, nonce).decrypt(concatBytes(cipherText, authTag))),
        setAuthTag: (tag) => (authTag = tag),
      };
    },
  });
}
