import {
  CARD_FIELDS,
  effectOf,
  liveCard,
  onlyOrdersScenes,
  type Library,
  type Op,
  type OpOf,
  type Subject,
} from '@cardlark/protocol';

/** An op's write to one cell of the library. */
export interface Write {
  readonly cell: string;
  readonly subject: Subject;
  /** False when it writes the present value again. */
  readonly differs: boolean;
  /** It needs a card or scene that is deleted, so it loses whatever its date. */
  readonly impossible?: boolean;
  /** The op as it stands if this write loses. Absent when the whole op falls with it. */
  readonly without?: (op: Op) => Op;
}

export const ACTIVE_SCENE_CELL = 'activeScene';

type RecordSubject = Extract<Subject, { id: string }>;

function deletedCell(subject: RecordSubject, differs: boolean): Write {
  return { cell: `${subject.id} deleted`, subject, differs };
}

/** Relying on a record renews the author's stamp, so that a concurrent delete is refereed. */
function reliesOn(subject: RecordSubject, record: { deleted: boolean } | undefined): Write {
  return { ...deletedCell(subject, false), impossible: !record || record.deleted };
}

function fieldCell(subject: RecordSubject, field: string, differs: boolean): Write {
  const without = (op: Op): Op =>
    'changed' in op
      ? ({ ...op, changed: op.changed.filter((other) => other !== field) } as Op)
      : op;
  return { cell: `${subject.id} ${field}`, subject, differs, without };
}

function orderCell(
  library: Library,
  op: OpOf<'scene.upsert' | 'scene.cards'>,
  subject: Subject
): Write[] {
  if (!op.order) return [];
  const without = (other: Op): Op => ('order' in other ? { ...other, order: [] } : other);
  const result = (of: Op): string => JSON.stringify(effectOf(library, { op: of, updatedAt: '' }));
  const cell = 'id' in subject ? `${subject.id} order` : subject.kind;
  return [{ cell, subject, differs: result(op) !== result(without(op)), without }];
}

export function writesOf(library: Library, op: Op): Write[] {
  const { cards, scenes, settings } = library;
  switch (op.op) {
    case 'card.upsert': {
      const subject = { kind: 'card', id: op.card.id } as const;
      const card = cards.get(subject.id);
      const fields = card ? op.changed : CARD_FIELDS;
      return [
        deletedCell(subject, card?.deleted !== false),
        ...fields.map((field) => fieldCell(subject, field, card?.[field] !== op.card[field])),
      ];
    }
    case 'card.delete':
      return [
        deletedCell({ kind: 'card', id: op.cardId }, cards.get(op.cardId)?.deleted === false),
      ];
    case 'scene.upsert': {
      const order = orderCell(library, op, { kind: 'sceneOrder' });
      if (onlyOrdersScenes(op)) return order;
      const subject = { kind: 'scene', id: op.scene.id } as const;
      const scene = scenes.get(subject.id);
      const name =
        !scene || op.changed.length > 0
          ? [fieldCell(subject, 'name', scene?.name !== op.scene.name)]
          : [];
      return [deletedCell(subject, scene?.deleted !== false), ...name, ...order];
    }
    case 'scene.delete':
      return [
        deletedCell({ kind: 'scene', id: op.sceneId }, scenes.get(op.sceneId)?.deleted === false),
      ];
    case 'scene.cards':
      return sceneCardWrites(library, op);
    case 'settings.set':
      return [
        {
          cell: 'cardSize',
          subject: { kind: 'cardSize' },
          differs: settings.cardSize !== op.cardSize,
        },
      ];
    case 'scene.activate': {
      const id = op.sceneId;
      const active: Write = {
        cell: ACTIVE_SCENE_CELL,
        subject: { kind: 'activeScene' },
        differs: settings.activeSceneId !== id,
      };
      return id === null ? [active] : [reliesOn({ kind: 'scene', id }, scenes.get(id)), active];
    }
  }
}

function sceneCardWrites(library: Library, op: OpOf<'scene.cards'>): Write[] {
  const subject = { kind: 'scene', id: op.sceneId } as const;
  const scene = library.scenes.get(op.sceneId);
  const members = new Set(scene?.cardIds);
  const added = new Set(op.add);

  const memberships = [...new Set([...(op.remove ?? []), ...added])].flatMap((id): Write[] => {
    const card = library.cards.get(id);
    // A card that never arrived is nobody's conflict: its author has been told about its media.
    if (!card) return [];
    const others = (ids?: string[]): string[] | undefined => ids?.filter((other) => other !== id);
    const without = (rest: Op): Op =>
      rest.op === 'scene.cards'
        ? { ...rest, add: others(rest.add), remove: others(rest.remove) }
        : rest;
    const member = {
      cell: `${op.sceneId} has ${id}`,
      subject,
      differs: members.has(id) !== added.has(id),
      without,
    };
    if (!added.has(id)) return [member];
    const needsCard = { ...reliesOn({ kind: 'card', id }, card), without };
    return card.deleted ? [needsCard] : [needsCard, member];
  });
  const add = op.add?.filter((id) => liveCard(library, id));
  return [reliesOn(subject, scene), ...memberships, ...orderCell(library, { ...op, add }, subject)];
}
