import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChild, useChildState } from '../../common/hooks/useChild';
import { LeaveGuard } from '../components/LeaveGuard';
import { DoneStep } from '../wizard/DoneStep';
import { PictureSteps } from '../wizard/PictureSteps';
import { RecordStep } from '../wizard/RecordStep';

const STEPS = { photo: PictureSteps, crop: PictureSteps, record: RecordStep, done: DoneStep };

/** Shows the child's stored draft, and closes when there is none left. */
export function NewCardScreen(): ReactNode {
  const { t } = useTranslation();
  const child = useChild();
  const draft = useChildState((state) => state.draft);
  const Step = STEPS[draft?.step ?? 'photo'];
  return (
    <>
      {draft && <Step draft={draft} />}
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
