import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, LiveText, ProgressBar, Screen, Stack } from '../../../components/ui';
import type { Draft } from '../../../sync/types';
import { useAttempt } from '../../common/hooks/useAttempt';
import { useChild } from '../../common/hooks/useChild';

const STEPS = ['photo', 'crop', 'record', 'done'] as const;

export function useGoToStep(): (step: Draft['step']) => void {
  const { draft } = useChild();
  const attempt = useAttempt();
  return (step) => attempt(() => draft.update({ step }));
}

/** The frame around each step: where the user is, and the ways back and out. */
export function WizardStep({
  step,
  footer,
  children,
}: {
  step: Draft['step'];
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const goTo = useGoToStep();
  const position = STEPS.indexOf(step) + 1;
  const previous = STEPS[position - 2];
  const header = (
    <Header
      title={t('wizard.title')}
      start={previous && { icon: 'back', title: t('common.back'), onPress: () => goTo(previous) }}
      end={{ icon: 'close', title: t('common.close'), onPress: goBack }}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Stack gap="sm">
        <LiveText urgent variant="label" colour="secondary">
          {t('wizard.step', { position, total: STEPS.length, step: t(`wizard.steps.${step}`) })}
        </LiveText>
        <ProgressBar label={t('wizard.title')} share={position / STEPS.length} />
      </Stack>
      {children}
    </Screen>
  );
}
