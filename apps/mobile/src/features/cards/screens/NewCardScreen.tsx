import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { useChild, useChildState } from '../../common/hooks/useChild';
import { LeaveGuard } from '../../common/components/LeaveGuard';
import { DoneStep } from '../wizard/DoneStep';
import { PictureSteps } from '../wizard/PictureSteps';
import { RecordStep } from '../wizard/RecordStep';
import { UnfinishedDialog } from '../wizard/UnfinishedDialog';

const STEPS = { photo: PictureSteps, crop: PictureSteps, record: RecordStep, done: DoneStep };

/** Shows the child's stored draft, and closes when there is none left. */
export function NewCardScreen({ navigation, route }: ScreenProps<'NewCard'>): ReactNode {
  const { t } = useTranslation();
  const child = useChild();
  const draft = useChildState((state) => state.draft);
  const newIn = route.params?.newIn;
  const Step = STEPS[draft?.step ?? 'photo'];
  return (
    <>
      {draft && <Step draft={draft} />}
      {draft && newIn && (
        <UnfinishedDialog
          draft={draft}
          sceneIds={newIn}
          onClose={() => navigation.setParams({ newIn: undefined })}
        />
      )}
      <LeaveGuard
        unsaved={Boolean(draft?.photo)}
        done={!draft}
        title={t('wizard.discardTitle')}
        text={t('wizard.discardText')}
        onDiscard={child.draft.discard}
      />
    </>
  );
}
