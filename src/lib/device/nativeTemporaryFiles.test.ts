import { File, Paths } from 'expo-file-system';
import { getTemporaryFile, nativeTemporaryFiles } from './nativeTemporaryFiles';

test('deleteAll deletes the temporary files, and can be repeated', () => {
  const file = getTemporaryFile('log.csv');
  file.write('a,b');

  nativeTemporaryFiles.deleteAll();
  nativeTemporaryFiles.deleteAll();

  expect(file.exists).toBe(false);
});

test('deleteFile deletes a file in the cache directory, and can be repeated', () => {
  const file = getTemporaryFile('photo.jpg');
  file.write('jpeg');

  nativeTemporaryFiles.deleteFile(file.uri);
  nativeTemporaryFiles.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});

test('deleteFile keeps a file outside the cache directory', () => {
  const file = new File(Paths.document, 'photo.jpg');
  file.write('jpeg');

  nativeTemporaryFiles.deleteFile(file.uri);

  expect(file.exists).toBe(true);
});
