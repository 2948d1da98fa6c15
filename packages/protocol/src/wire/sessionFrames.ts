import { z } from 'zod';
import { opSchema } from '../library/ops';
import {
  cardSchema,
  countSchema,
  dateSchema,
  hashSchema,
  nameSchema,
  sceneSchema,
  settingsSchema,
  subjectSchema,
  tapSchema,
} from '../library/records';
import { LIMITS } from '../limits';

const mediaItemSchema = z
  .object({ hash: hashSchema, kind: z.enum(['image', 'sound']), size: z.int().positive() })
  .refine(({ kind, size }) => size <= LIMITS.mediaBytes[kind]);
export type MediaItem = z.infer<typeof mediaItemSchema>;
export type MediaKind = MediaItem['kind'];

const place = z.object({ hash: hashSchema, offset: countSchema });

/** The fields of each frame that travels on an authenticated link, by its `t`. */
export const sessionFrameSchemas = {
  op: opSchema.and(
    z.object({
      seq: countSchema,
      baseVersion: countSchema,
      updatedAt: dateSchema,
      sentAt: dateSchema,
    })
  ),
  ack: z.object({ seq: countSchema, version: countSchema }),
  nack: z.discriminatedUnion('reason', [
    z.object({
      seq: countSchema,
      reason: z.literal('conflict'),
      version: countSchema,
      lost: z.array(subjectSchema).min(1),
    }),
    z.object({
      seq: countSchema,
      reason: z.literal('missing'),
      hashes: z.array(hashSchema).min(1).max(2),
    }),
  ]),

  pull: z.object({ since: countSchema }),
  changes: z.object({
    upTo: countSchema,
    more: z.boolean(),
    /** Cards and scenes above `since`, on this page and those that follow. */
    total: countSchema,
    cards: z.array(cardSchema),
    scenes: z.array(sceneSchema),
    /** Present when its version is on this page. */
    settings: settingsSchema.optional(),
    /** The names of the other caregivers, on every page. */
    caregivers: z.array(nameSchema),
    /** The asking caregiver's acknowledged edits that were overruled in this page's versions. */
    lost: z.array(subjectSchema),
  }),
  changed: z.object({ version: countSchema }),

  offer: z.object({ items: z.array(mediaItemSchema).max(LIMITS.mediaItems) }),
  want: z.object({ items: z.array(place).max(LIMITS.mediaItems) }),
  full: z.object({}),
  gone: z.object({ hash: hashSchema }),
  blob: mediaItemSchema.safeExtend({
    offset: countSchema,
    bytes: z.base64().max((LIMITS.pieceBytes / 3) * 4),
  }),
  /** `offset` is how much the receiver now holds. With `stop`, it takes no more of this file. */
  got: place.extend({ stop: z.enum(['full', 'gone']).optional() }),

  tap: tapSchema,
  /** Newest first. */
  recent: z.object({ now: dateSchema, taps: z.array(tapSchema).max(LIMITS.recentTaps) }),
  unpair: z.object({}),
};

/** Each schema's fields together with its `t`. */
export type FramesOf<Schemas> = {
  [T in keyof Schemas]: z.infer<Schemas[T]> extends Record<string, never>
    ? { t: T }
    : { t: T } & z.infer<Schemas[T]>;
}[keyof Schemas];

export type SessionFrame = FramesOf<typeof sessionFrameSchemas>;
export type SessionFrameOf<T extends SessionFrame['t']> = Extract<SessionFrame, { t: T }>;
