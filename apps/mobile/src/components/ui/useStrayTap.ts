import { useId } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const DOUBLE_TAP = { ms: 350, points: 20 };

let last = { control: '', pageX: 0, pageY: 0, timeStamp: -Infinity };

/**
 * Tells whether a tap is the second of a double tap that began on another control. This one came
 * under the finger in between, as a dialog's Delete does, and so was not aimed at.
 */
export function useStrayTap(): (event: GestureResponderEvent) => boolean {
  const control = useId();
  return (event) => follow(control, event);
}

function follow(control: string, { nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  const { pageX, pageY, detail }: NativeTouchEvent & { detail?: number } = nativeEvent;
  const before = last;
  last = { control, pageX, pageY, timeStamp };
  // A key or a screen reader presses without a place, and a browser says when a click is a first.
  if (!pageX || detail === 1) return false;
  return (
    control !== before.control &&
    timeStamp - before.timeStamp < DOUBLE_TAP.ms &&
    Math.hypot(pageX - before.pageX, pageY - before.pageY) < DOUBLE_TAP.points
  );
}
