import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  LiveText,
  Screen,
  SearchField,
  Stack,
} from '../../../components/ui';
import { radius, size, space, themedStyles } from '../../../theme';
import { useNewCard } from '../../cards/hooks/useNewCard';
import { CardGrid } from '../../common/components/CardGrid';
import { LibraryCard } from '../components/LibraryCard';
import { NoCards } from '../components/NoCards';
import { SceneFilter } from '../components/SceneFilter';
import { useCardFilters } from '../hooks/useCardFilters';
import { useCardSearch } from '../hooks/useCardSearch';

const LEAST_CARD_WIDTH = 105;

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    2,
    Math.floor(Math.min(width, size.column) / (LEAST_CARD_WIDTH * fontScale))
  );
  const [query, setQuery] = useState('');
  const [filterId, setFilterId] = useState('');
  const filters = useCardFilters();
  const filter = filters.find(({ id }) => id === filterId) ?? filters[0];
  const matches = useCardSearch(query);
  const cards = useMemo(() => filter.keeps?.(matches) ?? matches, [filter, matches]);

  const action = filter.keeps && { title: t('library.showAll'), onPress: () => setFilterId('') };
  const empty =
    action && !query ? (
      <EmptyState icon="filter" title={t('library.emptyFilter')} action={action} />
    ) : (
      <NoCards query={query} action={action} />
    );

  const top = (
    <>
      <SearchField testID="library-search" label={t('library.search')} onSearch={setQuery} />
      <Stack wrap spread gap="xs">
        <SceneFilter filters={filters} value={filter} onChange={setFilterId} />
        <LiveText variant="label" colour="secondary">
          {t('common.cards', { count: cards.length })}
        </LiveText>
      </Stack>
    </>
  );
  return (
    <Screen list header={<Header title={t('library.title')} />} top={top}>
      <CardGrid
        cards={cards}
        columns={columns}
        subject={`${filter.id} ${query}`}
        Cell={LibraryCard}
        empty={empty}
      />
      <View style={useStyles().floating}>
        <Button {...useNewCard()} />
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  floating: {
    position: 'absolute',
    end: space.gutter,
    bottom: space.lg,
    maxWidth: '88%',
    borderRadius: radius.control,
    boxShadow: shadows.raised,
  },
}));
