import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui';
import { useChildName } from '../../common/hooks/useChild';
import { useNewScene } from '../hooks/useNewScene';

export function NoScenes(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { action, dialog } = useNewScene((sceneId) =>
    navigation.navigate('SceneEditor', { sceneId })
  );
  return (
    <>
      <EmptyState
        icon="scenes"
        title={t('scenes.emptyTitle')}
        text={t('scenes.emptyText', { child: useChildName() })}
        action={{ ...action, title: t('scenes.createFirst') }}
      />
      {dialog}
    </>
  );
}
