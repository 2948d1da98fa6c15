import { standInCrypto } from '@cardlark/dev/stand-ins/crypto';
import { seededCrypto } from '@cardlark/dev/stand-ins/nodeCrypto';
import { seededRandom } from '@cardlark/dev/stand-ins/random';
import { checkKnownAnswers } from './knownAnswers';

describe.each([
  ['OpenSSL', (seed) => seededCrypto(seededRandom(seed))],
  ['Noble', (seed) => standInCrypto(seededRandom(seed).bytes)],
])('crypto over %s', (_, create) => {
  const crypto = create(1);
  const [key, nonce] = [crypto.randomBytes(32), crypto.randomBytes(12)];

  test('gives the known answers, as plain byte arrays', () => {
    expect(() => checkKnownAnswers(crypto)).not.toThrow();
    expect(crypto.sha256(key).constructor).toBe(Uint8Array);
    expect(crypto.hkdfSha256(key, nonce, nonce, 8).constructor).toBe(Uint8Array);
  });

  test.each(['sha256', 'hmacSha256', 'hkdfSha256', 'seal', 'open'])(
    'with a faulty %s is caught at start-up',
    (call) => {
      const faulty = { ...crypto, [call]: (...input) => crypto[call](...input).reverse() };
      expect(() => checkKnownAnswers(faulty)).toThrow('wrong answer');
    }
  );

  test.each([0, 1, 3072])('opens %i sealed bytes, unless they were changed or cut', (length) => {
    const plain = crypto.randomBytes(length);
    const sealed = crypto.seal(key, nonce, plain);
    expect(crypto.open(key, nonce, sealed)).toEqual(plain);
    expect(() => crypto.open(key, nonce, sealed.subarray(0, -4))).toThrow();
    sealed[0] ^= 1;
    expect(() => crypto.open(key, nonce, sealed)).toThrow();
  });

  test('replays its ids from a seed', () => {
    expect(create(7).randomUuid()).toBe(create(7).randomUuid());
    expect(create(7).randomUuid()).not.toBe(create(8).randomUuid());
  });
});
