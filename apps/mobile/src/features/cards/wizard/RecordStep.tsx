import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import type { Draft } from '../../../sync/types';
import { useChild, useMediaPath } from '../../common/hooks/useChild';
import { SoundRecorder } from '../components/SoundRecorder';
import { useRecorder } from '../hooks/useRecorder';
import { useGoToStep, WizardStep } from './WizardStep';

export function RecordStep({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const child = useChild();
  const goTo = useGoToStep();
  const take = useMediaPath(draft.sound);
  // A take that Back cuts short is better than none, but must not replace a whole one.
  const recorder = useRecorder((path) => child.draft.attach('sound', path), {
    keepOnLeaving: !take,
  });
  const next = (
    <Button
      variant={take ? 'primary' : 'outline'}
      title={take ? t('common.next') : t('wizard.skipSound')}
      disabled={recorder.busy}
      onPress={() => goTo('done')}
    />
  );
  return (
    <WizardStep step="record" footer={next}>
      <SoundRecorder image={draft.image ?? undefined} take={take} recorder={recorder} />
    </WizardStep>
  );
}
