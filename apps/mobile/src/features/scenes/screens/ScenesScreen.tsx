import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  Screen,
  SortableList,
  SortableRow,
  type SortableRowProps,
} from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/routes';
import { useChild } from '../../common/hooks/useChild';
import { NoScenes } from '../components/NoScenes';
import { SceneDialog } from '../components/SceneDialog';
import { useNewScene } from '../hooks/useNewScene';
import { useSceneRow } from '../hooks/useSceneRow';
import { useSceneIds } from '../hooks/useSceneSummary';
import { useUndoableDrop } from '../hooks/useUndoableDrop';

function SceneRow({ id, sorting }: SortableRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <SortableRow
      {...useSceneRow(id)}
      sorting={sorting}
      onPress={() => navigation.navigate('SceneEditor', { sceneId: id })}
    />
  );
}

export function ScenesScreen({ navigation }: ScreenProps<'Scenes'>): ReactNode {
  const { t } = useTranslation();
  const sceneIds = useSceneIds();
  const [managedId, setManagedId] = useState<string | null>(null);
  const { action, dialog } = useNewScene((sceneId) =>
    navigation.navigate('SceneEditor', { sceneId })
  );
  const move = useUndoableDrop(useChild().scenes.move);

  return (
    <Screen
      list
      header={<Header title={t('scenes.title')} />}
      footer={sceneIds.length > 0 && <Button {...action} />}
    >
      <SortableList
        ids={sceneIds}
        Row={SceneRow}
        onMove={move}
        onOptions={setManagedId}
        empty={<NoScenes />}
      />
      {dialog}
      {managedId && <SceneDialog sceneId={managedId} onClose={() => setManagedId(null)} />}
    </Screen>
  );
}
