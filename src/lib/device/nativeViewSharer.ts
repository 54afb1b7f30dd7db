import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { ViewSharer } from './viewSharer';

export const nativeViewSharer: ViewSharer = {
  // The capture is not released: on Android the receiving app reads it after the sheet closes.
  async shareAsImage(view, fileName) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile', fileName });
    // iOS returns a path and Android a file URL.
    const url = location.startsWith('/') ? `file://${location}` : location;
    await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
