import { useCallback, useRef, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import DraggableFlatList, {
  type DraggableFlatListProps,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { space } from '../../theme';
import type { MenuItem } from './Dialog';
import { MOVES, type Sorting } from './SortableRow';

type Move = (id: string, to: number) => void;

/** Past the distance at which a list starts to scroll, so that scrolling never becomes a drag. */
const DRAG_FROM = 12;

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
  const list = useRef<FlatList<string>>(null);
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

  // The library measures rows against its frame, which in a browser changes with scrolling. Against
  // the scrolled content, they measure the same everywhere.
  const measureAgainstContent: DraggableFlatListProps<string>['onContainerLayout'] = ({
    containerRef,
  }) => {
    const scroller = list.current?.getNativeScrollRef() as
      (ScrollView & { getInnerViewRef(): unknown }) | null;
    Object.assign(containerRef, { current: scroller?.getInnerViewRef() ?? containerRef.current });
  };

  return (
    <DraggableFlatList
      ref={list}
      data={ids}
      keyExtractor={String}
      renderItem={renderItem}
      onDragEnd={({ from, to }) => onMove(ids[from] ?? '', to)}
      onContainerLayout={measureAgainstContent}
      activationDistance={DRAG_FROM}
      windowSize={7}
      ListEmptyComponent={empty}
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
