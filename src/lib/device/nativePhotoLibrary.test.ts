import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { nativePhotoLibrary } from './nativePhotoLibrary';
import { nativeTemporaryFiles } from './nativeTemporaryFiles';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => {
    const result = new File(Paths.cache, 'result.jpg');
    result.write('jpeg');
    return { uri: result.uri };
  });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, image };
}

function createCachedOriginal(): File {
  const original = new File(Paths.cache, 'original.heic');
  original.write('heic');
  return original;
}

test.each([
  [8064, 6048, [[{ width: 2048 }]]],
  [1179, 2556, [[{ height: 2048 }]]],
  [2048, 1000, []],
])('a %i×%i image is resized with %j', async (width, height, expectedCalls) => {
  const { context } = mockImage(width, height);

  await nativePhotoLibrary.convertPhoto('file:///cache/original.heic');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a small PNG is still saved as JPEG', async () => {
  const { image } = mockImage(400, 200);

  const uri = await nativePhotoLibrary.convertPhoto('file:///cache/screenshot.png');

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(await new File(uri).text()).toBe('jpeg');
});

test('the result is deleted with the temporary files', async () => {
  mockImage(400, 200);
  const uri = await nativePhotoLibrary.convertPhoto('file:///cache/screenshot.png');

  nativeTemporaryFiles.deleteAll();

  expect(new File(uri).exists).toBe(false);
});

test('the cached original is deleted', async () => {
  mockImage(400, 200);
  const original = createCachedOriginal();

  await nativePhotoLibrary.convertPhoto(original.uri);

  expect(original.exists).toBe(false);
});

test('the cached original is also deleted when the conversion fails', async () => {
  mockImage(400, 200).image.saveAsync.mockRejectedValue(new Error('Disk full.'));
  const original = createCachedOriginal();

  await expect(nativePhotoLibrary.convertPhoto(original.uri)).rejects.toThrow('Disk full.');

  expect(original.exists).toBe(false);
});

test('a cancelled picker gives no photos', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoLibrary.pickPhotos(5)).toEqual([]);
});

test('the picker is limited to the free slots', async () => {
  const assets = [{ uri: 'file:///cache/a.heic', width: 1, height: 1 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await nativePhotoLibrary.pickPhotos(2)).toEqual(['file:///cache/a.heic']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], selectionLimit: 2 }),
  );
});
