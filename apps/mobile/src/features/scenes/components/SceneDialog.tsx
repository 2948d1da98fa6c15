import { fallbackScene } from '@cardlark/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Menu, showToast, useMoveItems } from '../../../components/ui';
import { ConfirmForm } from '../../common/components/DialogForms';
import { useAttempt, useOfferUndo } from '../../common/hooks/useAttempt';
import { useChild, useChildState, useScene } from '../../common/hooks/useChild';
import { useSceneIds } from '../hooks/useSceneSummary';
import { SceneNameForm } from './SceneNameForm';

interface SceneDialogProps {
  sceneId: string;
  onClose: () => void;
  onDeleted?: () => void;
}

/** All that can be done to a scene as a whole. */
export function SceneDialog({ sceneId, onClose, onDeleted }: SceneDialogProps): ReactNode {
  const { t } = useTranslation();
  const { scenes, store } = useChild();
  const scene = useScene(sceneId);
  const attempt = useAttempt();
  const offerUndo = useOfferUndo();
  const [task, setTask] = useState<'menu' | 'rename' | 'delete'>('menu');
  const moves = useMoveItems(useSceneIds(), sceneId, (id, to) =>
    attempt(() => scenes.move(id, to))
  );
  const consequence = useChildState(({ library, name: child }) => {
    if (library.settings.activeSceneId !== sceneId) return undefined;
    const next = fallbackScene(library, sceneId);
    return next
      ? t('scenes.thenSeesScene', { child, name: next.name })
      : t('scenes.thenSeesAll', { child });
  });
  if (!scene) return null;
  const { name } = scene;

  function duplicate(): void {
    onClose();
    const copyId = scenes.duplicate(sceneId);
    const copy = store.getState().library.scenes.get(copyId);
    showToast({ tone: 'success', text: t('scenes.duplicated', { name: copy?.name }) });
  }

  function remove(): void {
    offerUndo(t('scenes.deleted', { name }), scenes.remove(sceneId));
    onDeleted?.();
  }

  const titles = {
    menu: name,
    rename: t('common.rename'),
    delete: t('scenes.deleteTitle', { name }),
  };
  return (
    <Dialog title={titles[task]} onClose={onClose}>
      {task === 'menu' && (
        <Menu
          status={moves.place}
          onClose={onClose}
          items={[
            { icon: 'rename', title: t('common.rename'), onPress: () => setTask('rename') },
            { icon: 'copy', title: t('scenes.duplicate'), onPress: () => attempt(duplicate) },
            ...moves.items,
            {
              icon: 'trash',
              title: t('common.delete'),
              danger: true,
              onPress: () => setTask('delete'),
            },
          ]}
        />
      )}
      {task === 'rename' && (
        <SceneNameForm
          scene={scene}
          onSubmit={(typed) => scenes.rename(sceneId, typed)}
          onClose={onClose}
        />
      )}
      {task === 'delete' && (
        <ConfirmForm
          text={t('scenes.deleteText')}
          warnings={[consequence]}
          confirmTitle={t('common.delete')}
          onConfirm={remove}
          onClose={onClose}
        />
      )}
    </Dialog>
  );
}
