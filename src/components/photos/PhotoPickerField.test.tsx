import { createTestPhotoLibrary } from '@dev/testing/photoDevices';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import type { PhotoLibrary } from '@/lib/device/photoLibrary';
import type { LocalPhoto } from '@/lib/offline/outboxTypes';
import { PhotoPickerField } from './PhotoPickerField';

function PhotoForm() {
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  return <PhotoPickerField photos={photos} onChange={setPhotos} />;
}

async function pickFromLibrary(photoLibrary: PhotoLibrary) {
  const { dependencies } = await renderScreen(PhotoForm, { dependencies: { photoLibrary } });
  fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  fireEvent.press(screen.getByRole('button', { name: 'Choose from library' }));
  return dependencies;
}

test('a picked photo can be removed', async () => {
  await pickFromLibrary(createTestPhotoLibrary());

  fireEvent.press(await screen.findByRole('button', { name: 'Remove photo 1' }));

  expect(screen.queryByLabelText('Photo 1 of 1')).toBeNull();
});

test('the file of a removed photo is deleted', async () => {
  const { temporaryFiles } = await pickFromLibrary(createTestPhotoLibrary({ uris: ['a', 'b'] }));

  fireEvent.press(await screen.findByRole('button', { name: 'Remove photo 2' }));

  expect(jest.mocked(temporaryFiles.deleteFile).mock.calls).toEqual([['b.jpg']]);
});

test('the files of an abandoned form are deleted', async () => {
  const { temporaryFiles } = await pickFromLibrary(createTestPhotoLibrary({ uris: ['a', 'b'] }));
  await screen.findByLabelText('Photo 2 of 2');

  screen.unmount();

  expect(jest.mocked(temporaryFiles.deleteFile).mock.calls).toEqual([['a.jpg'], ['b.jpg']]);
});

test('an unreadable image is reported and the others are kept', async () => {
  const convertPhoto = jest
    .fn()
    .mockRejectedValueOnce(new Error('Truncated'))
    .mockResolvedValue('b.jpg');

  await pickFromLibrary({ ...createTestPhotoLibrary({ uris: ['a', 'b'] }), convertPhoto });

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText(/A photo couldn’t be read/)).toBeOnTheScreen();
});

test('a refused library permission leads to Settings', async () => {
  await pickFromLibrary(createTestPhotoLibrary({ isGranted: false }));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
