import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type ScrollView } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { State, type FlatList } from 'react-native-gesture-handler';
import { size, space } from '../../theme';
import { useRightToLeft } from './Direction';

type ListProps = Partial<DraggableFlatListProps<string>>;
type DragValues = Parameters<NonNullable<ListProps['onAnimValInit']>>[0];

/** Over the handles a drag begins before scrolling can, and elsewhere it never does. */
const HANDLES = { width: space.gutter + size.touch + 1, dragFrom: 2 };
/** A row that is held this near an edge scrolls the list, at up to so many points a frame. */
const EDGE = { points: 48, speed: 10 };
/** The move is stored when the row has settled, so that has to be quick. */
const SETTLING = { mass: 0.2, stiffness: 600, damping: 22, energyThreshold: 1e-3 };

const CUT_SHORT: State[] = [State.CANCELLED, State.FAILED];

/** So many screens of rows are mounted on each side of the visible ones. */
const SPARE_SCREENS = 3;

/** The props that make the draggable list drop a row only where it was put. */
export function useDragging(
  onDrop: (from: number, to: number) => void
): ListProps & { ref: RefObject<FlatList<string> | null> } {
  const ref = useRef<FlatList<string>>(null);
  const values = useRef<DragValues>(null);
  const frame = useRef(0);
  const [screensDragged, setScreensDragged] = useState(0);
  const stopScrolling = (): void => cancelAnimationFrame(frame.current);
  useEffect(() => stopScrolling, []);

  function keepScrolling(): void {
    stopScrolling();
    frame.current = requestAnimationFrame(keepScrolling);
    const step = values.current ? scrollStep(values.current) : 0;
    if (!values.current || step === 0) return;
    const { scrollOffset, autoScrollDistance, containerSize } = values.current;
    ref.current?.scrollToOffset({ offset: scrollOffset.value + step, animated: false });
    setScreensDragged(Math.floor(Math.abs(autoScrollDistance.value) / containerSize.value));
  }

  return {
    ref,
    // The row under the finger is drawn from its old place, which has to stay mounted.
    windowSize: 1 + 2 * Math.max(SPARE_SCREENS, screensDragged + 2),
    activationDistance: HANDLES.dragFrom,
    dragHitSlop: { ...(useRightToLeft() ? { right: 0 } : { left: 0 }), width: HANDLES.width },
    animationConfig: SETTLING,
    // The library's own scrolling starts at the mere touch of a handle, which moves that row.
    autoscrollThreshold: -1,
    onAnimValInit: (all) => (values.current = all),
    onDragBegin: keepScrolling,
    onRelease: stopScrolling,
    onDragEnd({ from, to }) {
      setScreensDragged(0);
      if (!values.current) return;
      const { activeIndexAnim, touchTranslate, panGestureState } = values.current;
      // The library also drops a row when the system takes the touch away, as for a call.
      const cancelled = CUT_SHORT.includes(panGestureState.value);
      if (!cancelled && touchTranslate.value !== 0 && from !== to) return onDrop(from, to);
      // The library lets go of a row only when the list changes.
      activeIndexAnim.value = -1;
      touchTranslate.value = 0;
    },
    // A row whose touch was cancelled before it moved stays lifted, and stops the list scrolling.
    onTouchEnd() {
      if (values.current?.touchTranslate.value === 0)
        values.current.isTouchActiveNative.value = false;
    },
    // Only rows in view make way, and in a browser a row that has moved never counts as in view.
    onViewableItemsChanged() {
      if (Platform.OS !== 'web' || !values.current) return;
      values.current.viewableIndexMin.value = 0;
      values.current.viewableIndexMax.value = Infinity;
    },
    // The library measures rows against its frame, which in a browser changes with scrolling.
    // Against the scrolled content, they measure the same everywhere.
    onContainerLayout({ containerRef }) {
      const scroller = ref.current?.getNativeScrollRef() as
        (ScrollView & { getInnerViewRef(): unknown }) | null;
      Object.assign(containerRef, { current: scroller?.getInnerViewRef() ?? containerRef.current });
    },
  };
}

/** Only towards the edge that the finger has moved to. */
function scrollStep({
  isDraggingCell,
  touchTranslate,
  hoverOffset,
  scrollOffset,
  containerSize,
  activeCellSize,
}: DragValues): number {
  const way = isDraggingCell.value ? Math.sign(touchTranslate.value) : 0;
  const above = hoverOffset.value - scrollOffset.value;
  const gap = way < 0 ? above : containerSize.value - activeCellSize.value - above;
  return way * Math.round(EDGE.speed * Math.max(0, Math.min(1, 1 - gap / EDGE.points)));
}
