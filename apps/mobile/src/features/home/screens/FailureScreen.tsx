import { StorageFullError } from '@cardlark/protocol';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Stack } from '../../../components/ui';

export function FailureScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Stack fill centred>
        <EmptyState
          icon="warning"
          tone="warning"
          title={t('app.failedTitle')}
          text={error instanceof StorageFullError ? t('problem.full') : t('app.failedText')}
          action={{ title: t('common.tryAgain'), onPress: resetErrorBoundary }}
        />
      </Stack>
    </Screen>
  );
}
