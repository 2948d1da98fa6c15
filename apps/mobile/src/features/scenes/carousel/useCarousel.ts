import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  Easing,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timing } from '../../../theme';
import { landingTile } from './landing';

/** A finger that moves less than this, in points, is tapping. */
export const TAP_SLOP = 10;
/** Past either end, the tiles follow only this share of the finger. */
const STRETCH = 0.25;
const SNAP = { duration: timing.normal, easing: Easing.out(Easing.cubic) };

interface CarouselOptions {
  ids: readonly string[];
  /** The tile to rest on whenever no finger is down. */
  restId: string | null;
  /** Points from one tile to the next: negative when later tiles lie to the left. */
  step: number;
  /** Keep it stable. It is called only for a release on another tile. */
  onRelease: (id: string) => void;
}

interface Carousel {
  /** The tiles as they were when the finger came down. */
  readonly ids: readonly string[];
  /** In tiles. */
  readonly position: SharedValue<number>;
  readonly nearest: number;
  readonly pan: PanGesture;
  /** Whether the latest touch became a drag. */
  readonly dragged: SharedValue<boolean>;
}

export function useCarousel({ ids: liveIds, restId, step, onRelease }: CarouselOptions): Carousel {
  const [held, setHeld] = useState(false);
  const [releases, setReleases] = useState(0);
  const [ids, setIds] = useState(liveIds);
  if (!held && ids !== liveIds) setIds(liveIds);

  const rest = Math.max(0, ids.indexOf(restId ?? ''));
  const [nearest, setNearest] = useState(rest);
  const position = useSharedValue(rest);
  const from = useSharedValue(rest);
  const lastMove = useSharedValue(0);
  const touching = useSharedValue(false);
  const dragged = useSharedValue(false);

  useAnimatedReaction(
    () => Math.round(position.get()),
    (tile, before) => tile !== before && scheduleOnRN(setNearest, tile)
  );

  // Following only moves the tiles. Nothing but a release or a tap ever chooses one.
  const shownIds = useRef(ids);
  useEffect(() => {
    if (held || touching.get()) return;
    const jumps = shownIds.current !== ids || Math.abs(position.get() - rest) > 2;
    shownIds.current = ids;
    position.set(jumps ? rest : withTiming(rest, SNAP));
  }, [held, releases, ids, rest, position, touching]);

  const pan = useMemo(() => {
    const letGo = (tile: number | null): void => {
      const id = tile === null ? undefined : ids[tile];
      if (id) onRelease(id);
      setHeld(false);
      setReleases((count) => count + 1);
    };
    const tileCount = ids.length;

    return Gesture.Pan()
      .activeOffsetX([-TAP_SLOP, TAP_SLOP])
      .failOffsetY([-TAP_SLOP * 1.5, TAP_SLOP * 1.5])
      .onBegin(() => {
        touching.set(true);
        dragged.set(false);
        scheduleOnRN(setHeld, true);
      })
      .onStart(() => {
        cancelAnimation(position);
        from.set(position.get());
        dragged.set(true);
      })
      .onChange(({ translationX, changeX }) => {
        if (changeX !== 0) lastMove.set(changeX);
        const wanted = from.get() - translationX / step;
        const within = Math.max(0, Math.min(tileCount - 1, wanted));
        position.set(within + (wanted - within) * STRETCH);
      })
      .onFinalize(({ translationX, velocityX }, released) => {
        const forward = -Math.sign(step);
        const release = {
          from: from.get(),
          distance: translationX * forward,
          velocity: velocityX * forward,
          lastMove: lastMove.get() * forward,
          tileStep: Math.abs(step),
          tileCount,
        };
        const tile = released ? landingTile(release) : null;
        if (dragged.get()) position.set(withTiming(tile ?? Math.round(from.get()), SNAP));
        touching.set(false);
        scheduleOnRN(letGo, tile);
      });
  }, [ids, step, onRelease, position, from, lastMove, touching, dragged]);

  return { ids, position, nearest, pan, dragged };
}
