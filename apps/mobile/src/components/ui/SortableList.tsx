import { useCallback, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { space } from '../../theme';
import type { MenuItem } from './Dialog';
import { MOVES, type Sorting } from './SortableRow';
import { useDragging } from './useDragging';

type Move = (id: string, to: number) => void;

export interface SortableRowProps {
  id: string;
  sorting: Sorting;
}

/** Keep `Row`, `onMove` and `onOptions` stable, or every row is drawn again on each change. */
interface SortableListProps {
  ids: string[];
  Row: ComponentType<SortableRowProps>;
  onMove: Move;
  onOptions: (id: string) => void;
  empty: ReactElement;
}

export function SortableList({ ids, Row, onMove, onOptions, empty }: SortableListProps): ReactNode {
  const dragging = useDragging((from, to) => onMove(ids[from] ?? '', to));
  const renderItem = useCallback(
    ({ item: id, drag, isActive, getIndex }: RenderItemParams<string>) => {
      const moveBy = (places: number): void => onMove(id, (getIndex() ?? 0) + places);
      return (
        <Row
          id={id}
          sorting={{ lifted: isActive, drag, moveBy, showOptions: () => onOptions(id) }}
        />
      );
    },
    [Row, onMove, onOptions]
  );

  return (
    <DraggableFlatList
      {...dragging}
      data={ids}
      keyExtractor={String}
      renderItem={renderItem}
      ListEmptyComponent={empty}
      // A dialog that `empty` opens would lose its first tap to the list.
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      containerStyle={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

/** For a row's menu: where the row is, and the ways to move it without a drag. */
export function useMoveItems(
  ids: readonly string[],
  id: string,
  onMove: Move
): { place: string; items: MenuItem[] } {
  const { t } = useTranslation();
  const index = ids.indexOf(id);
  return {
    place: t('common.position', { position: index + 1, total: ids.length }),
    items: MOVES.map(({ icon, key, places }) => ({
      icon,
      title: t(key),
      disabled: !ids[index + places],
      onPress: () => onMove(id, index + places),
    })),
  };
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
