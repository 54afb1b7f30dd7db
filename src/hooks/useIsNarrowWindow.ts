import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 350;

/** True when a line holds few characters: on a small phone, or with large text on any phone. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_WINDOW_WIDTH;
}
