import type { Card, Library, Scene } from './records';
import { nameKey } from './text';

type Cards = Pick<Library, 'cards'>;
type Scenes = Pick<Library, 'scenes'>;

export function liveCard(library: Cards, id: string): Card | undefined {
  const card = library.cards.get(id);
  return card?.deleted ? undefined : card;
}

export function liveScene(library: Scenes, id: string | null): Scene | undefined {
  const scene = id === null ? undefined : library.scenes.get(id);
  return scene?.deleted ? undefined : scene;
}

/** In the order in which they reached the child's device. */
export function liveCards(library: Cards): Card[] {
  return [...library.cards.values()]
    .filter((card) => !card.deleted)
    .sort((a, b) => (a.place ?? 0) - (b.place ?? 0));
}

/** In the caregivers' order. */
export function liveScenes(library: Library): Scene[] {
  return library.settings.sceneOrder.flatMap((id) => liveScene(library, id) ?? []);
}

export function sceneCards(library: Cards, scene: Scene): Card[] {
  return scene.cardIds.map((id) => liveCard(library, id)).filter((card) => card !== undefined);
}

export function scenesWithCard(library: Library, cardId: string): Scene[] {
  return liveScenes(library).filter((scene) => scene.cardIds.includes(cardId));
}

/** What the child's screen holds. */
export function shownCards(library: Library): Card[] {
  const scene = liveScene(library, library.settings.activeSceneId);
  return scene ? sceneCards(library, scene) : liveCards(library);
}

/** The active scene, if it has no cards and so leaves the child's screen blank. */
export function blankSceneId(library: Library): string | null {
  const scene = liveScene(library, library.settings.activeSceneId);
  return scene && !scene.cardIds.some((id) => liveCard(library, id)) ? scene.id : null;
}

/** The scene that takes over when the active one is deleted. With none, every card shows. */
export function fallbackScene(library: Library, deletedId: string): Scene | undefined {
  return liveScenes(library).find(
    (scene) => scene.id !== deletedId && sceneCards(library, scene).length > 0
  );
}

export function isSceneNameTaken(library: Scenes, name: string, ownId?: string): boolean {
  const key = nameKey(name);
  return [...library.scenes.values()].some(
    (scene) => !scene.deleted && scene.id !== ownId && nameKey(scene.name) === key
  );
}

export function mediaOf(holder: { image: string | null; sound: string | null }): string[] {
  return [holder.image, holder.sound].filter((hash) => hash !== null);
}

export function hasCards(library: Cards): boolean {
  for (const card of library.cards.values()) if (!card.deleted) return true;
  return false;
}

export function isEmptyLibrary(library: Library): boolean {
  // A half-done pull can bring a scene before its place in the order.
  return [...library.scenes.values()].every(({ deleted }) => deleted) && !hasCards(library);
}
