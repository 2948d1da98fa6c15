import { z } from 'zod';
import { idSchema } from '../library/records';
import { PROTOCOL_VERSION } from '../wire/handshakeFrames';

export const PAIRING_CODE = { digits: 4, lifeMs: 5 * 60_000, tries: 10 } as const;

export interface PairingRequest {
  /** Four ASCII digits. */
  readonly code: string;
  /** Known when the code came from a QR code. */
  readonly dev?: string;
}

// iOS prints UUIDs in capitals.
const qrSchema = z.object({
  v: z.int(),
  dev: z.string().toLowerCase().pipe(idSchema),
  code: z.string(),
});

export function writeQrPayload({ dev, code }: Required<PairingRequest>): string {
  return JSON.stringify({ v: PROTOCOL_VERSION, dev, code });
}

export function readQrPayload(text: string): Required<PairingRequest> | 'foreign' | 'version' {
  try {
    const { v, dev, code } = qrSchema.parse(JSON.parse(text));
    if (v !== PROTOCOL_VERSION) return 'version';
    return /^\d{4}$/.test(code) ? { dev, code } : 'foreign';
  } catch {
    return 'foreign';
  }
}
