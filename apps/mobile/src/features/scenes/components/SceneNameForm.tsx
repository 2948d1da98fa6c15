import { isSceneNameTaken, type Scene } from '@cardlark/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameForm } from '../../common/components/DialogForms';
import { useChildState } from '../../common/hooks/useChild';

interface SceneNameFormProps {
  /** Absent for a new scene. */
  scene?: Scene;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function SceneNameForm({ scene, ...form }: SceneNameFormProps): ReactNode {
  const { t } = useTranslation();
  const scenes = useChildState(({ library }) => library.scenes);
  return (
    <NameForm
      label={t('scenes.name')}
      initial={scene?.name}
      submitTitle={scene ? undefined : t('scenes.create')}
      isTaken={(name) => isSceneNameTaken({ scenes }, name, scene?.id)}
      {...form}
    />
  );
}
