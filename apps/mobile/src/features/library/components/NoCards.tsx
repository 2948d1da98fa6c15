import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type Action } from '../../../components/ui';

/** For a search that finds nothing or, with no query, an empty library. */
export function NoCards({ query, action }: { query: string; action?: Action }): ReactNode {
  const { t } = useTranslation();
  return query ? (
    <EmptyState icon="search" title={t('common.noMatch', { query })} action={action} />
  ) : (
    <EmptyState icon="photos" title={t('library.empty')} action={action} />
  );
}
