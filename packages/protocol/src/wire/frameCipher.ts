import type { Crypto } from '../crypto';

const NONCE_BYTES = 12;

/** One direction of a link. Its nonce counts the frames, so none can be replayed or left out. */
export class FrameCipher {
  private count = 0;

  constructor(
    private readonly crypto: Crypto,
    private readonly key: Uint8Array
  ) {}

  seal(plain: Uint8Array): Uint8Array {
    return this.crypto.seal(this.key, this.nextNonce(), plain);
  }

  open(sealed: Uint8Array): Uint8Array {
    return this.crypto.open(this.key, this.nextNonce(), sealed);
  }

  private nextNonce(): Uint8Array {
    const nonce = new Uint8Array(NONCE_BYTES);
    new DataView(nonce.buffer).setBigUint64(NONCE_BYTES - 8, BigInt(this.count++));
    return nonce;
  }
}
