import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from './fileSharer';

const SHARE_OPTIONS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

const getDirectory = () => new Directory(Paths.cache, 'exports');

export const nativeFileSharer: FileSharer = {
  // The file stays afterwards, because an Android app may read it once the sheet has closed.
  async shareFile({ name, type, content }) {
    const file = new File(getDirectory(), `${name}.${type}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, SHARE_OPTIONS[type]);
  },

  deleteSharedFiles() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
