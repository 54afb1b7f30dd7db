import { captureRef } from 'react-native-view-shot';
import type { ViewSharer } from '@/lib/device/viewSharer';

/** Downloads the image in place of opening a share sheet. */
export const previewViewSharer: ViewSharer = {
  async shareAsImage(view, fileName) {
    const link = document.createElement('a');
    link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
    link.download = `${fileName}.png`;
    link.click();
  },
};
