import type { Library, MediaKind } from '@cardlark/protocol';
import { hashOf } from '../checker/deviceWatch';
import {
  activeIs,
  cardHas,
  exists,
  isShown,
  sceneHolds,
  sceneIsNamed,
  shown,
  sizeIs,
  type Fact,
} from '../checker/facts';
import { oneIn, pick } from '../dice';
import type { EditTurn, Steps } from './step';

function newLabel({ stage }: EditTurn): string {
  return `Word ${stage.journal.moment()}`;
}

/** Now and then it is a file that was used before. Null if the disk has no room for it. */
function capture(
  { stage, phone, child, random }: EditTurn,
  kind: MediaKind
): { path: string; hash: string } | null {
  const used = oneIn(random, 5) ? pick(random, stage.files[kind]) : undefined;
  const bytes = used ?? stage.newFile(kind);
  if (phone.hardware.disk.free < bytes.length) return null;
  return { path: phone.scratch(child, kind, bytes), hash: hashOf(bytes) };
}

async function editWithFiles(
  { stage, phone, screen }: EditTurn,
  call: Promise<unknown>,
  facts: (library: Library) => Fact[]
): Promise<void> {
  screen.expected = facts;
  await stage.during(phone, call).finally(() => (screen.expected = null));
}

async function attach(turn: EditTurn, kind: MediaKind): Promise<void> {
  const { stage, phone, child, random, library } = turn;
  if (phone.launch.killed) return;
  if (!child.store.getState().draft)
    child.draft.begin(shown(library().scenes).flatMap(({ id }) => (oneIn(random, 3) ? id : [])));
  const photo = kind === 'image' && capture(turn, kind);
  if (photo) child.draft.update({ step: 'crop', photo: photo.path });
  const file = capture(turn, kind);
  if (file) await stage.during(phone, child.draft.attach(kind, file.path));
}

function save(turn: EditTurn): void {
  const { child, library, edit } = turn;
  const { draft } = child.store.getState();
  if (!draft) return;
  const label = newLabel(turn);
  child.draft.update({ step: 'done', label });
  edit(() => {
    const id = child.draft.save();
    if (!id) return [];
    const places = draft.sceneIds.filter((sceneId) => isShown(library(), sceneId));
    return [
      ...cardFacts({ ...draft, id, label }),
      ...places.map((sceneId) => sceneHolds(sceneId, id, true)),
    ];
  });
}

function cardFacts(card: {
  id: string;
  label: string;
  image: string | null;
  sound: string | null;
}): Fact[] {
  return (['label', 'image', 'sound'] as const).map((field) =>
    cardHas(card.id, field, card[field])
  );
}

function wholeLibrary({ cards, scenes, settings }: Library): Fact[] {
  return [
    sizeIs(settings.cardSize),
    ...(settings.activeSceneId ? [activeIs(settings.activeSceneId)] : []),
    ...shown(cards).flatMap(cardFacts),
    ...shown(scenes).flatMap(({ id, name, cardIds }) => [
      sceneIsNamed(id, name),
      ...cardIds.map((cardId) => sceneHolds(id, cardId, true)),
    ]),
  ];
}

export const cardSteps: Steps<EditTurn> = {
  'makes a card': [
    6,
    async (turn) => {
      await attach(turn, 'image');
      if (oneIn(turn.random, 2)) await attach(turn, 'sound');
      save(turn);
    },
  ],
  'works on a draft': [2, (turn) => attach(turn, pick(turn.random, ['image', 'sound'] as const))],
  'saves a draft': [2, save],
  'discards a draft': [1, ({ child }) => child.draft.discard()],
  'renames a card': [
    6,
    (turn) => {
      const card = pick(turn.random, shown(turn.library().cards));
      const label = newLabel(turn);
      if (!card) return;
      turn.edit(() => {
        turn.child.cards.rename(card.id, label);
        return [cardHas(card.id, 'label', label)];
      });
    },
  ],
  'replaces a file': [
    4,
    async (turn) => {
      const card = pick(turn.random, shown(turn.library().cards));
      const kind = pick(turn.random, ['image', 'sound'] as const);
      const file = card && capture(turn, kind);
      if (!file) return;
      const call = turn.child.cards.replaceMedia(card.id, kind, file.path);
      await editWithFiles(turn, call, () => [cardHas(card.id, kind, file.hash)]);
    },
  ],
  'deletes a card': [
    4,
    ({ child, random, library, edit }) => {
      const card = pick(random, shown(library().cards));
      if (!card) return;
      edit(() => {
        child.cards.remove(card.id);
        return [exists(card.id, false)];
      });
    },
  ],
  'restores a library': [
    2,
    async (turn) => {
      const { app } = turn.phone;
      const source = app.store.getState().children.find((other) => other !== turn.child);
      if (source) await editWithFiles(turn, app.restore(source.id, turn.child.id), wholeLibrary);
    },
  ],
};
