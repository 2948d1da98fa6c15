import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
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
import { useAttempt, useOfferUndo } from '../../common/hooks/useAttempt';
import { useChild } from '../../common/hooks/useChild';
import { NoScenes } from '../components/NoScenes';
import { SceneDialog } from '../components/SceneDialog';
import { useNewScene } from '../hooks/useNewScene';
import { useSceneRow } from '../hooks/useSceneRow';
import { useSceneIds } from '../hooks/useSceneSummary';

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
  const { scenes, store } = useChild();
  const offerUndo = useOfferUndo();
  const attempt = useAttempt();
  const sceneIds = useSceneIds();
  const [managedId, setManagedId] = useState<string | null>(null);
  const { action, dialog } = useNewScene((sceneId) =>
    navigation.navigate('SceneEditor', { sceneId })
  );
  const move = useCallback(
    (id: string, to: number) =>
      attempt(() => {
        const name = store.getState().library.scenes.get(id)?.name;
        const undo = scenes.move(id, to);
        if (undo) offerUndo(t('editor.moved', { name }), undo);
      }),
    [t, attempt, offerUndo, store, scenes]
  );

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
