import { concatBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import type { Crypto } from '../crypto';

const HALF_BYTES = 3;

export function isBeacon(text: string): boolean {
  return /^[\w-]{8}$/.test(text);
}

function beaconFor(crypto: Crypto, key: Uint8Array, random: Uint8Array): string {
  return base64urlnopad.encode(
    concatBytes(random, crypto.hmacSha256(key, random).slice(0, HALF_BYTES))
  );
}

export function makeBeacon(crypto: Crypto, key: Uint8Array): string {
  return beaconFor(crypto, key, crypto.randomBytes(HALF_BYTES));
}

/** A hint only: anyone can repeat a beacon. The handshake proves who is there. */
export function beaconMatches(crypto: Crypto, key: Uint8Array, beacon: string): boolean {
  return (
    isBeacon(beacon) &&
    beacon === beaconFor(crypto, key, base64urlnopad.decode(beacon).slice(0, HALF_BYTES))
  );
}
