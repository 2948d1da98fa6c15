import { ristretto255, ristretto255_hasher } from '@noble/curves/ed25519.js';
import { bytesToNumberLE } from '@noble/curves/utils.js';
import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

// CPace over ristretto255 with SHA-512, as in draft-irtf-cfrg-cpace, whose names these follow.
const DSI = 'CPaceRistretto255';
const SCALAR_MASK = (1n << 252n) - 1n;

export interface CpaceInputs {
  readonly password: Uint8Array;
  readonly channelId: Uint8Array;
  readonly sid: Uint8Array;
  /** 32 random bytes. */
  readonly secret: Uint8Array;
}

export interface CpaceMessage {
  readonly share: Uint8Array;
  readonly ad: Uint8Array;
}

/** Every part here is under 128 bytes, where the draft's LEB128 length is a single byte. */
function lvCat(...parts: Uint8Array[]): Uint8Array {
  return concatBytes(...parts.flatMap((part) => [Uint8Array.of(part.length), part]));
}

function scalar({ secret }: CpaceInputs): bigint {
  return bytesToNumberLE(secret) & SCALAR_MASK;
}

export function cpaceShare(inputs: CpaceInputs): Uint8Array {
  const { password, channelId, sid } = inputs;
  const start = lvCat(strToU8(DSI), password);
  const padding = new Uint8Array(sha512.blockLen - 1 - start.length);
  const hash = sha512(concatBytes(start, lvCat(padding, channelId, sid)));
  const { deriveToCurve } = ristretto255_hasher as Required<typeof ristretto255_hasher>;
  return deriveToCurve(hash).multiply(scalar(inputs)).toBytes();
}

export function cpaceMessageBytes({ share, ad }: CpaceMessage): Uint8Array {
  return lvCat(share, ad);
}

/** The draft's ISK. Throws when the other side's share is no valid point. */
export function cpaceKey(
  inputs: CpaceInputs,
  theirShare: Uint8Array,
  transcript: readonly [initiator: CpaceMessage, responder: CpaceMessage]
): Uint8Array {
  const point = ristretto255.Point.fromBytes(theirShare).multiply(scalar(inputs));
  if (point.is0()) throw new Error('The share is the identity');
  const start = lvCat(strToU8(`${DSI}_ISK`), inputs.sid, point.toBytes());
  return sha512(concatBytes(start, ...transcript.map(cpaceMessageBytes)));
}

export function cpaceMacKey(sid: Uint8Array, key: Uint8Array): Uint8Array {
  return sha512(concatBytes(strToU8('CPaceMac'), sid, key));
}
