import { liveCards, nameKey } from '@cardlark/protocol';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useChildState } from '../../common/hooks/useChild';

/** Warns of a label that another card has. Such a label is still allowed. */
export function useDuplicateHint(ownId?: string): (label: string) => string | undefined {
  const { t } = useTranslation();
  const cards = useChildState(({ library }) => library.cards);
  const taken = useMemo(
    () =>
      new Set(
        liveCards({ cards })
          .filter(({ id }) => id !== ownId)
          .map(({ label }) => nameKey(label))
      ),
    [cards, ownId]
  );
  return (label) => (taken.has(nameKey(label)) ? t('card.duplicate') : undefined);
}
