import { scenesWithCard } from '@cardlark/protocol';
import { useRef, type ReactNode } from 'react';
import type { Undo } from '../../../sync/types';
import { SceneChecklist } from '../../scenes/components/SceneChecklist';
import { useTakeOut } from '../../scenes/hooks/useTakeOut';
import { withdrawUndo } from '../../common/hooks/useAttempt';
import { useChild, useChildState } from '../../common/hooks/useChild';

export function CardScenes({ cardId }: { cardId: string }): ReactNode {
  const { scenes } = useChild();
  const takeOut = useTakeOut();
  const sceneIds = useChildState(({ library }) =>
    scenesWithCard(library, cardId).map(({ id }) => id)
  );
  // Ticking a scene again after a slip puts the card back in its place, not at the end.
  const removals = useRef(new Map<string, Undo>());

  function change(sceneId: string, ticked: boolean): void {
    const undo = removals.current.get(sceneId);
    if (!ticked) return void removals.current.set(sceneId, takeOut(sceneId, cardId));
    withdrawUndo();
    if (undo) undo();
    else scenes.addCards(sceneId, [cardId]);
  }

  return <SceneChecklist sceneIds={sceneIds} onChange={change} />;
}
