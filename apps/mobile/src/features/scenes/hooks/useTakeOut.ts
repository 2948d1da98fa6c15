import { useTranslation } from 'react-i18next';
import { useOfferUndo } from '../../common/hooks/useAttempt';
import { useChild } from '../../common/hooks/useChild';

/** Takes a card out of a scene, says so, and offers to put it back in its place. */
export function useTakeOut(): (sceneId: string, cardId: string) => void {
  const { t } = useTranslation();
  const { scenes, store } = useChild();
  const offerUndo = useOfferUndo();
  return (sceneId, cardId) => {
    const { library } = store.getState();
    const names = {
      name: library.cards.get(cardId)?.label,
      scene: library.scenes.get(sceneId)?.name,
    };
    offerUndo(t('editor.removed', names), scenes.removeCard(sceneId, cardId));
  };
}
