import { createParkPhoto } from '@dev/memory-api/community';
import { renderWithPark } from '@dev/testing/community';
import { pressButton } from '@dev/testing/pressButton';
import { screen } from '@testing-library/react-native';
import { ParkGalleryScreen } from './ParkGalleryScreen';

test('opens the viewer on the pressed photo and marks the rider’s own', async () => {
  const photos = [createParkPhoto('first'), createParkPhoto('second', true)];
  const { onNavigate } = await renderWithPark(ParkGalleryScreen, { records: { photos } });

  await pressButton('Open photo 2');

  expect(onNavigate).toHaveBeenCalledWith('PhotoViewer', {
    photoIds: ['first', 'second'],
    ownPhotoIds: ['second'],
    initialIndex: 1,
  });
});

test('shows an added photo while it waits in the outbox', async () => {
  await renderWithPark(ParkGalleryScreen);

  await pressButton('Add photo');
  await pressButton(/library/i);

  expect(await screen.findByText('1 photo is waiting to upload.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open photo 1, not uploaded yet')).toBeOnTheScreen();
});
