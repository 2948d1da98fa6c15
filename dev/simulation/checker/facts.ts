import type { CardField, CardSize, Library, Op } from '@cardlark/protocol';

/** What a caregiver meant one cell to be. Libraries are read here without the protocol's help. */
export interface Fact {
  readonly cell: string;
  readonly value: string | boolean | null;
  /** Which of an edit's ops takes it to the child's device. */
  readonly carrier: string;
  /** A notice about any of these tells its author. */
  readonly subjects: readonly string[];
  holds(library: Library): boolean;
  /** Lets go of the ids that have left an order. */
  narrow?(library: Library): void;
}

export function carrierOf(op: Op): string {
  if ('card' in op) return op.card.id;
  if ('cardId' in op) return op.cardId;
  if ('scene' in op) return op.order ? 'sceneOrder' : op.scene.id;
  if (op.op === 'scene.cards') return `${op.sceneId} cards`;
  if (op.op === 'scene.delete') return op.sceneId;
  return op.op === 'settings.set' ? 'cardSize' : 'activeScene';
}

export function isShown({ cards, scenes }: Library, id: string): boolean {
  return (cards.get(id) ?? scenes.get(id))?.deleted === false;
}

export function shown<Item extends { deleted: boolean }>(items: ReadonlyMap<string, Item>): Item[] {
  return [...items.values()].filter(({ deleted }) => !deleted);
}

function about(id: string, part: string, value: Fact['value'], holds: Fact['holds']): Fact {
  return { cell: `${id} ${part}`.trim(), value, carrier: id, subjects: [id], holds };
}

export function exists(id: string, value: boolean): Fact {
  return about(id, 'exists', value, (library) => isShown(library, id) === value);
}

export function cardHas(id: string, field: CardField, value: string | null): Fact {
  return about(id, field, value, (all) => isShown(all, id) && all.cards.get(id)?.[field] === value);
}

/** A name that is taken may get a number. */
export function sceneIsNamed(id: string, name: string): Fact {
  return about(id, 'name', name, (library) => {
    const actual = library.scenes.get(id)?.name ?? '';
    const numbered = actual.startsWith(name) && /^( \d+)*$/.test(actual.slice(name.length));
    return isShown(library, id) && numbered;
  });
}

export function sceneHolds(sceneId: string, cardId: string, value: boolean): Fact {
  return {
    cell: `${sceneId} holds ${cardId}`,
    value,
    carrier: `${sceneId} cards`,
    subjects: [sceneId, cardId],
    holds(library) {
      const listed = library.scenes.get(sceneId)?.cardIds.includes(cardId) ?? false;
      return value ? listed && isShown(library, sceneId) && isShown(library, cardId) : !listed;
    },
  };
}

function ordered(id: string, wanted: string[], read: (library: Library) => string[] | null): Fact {
  let ids = wanted;
  const holds = (library: Library): boolean => {
    const actual = read(library);
    const places = ids.map((other) => actual?.indexOf(other) ?? -1).filter((at) => at >= 0);
    return actual !== null && places.every((at, index) => at > (places[index - 1] ?? -1));
  };
  return {
    ...about(id, 'order', wanted.join(), holds),
    narrow: (library) => (ids = ids.filter((other) => read(library)?.includes(other))),
  };
}

export function cardsInOrder(sceneId: string, ids: string[]): Fact {
  const fact = ordered(sceneId, ids, ({ scenes }) => {
    const scene = scenes.get(sceneId);
    return scene && !scene.deleted ? scene.cardIds : null;
  });
  return { ...fact, carrier: `${sceneId} cards` };
}

export function scenesInOrder(ids: string[]): Fact {
  return ordered('sceneOrder', ids, ({ settings }) => settings.sceneOrder);
}

export function sizeIs(size: CardSize): Fact {
  return about('cardSize', '', size, ({ settings }) => settings.cardSize === size);
}

export function activeIs(id: string | null): Fact {
  const fact = about('activeScene', '', id, ({ settings }) => settings.activeSceneId === id);
  return id ? { ...fact, subjects: [...fact.subjects, id] } : fact;
}

/** All that a library shows, as text that is equal only for equal libraries. */
export function pictureOf(library: Library): string {
  const { cardSize, activeSceneId, sceneOrder } = library.settings;
  const list = (ids: string[]): string => ids.filter((id) => isShown(library, id)).join();
  const lines = [
    ...shown(library.cards).map((card) => `${card.id} ${card.label} ${card.image} ${card.sound}`),
    ...shown(library.scenes).map((scene) => `${scene.id} ${scene.name}: ${list(scene.cardIds)}`),
  ];
  return [`size ${cardSize}`, `active ${activeSceneId}`, list(sceneOrder), ...lines.sort()].join(
    '\n'
  );
}

export function difference(expected: string, actual: string): string {
  const only = (one: string, other: string): string =>
    one
      .split('\n')
      .filter((line) => !other.split('\n').includes(line))
      .join('; ');
  return `expected [${only(expected, actual)}] but found [${only(actual, expected)}]`;
}

export function filesOf(
  holders: readonly { image: string | null; sound: string | null }[]
): string[] {
  return holders.flatMap(({ image, sound }) => [image, sound]).filter((hash) => hash !== null);
}
