import { File, Paths } from 'expo-file-system';
import { nativePhotoStore } from './nativePhotoStore';

async function savePhotoFromCache(id: string): Promise<File> {
  const cacheFile = new File(Paths.cache, `${id}.jpg`);
  cacheFile.write('jpeg');
  await nativePhotoStore.savePhoto(id, cacheFile.uri);
  return cacheFile;
}

test('a saved photo outlasts its cache file', async () => {
  const cacheFile = await savePhotoFromCache('kept');

  cacheFile.delete();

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
