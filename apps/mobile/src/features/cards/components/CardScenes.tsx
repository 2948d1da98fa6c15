import { scenesWithCard } from '@cardlark/protocol';
import type { ReactNode } from 'react';
import { withdrawUndo } from '../../common/hooks/useAttempt';
import { useChild, useChildState } from '../../common/hooks/useChild';
import { SceneChecklist } from '../../scenes/components/SceneChecklist';
import { useTakeOut } from '../../scenes/hooks/useTakeOut';

export function CardScenes({ cardId }: { cardId: string }): ReactNode {
  const { scenes } = useChild();
  const takeOut = useTakeOut();
  const sceneIds = useChildState(({ library }) =>
    scenesWithCard(library, cardId).map(({ id }) => id)
  );

  function change(sceneId: string, ticked: boolean): void {
    if (!ticked) takeOut(sceneId, cardId);
    else if (scenes.returnCard(sceneId, cardId)) withdrawUndo();
    else scenes.addCards(sceneId, [cardId]);
  }

  return <SceneChecklist sceneIds={sceneIds} onChange={change} />;
}
