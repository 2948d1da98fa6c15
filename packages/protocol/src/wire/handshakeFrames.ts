import { base64 } from '@scure/base';
import { z } from 'zod';
import { countSchema, idSchema, nameSchema } from '../library/records';

export const PROTOCOL_VERSION = 1;

function bytes(length: number): z.ZodType<string> {
  return z.base64({ abort: true }).refine((text) => base64.decode(text).length === length);
}

/** The fields of each frame that sets a link up or keeps it alive, by its `t`. */
export const handshakeFrameSchemas = {
  'pair.start': z.object({
    v: countSchema,
    sid: bytes(16),
    share: bytes(32),
    dev: idSchema.optional(),
  }),
  'pair.reply': z.object({ share: bytes(32), mac: bytes(32) }),
  'pair.confirm': z.object({ mac: bytes(32) }),
  'pair.info': z.object({ dev: idSchema, name: nameSchema }),
  'pair.join': z.object({ deviceId: idSchema, name: nameSchema }),
  'pair.done': z.object({ sessionKey: bytes(32), beaconKey: bytes(32) }),

  hello: z.object({ v: countSchema, nonce: bytes(16) }),
  challenge: z.object({ nonce: bytes(16) }),
  auth: z.object({ mac: bytes(32) }),
  welcome: z.object({ mac: bytes(32) }),

  refused: z.object({ reason: z.enum(['expired', 'other', 'version', 'unknown']) }),
  ping: z.object({}),
};
