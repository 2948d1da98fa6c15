import { liveScene, sceneCards, type Card } from '@cardlark/protocol';
import { useChildState } from '../../common/hooks/useChild';

/** Something about a scene's cards. It draws again only when that has changed. */
export function useSceneCards<Slice>(sceneId: string, select: (cards: Card[]) => Slice): Slice {
  return useChildState(({ library }) => {
    const scene = liveScene(library, sceneId);
    return select(scene ? sceneCards(library, scene) : []);
  });
}
