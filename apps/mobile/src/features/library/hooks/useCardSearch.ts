import { liveCards, type Card } from '@cardlark/protocol';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { searchIn } from '../../../localization/search';
import { useChildState } from '../../shared/hooks/useChild';

interface CardSearch {
  /** Sorted by label, as the phone's language sorts. */
  readonly matches: readonly Card[];
  /** The query that `matches` answers. It may trail the typing by a moment. */
  readonly query: string;
}

export function useCardSearch(typed: string): CardSearch {
  const { language } = useTranslation().i18n;
  const cards = useChildState(({ library }) => library.cards);
  const query = useDeferredValue(typed.trim());
  const search = useMemo(() => {
    const collator = new Intl.Collator(language, { numeric: true });
    const sorted = liveCards({ cards }).sort((a, b) => collator.compare(a.label, b.label));
    return searchIn(sorted, ({ label }) => label);
  }, [cards, language]);
  return useMemo(() => ({ matches: search(query), query }), [search, query]);
}
