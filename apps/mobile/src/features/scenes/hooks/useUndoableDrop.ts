import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Undo } from '../../../sync/types';
import { useAttempt, useOfferUndo } from '../../common/hooks/useAttempt';
import { useChild } from '../../common/hooks/useChild';

/**
 * Moves a dragged card or scene, and offers Undo: a thumb that means to scroll can catch a handle.
 * The result is as stable as `move`.
 */
export function useUndoableDrop(
  move: (id: string, to: number) => Undo | null
): (id: string, to: number) => void {
  const { t } = useTranslation();
  const { store } = useChild();
  const attempt = useAttempt();
  const offerUndo = useOfferUndo();
  return useCallback(
    (id, to) =>
      attempt(() => {
        const { cards, scenes } = store.getState().library;
        const name = cards.get(id)?.label ?? scenes.get(id)?.name;
        const undo = move(id, to);
        if (undo) offerUndo(t('editor.moved', { name }), undo);
      }),
    [t, attempt, offerUndo, store, move]
  );
}
