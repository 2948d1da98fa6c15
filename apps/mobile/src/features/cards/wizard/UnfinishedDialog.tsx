import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Dialog, Stack, Text } from '../../../components/ui';
import type { Draft } from '../../../sync/types';
import { Picture } from '../../common/components/CardPicture';
import { useChild, useMediaPath } from '../../common/hooks/useChild';
import { useSubmit } from '../../common/hooks/useSubmit';

interface UnfinishedDialogProps {
  draft: Draft;
  /** The scenes that the new card was meant for. */
  sceneIds: readonly string[];
  onClose: () => void;
}

/** For "New card" while another is unfinished, whose sound and label must not end up on the new one. */
export function UnfinishedDialog({ draft, sceneIds, onClose }: UnfinishedDialogProps): ReactNode {
  const { t } = useTranslation();
  const child = useChild();
  const { submit, failure } = useSubmit(() => child.draft.begin(sceneIds), onClose);
  return (
    <Dialog title={t('wizard.unfinished')} onClose={onClose}>
      <Stack centred>
        <Picture path={useMediaPath(draft.image) ?? draft.photo} width={140} />
        {draft.label !== '' && (
          <Text variant="strong" centred>
            {draft.label}
          </Text>
        )}
      </Stack>
      {failure && <Banner tone="danger" text={failure} />}
      <Button title={t('wizard.resume')} onPress={onClose} />
      <Button variant="plainDanger" title={t('wizard.startAfresh')} onPress={submit} />
    </Dialog>
  );
}
