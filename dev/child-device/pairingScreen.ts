import { PAIRING_CODE, type Clock, type Crypto } from '@cardlark/protocol';

/** One showing of a pairing code. The screen stays open after its code has ended. */
export class PairingScreen {
  readonly code: string;
  private readonly endsAt: number;
  private triesLeft: number = PAIRING_CODE.tries;

  constructor(
    private readonly clock: Clock,
    crypto: Crypto,
    code?: string
  ) {
    const random = new DataView(crypto.randomBytes(4).slice().buffer).getUint32(0);
    this.code =
      code ?? String(random % 10 ** PAIRING_CODE.digits).padStart(PAIRING_CODE.digits, '0');
    this.endsAt = clock.elapsed() + PAIRING_CODE.lifeMs;
  }

  get valid(): boolean {
    return this.triesLeft > 0 && this.clock.elapsed() < this.endsAt;
  }

  takeTry(): boolean {
    return this.valid && this.triesLeft-- > 0;
  }

  expire(): void {
    this.triesLeft = 0;
  }
}
