import { Directory, File, Paths } from 'expo-file-system';
import type { TemporaryFiles } from './temporaryFiles';

const getDirectory = () => new Directory(Paths.cache, 'temporary');

/** Returns a file, not yet written, that `deleteAll` covers. */
export function getTemporaryFile(name: string): File {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name);
}

export const nativeTemporaryFiles: TemporaryFiles = {
  deleteFile(uri) {
    // A picker may return the URI of the rider's own file, which is outside the cache directory.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  deleteAll() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
