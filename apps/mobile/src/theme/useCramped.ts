import { useWindowDimensions } from 'react-native';

const LEAST_ROOMY_WIDTH = 240;

/** The text is so large for this screen that it needs the room of whatever is beside it. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_ROOMY_WIDTH;
}
