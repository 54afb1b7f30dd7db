import { shareAsync } from 'expo-sharing';
import type { FileSharer } from './fileSharer';
import { getTemporaryFile } from './nativeTemporaryFiles';

const SHARE_OPTIONS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const nativeFileSharer: FileSharer = {
  // The file stays until the next start, because the receiving app may read it after this resolves.
  async shareFile({ name, type, content }) {
    const file = getTemporaryFile(`${name}.${type}`);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, SHARE_OPTIONS[type]);
  },
};
