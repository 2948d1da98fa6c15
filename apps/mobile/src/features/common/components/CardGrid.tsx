import type { Card } from '@cardlark/protocol';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { space } from '../../../theme';
import { useListReset } from '../hooks/useListReset';

interface GridProps {
  cards: readonly Card[];
  columns: number;
  Cell: ComponentType<{ card: Card }>;
}

function inRows(cards: readonly Card[], columns: number): Card[][] {
  return Array.from({ length: Math.ceil(cards.length / columns) }, (_, row) =>
    cards.slice(row * columns, (row + 1) * columns)
  );
}

function sameRow(before: GridProps, after: GridProps): boolean {
  return before.columns === after.columns && shallow(before.cards, after.cards);
}

const GridRow = memo(function GridRow({ cards, columns, Cell }: GridProps): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, column) => {
        const card = cards[column];
        return (
          <View key={column} style={styles.cell}>
            {card && <Cell card={card} />}
          </View>
        );
      })}
    </View>
  );
}, sameRow);

/** A few cards in rows, all mounted. */
export function SmallCardGrid({ cards, ...grid }: GridProps): ReactNode {
  return (
    <View>
      {inRows(cards, grid.columns).map((row, index) => (
        <GridRow key={index} cards={row} {...grid} />
      ))}
    </View>
  );
}

interface CardGridProps extends GridProps {
  empty?: ReactElement;
  /** The grid returns to its top whenever this changes. */
  subject?: string;
}

/** Any number of cards in rows. Only those near the screen are mounted. */
export function CardGrid({ cards, empty, subject, ...grid }: CardGridProps): ReactNode {
  const rows = useMemo(() => inRows(cards, grid.columns), [cards, grid.columns]);
  return (
    <FlashList
      {...useListReset<Card[]>(subject)}
      data={rows}
      renderItem={({ item }) => <GridRow cards={item} {...grid} />}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of a floating button.
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: 88 },
  row: { flexDirection: 'row' },
  cell: { flex: 1, padding: space.xs },
});
