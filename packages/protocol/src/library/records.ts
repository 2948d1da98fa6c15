import { z } from 'zod';
import { LIMITS } from '../limits';
import { maxCodeUnits } from './text';

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);
export const dateSchema = z.iso.datetime();
export const countSchema = z.int().nonnegative();

// Characters are counted where text is typed. The wire bounds only its size, because two devices
// with different Unicode versions can count the same text differently.
const labelSchema = z.string().min(1).max(maxCodeUnits(LIMITS.labelLength));
export const nameSchema = z.string().min(1).max(maxCodeUnits(LIMITS.nameLength));

export const CARD_SIZES = ['S', 'M', 'L', 'XL'] as const;
export const cardSizeSchema = z.enum(CARD_SIZES);
export type CardSize = z.infer<typeof cardSizeSchema>;

/** Cards in each row of the child's screen. */
export const CARD_COLUMNS: Record<CardSize, number> = { S: 5, M: 4, L: 3, XL: 2 };

export const cardSchema = z.object({
  id: idSchema,
  label: labelSchema,
  image: hashSchema,
  sound: hashSchema.nullable(),
  createdAt: dateSchema,
  updatedAt: dateSchema,
  updatedBy: idSchema,
  deleted: z.boolean(),
  /** How many cards the library held before this one. A new card gets it as it is applied. */
  place: countSchema.optional(),
});
export type Card = z.infer<typeof cardSchema>;

export const sceneSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** In the child's order. Deleted cards keep their places here. */
  cardIds: z.array(idSchema),
  updatedAt: dateSchema,
  deleted: z.boolean(),
});
export type Scene = z.infer<typeof sceneSchema>;

export const settingsSchema = z.object({
  cardSize: cardSizeSchema,
  /** Null shows every card. */
  activeSceneId: idSchema.nullable(),
  /** Deleted scenes keep their places here. */
  sceneOrder: z.array(idSchema),
});
export type Settings = z.infer<typeof settingsSchema>;

export const tapSchema = z.object({ cardId: idSchema, at: dateSchema });
export type Tap = z.infer<typeof tapSchema>;

/** What an overruled edit was about, so that its author can be told. */
export const subjectSchema = z.union([
  z.object({ kind: z.enum(['card', 'scene']), id: idSchema }),
  z.object({ kind: z.enum(['cardSize', 'activeScene', 'sceneOrder']) }),
]);
export type Subject = z.infer<typeof subjectSchema>;

/** Holds deleted records too. Read it through the functions in `queries.ts`. */
export interface Library {
  readonly cards: ReadonlyMap<string, Card>;
  readonly scenes: ReadonlyMap<string, Scene>;
  readonly settings: Settings;
}

export const EMPTY_LIBRARY: Library = {
  cards: new Map(),
  scenes: new Map(),
  settings: { cardSize: 'M', activeSceneId: null, sceneOrder: [] },
};
