import type { Undo } from '@cardlark/mobile/src/sync/types';
import { CARD_SIZES, type Scene } from '@cardlark/protocol';
import {
  activeIs,
  cardsInOrder,
  exists,
  isShown,
  sceneHolds,
  sceneIsNamed,
  scenesInOrder,
  shown,
  sizeIs,
  type Fact,
} from '../checker/facts';
import { oneIn, pick } from '../dice';
import type { EditTurn, Steps } from './step';

/** Few, so that two caregivers often choose the same. */
const NAMES = ['Park', 'Bath', 'Meals', 'Garden', 'Home', 'Shop'] as const;

function withScene(act: (turn: EditTurn, scene: Scene) => Fact[]): (turn: EditTurn) => void {
  return (turn) => {
    const scene = pick(turn.random, shown(turn.library().scenes));
    if (scene) turn.edit(() => act(turn, scene));
  };
}

function shownOf({ library }: EditTurn, ids: readonly string[] = []): string[] {
  return ids.filter((id) => isShown(library(), id));
}

function placed(ids: string[], id: string, to: number): string[] {
  return ids.filter((other) => other !== id).toSpliced(to, 0, id);
}

function addCards(
  { child, random, library }: EditTurn,
  { id, cardIds }: Pick<Scene, 'id' | 'cardIds'>
): Fact[] {
  const added = shown(library().cards).flatMap((card) =>
    !cardIds.includes(card.id) && oneIn(random, 2) ? card.id : []
  );
  child.scenes.addCards(id, added);
  return added.map((cardId) => sceneHolds(id, cardId, true));
}

function activate({ child }: EditTurn, id: string | null): Fact[] {
  child.scenes.activate(id);
  return [activeIs(id)];
}

/** Undo is on offer for a few seconds, while sync goes on. */
async function perhapsUndo(turn: EditTurn, act: () => Fact[]): Promise<void> {
  if (oneIn(turn.random, 2)) return;
  await turn.stage.clock.advance(turn.random.int(1, 1500));
  if (turn.phone.launch.killed) return;
  turn.stage.journal.note(`${turn.screen.name} undoes it`);
  turn.stage.journal.count('steps: undoes it');
  turn.edit(act);
}

async function moveOne(
  turn: EditTurn,
  order: () => readonly string[] | undefined,
  move: (id: string, to: number) => Undo | null,
  inOrder: (ids: string[]) => Fact
): Promise<void> {
  const ids = shownOf(turn, order());
  const id = pick(turn.random, ids);
  if (!id) return;
  const to = turn.random.int(0, ids.length - 1);
  let undo: Undo | null = null;
  turn.edit(() => {
    undo = move(id, to);
    return [inOrder(placed(ids, id, to))];
  });
  if (oneIn(turn.random, 2)) return;
  await perhapsUndo(turn, () => {
    undo?.();
    const fact = inOrder(shownOf(turn, order()));
    // In a scene that has gone meanwhile, no order can show.
    return [order()?.includes(id) ? fact : { ...fact, holds: () => true }];
  });
}

export const sceneSteps: Steps<EditTurn> = {
  'makes a scene': [
    4,
    async (turn) => {
      let id = '';
      const name = pick(turn.random, NAMES);
      turn.edit(() => [sceneIsNamed((id = turn.child.scenes.create(name)), name)]);
      if (oneIn(turn.random, 3)) return;
      turn.edit(() => addCards(turn, { id, cardIds: [] }));
      if (oneIn(turn.random, 2)) turn.edit(() => activate(turn, id));
    },
  ],
  'renames a scene': [
    3,
    withScene(({ child, random }, { id }) => {
      const name = pick(random, NAMES);
      child.scenes.rename(id, name);
      return [sceneIsNamed(id, name)];
    }),
  ],
  'duplicates a scene': [
    1,
    withScene((turn, scene) => {
      const id = turn.child.scenes.duplicate(scene.id);
      const places = shownOf(turn, scene.cardIds).map((cardId) => sceneHolds(id, cardId, true));
      return [sceneIsNamed(id, scene.name), ...places];
    }),
  ],
  'moves a scene': [
    3,
    (turn) =>
      moveOne(
        turn,
        () => turn.library().settings.sceneOrder,
        turn.child.scenes.move,
        scenesInOrder
      ),
  ],
  'adds cards to a scene': [4, withScene(addCards)],
  'moves a card': [
    5,
    async (turn) => {
      const sceneId = pick(turn.random, shown(turn.library().scenes))?.id;
      if (!sceneId) return;
      await moveOne(
        turn,
        () => (isShown(turn.library(), sceneId) ? turn.library().scenes.get(sceneId)?.cardIds : []),
        (id, to) => turn.child.scenes.moveCard(sceneId, id, to),
        (ids) => cardsInOrder(sceneId, ids)
      );
    },
  ],
  swipes: [6, withScene((turn, { id }) => activate(turn, oneIn(turn.random, 8) ? null : id))],
  'sets the card size': [
    3,
    ({ child, random, edit }) =>
      edit(() => {
        const size = pick(random, CARD_SIZES);
        child.setCardSize(size);
        return [sizeIs(size)];
      }),
  ],
  'deletes a scene': [
    4,
    async (turn) => {
      const { child, random, library, edit } = turn;
      const active = (): string | null => library().settings.activeSceneId;
      const id = oneIn(random, 2) ? active() : pick(random, shown(library().scenes))?.id;
      if (!id) return;
      let undo: () => void;
      edit(() => {
        undo = child.scenes.remove(id);
        return [exists(id, false)];
      });
      await perhapsUndo(turn, () => {
        const before = active();
        undo();
        return [exists(id, true), ...(active() === before ? [] : [activeIs(id)])];
      });
    },
  ],
  'takes a card out of a scene': [
    4,
    async (turn) => {
      const { child, random, library, edit } = turn;
      const scene = pick(random, shown(library().scenes));
      const id = pick(random, shownOf(turn, scene?.cardIds));
      if (!scene || !id) return;
      let undo: () => void;
      edit(() => {
        undo = child.scenes.removeCard(scene.id, id);
        return [sceneHolds(scene.id, id, false)];
      });
      await perhapsUndo(turn, () => {
        undo();
        const order = shownOf(turn, library().scenes.get(scene.id)?.cardIds);
        return [sceneHolds(scene.id, id, true), cardsInOrder(scene.id, order)];
      });
    },
  ],
};
