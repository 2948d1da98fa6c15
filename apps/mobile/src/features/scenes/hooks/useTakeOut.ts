import { useTranslation } from 'react-i18next';
import type { Undo } from '../../../sync/types';
import { useOfferUndo } from '../../common/hooks/useAttempt';
import { useChild } from '../../common/hooks/useChild';

/** Takes a card out of a scene, says so, and offers to put it back in its place. */
export function useTakeOut(): (sceneId: string, cardId: string) => Undo {
  const { t } = useTranslation();
  const { scenes, store } = useChild();
  const offerUndo = useOfferUndo();
  return (sceneId, cardId) => {
    const { library } = store.getState();
    const names = {
      name: library.cards.get(cardId)?.label,
      scene: library.scenes.get(sceneId)?.name,
    };
    const undo = scenes.removeCard(sceneId, cardId);
    offerUndo(t('editor.removed', names), undo);
    return undo;
  };
}
