import type { Crypto } from '@cardlark/protocol';
import { concatBytes } from '@noble/hashes/utils.js';

const TAG_BYTES = 16;

interface Digest {
  update(data: Uint8Array): { digest(): Uint8Array };
}

interface Cipher {
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** What quick-crypto and `node:crypto` share. Its own classes are private, so no `Pick` fits both. */
export interface CryptoLibrary {
  randomBytes(length: number): Uint8Array;
  randomUUID(): string;
  createHash(algorithm: 'sha256'): Digest;
  createHmac(algorithm: 'sha256', key: Uint8Array): Digest;
  hkdfSync(
    algorithm: 'sha256',
    secret: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    length: number
  ): Uint8Array | ArrayBuffer;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array
  ): Cipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array
  ): Cipher & { setAuthTag(tag: Uint8Array): unknown };
}

/** Results are copied, because `slice` on the library's Buffer shares memory. */
export function createCrypto(library: CryptoLibrary): Crypto {
  return {
    randomBytes: (length) => new Uint8Array(library.randomBytes(length)),
    randomUuid: () => library.randomUUID(),
    sha256: (data) => new Uint8Array(library.createHash('sha256').update(data).digest()),
    hmacSha256: (key, data) =>
      new Uint8Array(library.createHmac('sha256', key).update(data).digest()),
    hkdfSha256: (secret, salt, info, length) =>
      new Uint8Array(library.hkdfSync('sha256', secret, salt, info, length)),
    seal(key, nonce, plain) {
      const cipher = library.createCipheriv('aes-256-gcm', key, nonce);
      return concatBytes(cipher.update(plain), cipher.final(), cipher.getAuthTag());
    },
    open(key, nonce, sealed) {
      // OpenSSL accepts a shortened tag, which is easier to forge.
      if (sealed.length < TAG_BYTES) throw new Error('A sealed message is shorter than its tag');
      const decipher = library.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      return concatBytes(decipher.update(sealed.subarray(0, -TAG_BYTES)), decipher.final());
    },
  };
}
