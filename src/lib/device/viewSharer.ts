import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewSharer {
  /** Opens the share sheet with a PNG of `view`, which must set `collapsable={false}`. */
  shareAsImage(view: RefObject<View | null>, fileName: string): Promise<void>;
}
