import {
  liveCards,
  liveScenes,
  sceneCards,
  type Card,
  type Library,
  type Scene,
} from '@cardlark/protocol';

function found<Item>(item: Item | undefined, name: string): Item {
  if (!item) throw new Error(`The library has no "${name}"`);
  return item;
}

export function cardNamed(library: Library, label: string): Card {
  return found(
    liveCards(library).find((card) => card.label === label),
    label
  );
}

export function sceneNamed(library: Library, name: string): Scene {
  return found(
    liveScenes(library).find((scene) => scene.name === name),
    name
  );
}

/** One line for each scene, in order: "Home: Juice, Milk". */
export function outline(library: Library): string[] {
  return liveScenes(library).map((scene) =>
    `${scene.name}: ${sceneCards(library, scene)
      .map(({ label }) => label)
      .join(', ')}`.trim()
  );
}
