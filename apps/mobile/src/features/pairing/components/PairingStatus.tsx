import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { describeError } from '../../common/hooks/useAttempt';
import type { PairingProblem } from '../hooks/usePairing';

interface PairingStatusProps {
  busy?: boolean;
  problem?: PairingProblem;
  onRetry?: () => void;
}

export function PairingStatus({ busy, problem, onRetry }: PairingStatusProps): ReactNode {
  const { t } = useTranslation();
  if (busy) return <Banner tone="info" icon="searching" text={t('pairing.searching')} />;
  if (!problem) return null;
  return (
    <Banner
      tone="danger"
      text={typeof problem === 'string' ? t(`pairing.${problem}`) : describeError(t, problem.error)}
      hint={
        problem === 'notFound' || problem === 'expired' ? t(`pairing.${problem}Hint`) : undefined
      }
      action={onRetry && { title: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
