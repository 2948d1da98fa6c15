import { standInCrypto } from '@cardlark/dev/stand-ins/crypto';
import { base64, hex } from '@scure/base';
import { beaconMatches, makeBeacon } from './beacon';
import { beginPairing, reconnectSecrets } from './secrets';

// These are the vectors that docs/protocol.md publishes.
const filled = (byte, length) => new Uint8Array(length).fill(byte);
const cryptoOf = (byte) => standInCrypto((length) => filled(byte, length));
const side = (name, byte, code = '4821') => beginPairing(cryptoOf(byte), name, code, filled(1, 16));
const readable = ({ phone, child }) => [
  phone.mac,
  child.mac,
  hex.encode(phone.key),
  hex.encode(child.key),
];

test('both sides of a pairing reach the published secrets', () => {
  const [phone, child] = [side('phone', 2), side('child', 3)];
  expect(phone.share).toBe('THh9+HFMi4QZIF3OmYSfj8F+1qIbuZfv8OEcciSc71I=');
  expect(child.share).toBe('ONJ2W2nuJk9Oeg7nvpGJ7FzJRlP52q364BrKmLQtwWg=');
  expect(child.finish(phone.share)).toEqual(phone.finish(child.share));
  expect(readable(phone.finish(child.share))).toEqual([
    'bBPHOBiaHaCJ+wOAksHtqwLwEJxB3mFJ2WRiKAAo4dQ=',
    'nEOHDTa3qaH/kOeXLReoaQvGwV0g3SE7h3xi1R3NFuc=',
    'e75ccc0bdee97aa3afb784581414b8ec411fc809502a9cb14dd0fdab4c645299',
    '54c87d5d1d4f20f03c8e57eb0c8d3e63d832e6cd5ffeca4d7586bcac66408428',
  ]);
});

test('another code gives other secrets', () => {
  const [phone, child] = [side('phone', 2, '4822'), side('child', 3)];
  expect(phone.finish(child.share).child.mac).not.toBe(child.finish(phone.share).child.mac);
});

test.each([0x00, 0xff])('a share of bytes %i is refused', (byte) => {
  expect(() => side('child', 3).finish(base64.encode(filled(byte, 32)))).toThrow();
});

test('a reconnect reaches the published secrets', () => {
  const nonces = [5, 6].map((byte) => base64.encode(filled(byte, 16)));
  expect(readable(reconnectSecrets(cryptoOf(0), filled(4, 32), ...nonces))).toEqual([
    'O2VWjaKVrqfEO4eCbXJI84KQaY/viWLMKPGBBQYWvRs=',
    'J+ZEbBpSbsTpC3KKaWQBpRfCx8i95VJzrpNlrmnjcZI=',
    '455789f610512be4064efc6d8fdf612128212658319ece908ebab209036d12f6',
    '2e8c2c9e2bb62763320b4e41dc55a6a2361dc86dd21192f77d458389d7f918f8',
  ]);
});

test('a beacon is the published one, and matches only its own key', () => {
  expect(makeBeacon(cryptoOf(8), filled(7, 32))).toBe('CAgINsD7');
  expect([7, 6].map((byte) => beaconMatches(cryptoOf(0), filled(byte, 32), 'CAgINsD7'))).toEqual([
    true,
    false,
  ]);
});
