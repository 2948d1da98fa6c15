import { liveCards, type Card } from '@cardlark/protocol';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { searchIn } from '../../../localization/search';
import { useChildState } from '../../common/hooks/useChild';

/** The cards that match, sorted by label as the phone's language sorts. */
export function useCardSearch(query: string): Card[] {
  const { language } = useTranslation().i18n;
  const cards = useChildState(({ library }) => library.cards);

  const search = useMemo(() => {
    const collator = new Intl.Collator(language, { numeric: true });
    const sorted = liveCards({ cards }).sort((a, b) => collator.compare(a.label, b.label));
    return searchIn(sorted, ({ label }) => label);
  }, [cards, language]);
  return useMemo(() => search(query), [search, query]);
}
