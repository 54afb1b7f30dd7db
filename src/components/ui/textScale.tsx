import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** Scrolling content follows the system text size up to this factor. */
export const MAX_TEXT_SCALE = 2;
/** The limit for text that starts large or cannot scroll, and for layouts that stay in one row. */
export const LIMITED_TEXT_SCALE = 1.3;

export const MaxTextScaleContext = createContext(MAX_TEXT_SCALE);

/** Limits the text size in a fixed bar or a tile, which has no room to grow with it. */
export function LimitedText({ children }: { children: ReactNode }) {
  return <MaxTextScaleContext value={LIMITED_TEXT_SCALE}>{children}</MaxTextScaleContext>;
}

/** True when the system text size is so large that texts need a line each. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LIMITED_TEXT_SCALE;
}
