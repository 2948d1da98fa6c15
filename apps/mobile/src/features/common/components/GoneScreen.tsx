import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../../../components/ui';

/** In place of a screen whose card or scene has been deleted. */
export function GoneScreen({ kind }: { kind: 'card' | 'scenes' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t(`${kind}.title`)} />}>
      <EmptyState icon="trash" tone="neutral" title={t(`${kind}.gone`)} />
    </Screen>
  );
}
