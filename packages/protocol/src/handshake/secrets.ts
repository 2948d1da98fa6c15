import { equalBytes } from '@noble/curves/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { strToU8 } from 'fflate';
import type { Crypto } from '../crypto';
import { cpaceKey, cpaceMacKey, cpaceMessageBytes, cpaceShare, type CpaceMessage } from './cpace';

export const KEY_BYTES = 32;
export const NONCE_BYTES = 16;

type Side = 'phone' | 'child';

/** For each side, the proof that it sends and the key with which it seals. */
export type Secrets = Record<Side, { readonly mac: string; readonly key: Uint8Array }>;

export interface PairingSide {
  readonly share: string;
  /** Throws when the other side's share is not valid. */
  finish(theirShare: string): Secrets;
}

function label(purpose: string): Uint8Array {
  return strToU8(`cardlark/1 ${purpose}`);
}

function forBothSides(derive: (side: Side) => Secrets[Side]): Secrets {
  return { phone: derive('phone'), child: derive('child') };
}

export function sameMac(one: string, other: string): boolean {
  return equalBytes(base64.decode(one), base64.decode(other));
}

export function beginPairing(
  crypto: Crypto,
  ownSide: Side,
  code: string,
  sid: Uint8Array
): PairingSide {
  const inputs = {
    password: strToU8(code),
    channelId: label('pair'),
    sid,
    secret: crypto.randomBytes(KEY_BYTES),
  };
  const ownShare = cpaceShare(inputs);
  return {
    share: base64.encode(ownShare),
    finish(encoded) {
      const theirShare = base64.decode(encoded);
      const message = (side: Side): CpaceMessage => ({
        share: side === ownSide ? ownShare : theirShare,
        ad: strToU8(side),
      });
      const isk = cpaceKey(inputs, theirShare, [message('phone'), message('child')]);
      const macKey = cpaceMacKey(sid, isk);
      return forBothSides((side) => ({
        mac: base64.encode(crypto.hmacSha256(macKey, cpaceMessageBytes(message(side)))),
        key: crypto.hkdfSha256(isk, sid, label(`pair key ${side}`), KEY_BYTES),
      }));
    },
  };
}

export function reconnectSecrets(
  crypto: Crypto,
  sessionKey: Uint8Array,
  phoneNonce: string,
  childNonce: string
): Secrets {
  const nonces = concatBytes(base64.decode(phoneNonce), base64.decode(childNonce));
  return forBothSides((side) => ({
    mac: base64.encode(crypto.hmacSha256(sessionKey, concatBytes(label(`auth ${side}`), nonces))),
    key: crypto.hkdfSha256(sessionKey, nonces, label(`link key ${side}`), KEY_BYTES),
  }));
}
