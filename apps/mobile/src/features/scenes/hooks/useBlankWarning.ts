import { blankSceneId } from '@cardlark/protocol';
import { useTranslation } from 'react-i18next';
import { useChildState } from '../../common/hooks/useChild';

interface BlankWarning {
  readonly text: string;
  /** The scene that needs cards. Null when what is waiting to be sent will put it right. */
  readonly sceneId: string | null;
}

/** Null unless the child's screen is blank, or is going to be. */
export function useBlankWarning(): BlankWarning | null {
  const { t } = useTranslation();
  return useChildState(({ name: child, library, shownSceneId, shownSceneIsBlank }) => {
    const sceneId = blankSceneId(library);
    if (sceneId === null)
      return shownSceneIsBlank ? { sceneId, text: t('switcher.seesNothingYet', { child }) } : null;
    const now = shownSceneIsBlank && sceneId === shownSceneId;
    return {
      sceneId,
      text: now ? t('switcher.seesNothing', { child }) : t('switcher.willSeeNothing', { child }),
    };
  });
}
