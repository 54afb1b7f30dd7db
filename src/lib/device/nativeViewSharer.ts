import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { getTemporaryFile } from './nativeTemporaryFiles';
import type { ViewSharer } from './viewSharer';

export const nativeViewSharer: ViewSharer = {
  async shareAsImage(view, fileName) {
    // A `tmpfile` result has a random name, and lies in a directory that no cleanup covers.
    const content = await captureRef(view, { format: 'png', result: 'base64' });
    const file = getTemporaryFile(`${fileName}.png`);
    file.create({ overwrite: true });
    file.write(content, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
