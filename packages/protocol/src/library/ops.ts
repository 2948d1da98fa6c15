import { z } from 'zod';
import { cardSchema, cardSizeSchema, idSchema, sceneSchema } from './records';

export const CARD_FIELDS = ['label', 'image', 'sound'] as const;
export type CardField = (typeof CARD_FIELDS)[number];

const ids = z.array(idSchema).optional();

export const opSchema = z.discriminatedUnion('op', [
  z.object({
    op: z.literal('card.upsert'),
    card: cardSchema,
    changed: z.array(z.enum(CARD_FIELDS)),
  }),
  z.object({ op: z.literal('card.delete'), cardId: idSchema }),
  z.object({
    op: z.literal('scene.upsert'),
    scene: sceneSchema.pick({ id: true, name: true }),
    changed: z.array(z.literal('name')),
    order: ids,
  }),
  z.object({ op: z.literal('scene.delete'), sceneId: idSchema }),
  z.object({ op: z.literal('scene.cards'), sceneId: idSchema, remove: ids, add: ids, order: ids }),
  z.object({ op: z.literal('settings.set'), cardSize: cardSizeSchema }),
  z.object({ op: z.literal('scene.activate'), sceneId: idSchema.nullable() }),
]);

export type Op = z.infer<typeof opSchema>;
export type OpOf<Type extends Op['op']> = Extract<Op, { op: Type }>;

/** An op, and when its edit was made. */
export interface Edit {
  readonly op: Op;
  readonly updatedAt: string;
}

/** Such an upsert moves scenes and leaves the one that it names alone, even if that is deleted. */
export function onlyOrdersScenes(op: OpOf<'scene.upsert'>): boolean {
  return op.order !== undefined && op.changed.length === 0;
}
