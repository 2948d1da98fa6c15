import type { Crypto } from '@cardlark/protocol';
import { hex } from '@scure/base';

// Views into one buffer, so that native code which ignores a view's bounds is caught too.
const counting = Uint8Array.from({ length: 64 }, (_, index) => index);
const key = counting.subarray(1, 33);
const nonce = counting.subarray(33, 45);
const data = counting.subarray(45, 61);

const SHA256 = 'fd26d5feaebde82a1be3014d0bc2298239693fa982589875a2301c10bc3d476e';
const HMAC = '8eb44a8c9c793efa31dd353de0f62f347a2149739759bd1f7bc1345ac812ade6';
const HKDF = '418bfe39521fbab03cfbb3b89362e270ff20889072b12f57f0a6d1c22b4d9277';
const SEALED = 'bcb3116c65ea1d72d8f6ad9ef69ea934ef9a927258bf72aca25153739fbf042e';

/** No test runs the phones' native crypto, so it is checked at start-up, before it names a file. */
export function checkKnownAnswers(crypto: Crypto): void {
  const answers: [name: string, given: Uint8Array, known: string][] = [
    ['SHA-256', crypto.sha256(data), SHA256],
    ['HMAC', crypto.hmacSha256(key, data), HMAC],
    ['HKDF', crypto.hkdfSha256(key, nonce, data, 32), HKDF],
    ['Sealing', crypto.seal(key, nonce, data), SEALED],
    ['Opening', crypto.open(key, nonce, hex.decode(SEALED)), hex.encode(data)],
  ];
  for (const [name, given, known] of answers) {
    if (hex.encode(given) !== known) throw new Error(`${name} gives a wrong answer on this device`);
  }
}
