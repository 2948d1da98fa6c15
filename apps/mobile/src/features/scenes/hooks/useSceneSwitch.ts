import { liveScene } from '@cardlark/protocol';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../components/ui';
import { useApp } from '../../common/hooks/useApp';
import { useAttempt } from '../../common/hooks/useAttempt';
import { useChild, useChildState } from '../../common/hooks/useChild';

const UNDO_MS = 8000;

interface SceneSwitch {
  readonly switchTo: (sceneId: string) => void;
  /** For a little while after a switch: the way back to what the child saw before. */
  readonly undo: Action | null;
}

export function useSceneSwitch(): SceneSwitch {
  const { t } = useTranslation();
  const { clock, haptics } = useApp().platform;
  const child = useChild();
  const attempt = useAttempt();
  const [last, setLast] = useState<{ from: string | null; to: string } | null>(null);
  useEffect(() => (last ? clock.after(UNDO_MS, () => setLast(null)) : undefined), [clock, last]);

  const switchTo = useCallback(
    (to: string) =>
      attempt(() => {
        const { library, shownSceneId: from } = child.store.getState();
        if (library.settings.activeSceneId === to) return;
        child.scenes.activate(to);
        haptics.play('tick');
        setLast(from === to ? null : { from, to });
      }),
    [attempt, child, haptics]
  );

  // Once someone else has switched, or the old scene has gone, there is nothing to take back.
  const undoable = useChildState(
    ({ library }) =>
      last?.to === library.settings.activeSceneId &&
      (last.from === null || liveScene(library, last.from) !== undefined)
  );
  if (!last || !undoable) return { switchTo, undo: null };
  return {
    switchTo,
    undo: {
      icon: 'undo',
      title: t('common.undo'),
      onPress: () => attempt(() => child.scenes.activate(last.from)),
    },
  };
}
