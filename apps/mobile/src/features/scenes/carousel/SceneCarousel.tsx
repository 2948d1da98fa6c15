import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useRightToLeft } from '../../../components/ui';
import { size, space } from '../../../theme';
import { useChildState } from '../../common/hooks/useChild';
import { SceneTile } from './SceneTile';
import { TAP_SLOP, useCarousel } from './useCarousel';

/** The rest of the width is where the neighbours peek in. */
const TILE_SHARE = 0.76;
/** Tiles mounted on each side of the nearest. */
const NEIGHBOURS = 2;

export function SceneCarousel({
  sceneIds,
  onChoose,
}: {
  sceneIds: readonly string[];
  onChoose: (sceneId: string) => void;
}): ReactNode {
  const width = Math.min(useWindowDimensions().width, size.column);
  const tileStep = Math.round(width * TILE_SHARE);
  const step = useRightToLeft() ? -tileStep : tileStep;
  const restId = useChildState(({ library }) => library.settings.activeSceneId);
  const { ids, position, nearest, pan, dragged } = useCarousel({
    ids: sceneIds,
    restId,
    step,
    onRelease: onChoose,
  });
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * step }] }));

  // A finger that slides about inside a tile still counts as a press, but it is no tap.
  const down = useRef({ pageX: 0, pageY: 0 });
  const pressIn = useCallback(({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    down.current = { pageX, pageY };
  }, []);
  const press = useCallback(
    (sceneId: string, { nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
      const byFinger = Boolean(pageX);
      const slid =
        dragged.get() ||
        Math.hypot(pageX - down.current.pageX, pageY - down.current.pageY) >= TAP_SLOP;
      if (!byFinger || !slid) onChoose(sceneId);
    },
    [dragged, onChoose]
  );

  // A browser scrolls a tile into view when the keyboard reaches it, on top of our own sliding.
  const frame = useRef<View & { scrollLeft?: number }>(null);
  useEffect(() => {
    if (frame.current?.scrollLeft) frame.current.scrollLeft = 0;
  }, [nearest]);

  const first = Math.max(0, Math.min(nearest, ids.length - 1) - NEIGHBOURS);
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View ref={frame} testID="scene-carousel" collapsable={false} style={styles.window}>
        <Animated.View
          style={[
            styles.track,
            {
              width: width + ids.length * tileStep,
              paddingStart: (width - tileStep) / 2 + first * tileStep,
            },
            sliding,
          ]}
        >
          {ids.slice(first, nearest + NEIGHBOURS + 1).map((id) => (
            <SceneTile key={id} sceneId={id} width={tileStep} onPressIn={pressIn} onPress={press} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { marginHorizontal: -space.gutter, overflow: 'hidden' },
  // Without the hint, a browser paints the tiles again for every frame of a drag.
  track: { flexDirection: 'row', ...Platform.select({ web: { willChange: 'transform' } }) },
});
