import { LIMITS, liveScenes } from '@cardlark/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, showToast, type Action } from '../../../components/ui';
import { useChild } from '../../common/hooks/useChild';
import { SceneNameForm } from '../components/SceneNameForm';

/** The action that asks for a new scene's name, and its dialog, which the caller has to show. */
export function useNewScene(onCreated: (sceneId: string) => void): {
  action: Action;
  dialog: ReactNode;
} {
  const { t } = useTranslation();
  const child = useChild();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  function begin(): void {
    if (liveScenes(child.store.getState().library).length < LIMITS.scenes) setOpen(true);
    else showToast({ tone: 'danger', text: t('problem.tooManyScenes', { scenes: LIMITS.scenes }) });
  }

  return {
    action: { icon: 'plus', title: t('scenes.new'), onPress: begin },
    dialog: open && (
      <Dialog title={t('scenes.new')} onClose={close}>
        <SceneNameForm onSubmit={(name) => onCreated(child.scenes.create(name))} onClose={close} />
      </Dialog>
    ),
  };
}
