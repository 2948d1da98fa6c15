import { liveScenes, sceneCards } from '@cardlark/protocol';
import type { ChildState } from '../../../sync/types';
import { useChildState } from '../../common/hooks/useChild';

/** `active` is only ever what the child's device has said that it shows. */
export type SceneStatus = 'active' | 'sending' | 'waiting';

interface SceneSummary {
  readonly name: string;
  readonly count: number;
  readonly status: SceneStatus | null;
}

function statusOf(
  { library, shownSceneId, connection }: ChildState,
  sceneId: string
): SceneStatus | null {
  if (sceneId === shownSceneId) return 'active';
  if (sceneId !== library.settings.activeSceneId) return null;
  return connection === 'connected' ? 'sending' : 'waiting';
}

export function useSceneSummary(sceneId: string): SceneSummary {
  return useChildState((state) => {
    const scene = state.library.scenes.get(sceneId);
    return {
      name: scene?.name ?? '',
      count: scene ? sceneCards(state.library, scene).length : 0,
      status: statusOf(state, sceneId),
    };
  });
}

/** Changes only when a scene comes, goes or moves. */
export function useSceneIds(): string[] {
  return useChildState(({ library }) => liveScenes(library).map(({ id }) => id));
}
