import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** False on small phones, where a full-screen layout has to be more compact. */
export function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
