import { File, Paths } from 'expo-file-system';
import { nativePhotoStore } from './nativePhotoStore';

async function savePhotoFromCache(id: string): Promise<File> {
  const cacheFile = new File(Paths.cache, `${id}.jpg`);
  cacheFile.write('jpeg');
  await nativePhotoStore.savePhoto(id, cacheFile.uri);
  return cacheFile;
}

test('a saved photo leaves no copy in the cache', async () => {
  const cacheFile = await savePhotoFromCache('moved');

  expect(cacheFile.exists).toBe(false);
});

test('a saved photo is uploaded from the document directory', async () => {
  await savePhotoFromCache('kept');

  const uri = await nativePhotoStore.getPhotoUri('kept');
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await nativePhotoStore.createFormPart('kept')).toEqual({
    uri,
    name: 'kept.jpg',
    type: 'image/jpeg',
  });
});

test('a deleted photo has no form part, and can be deleted again', async () => {
  await savePhotoFromCache('deleted');

  await nativePhotoStore.deletePhoto('deleted');
  await nativePhotoStore.deletePhoto('deleted');

  await expect(nativePhotoStore.createFormPart('deleted')).rejects.toThrow('does not exist');
});
