import { createSession } from '@dev/memory-api/sessions';
import { queueCheckIn, queuePhoto } from '@dev/testing/outboxFixtures';
import { renderSessionScreen } from '@dev/testing/renderSessionScreen';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { FlatList } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PhotoViewerScreen } from './PhotoViewerScreen';

const OWN_PHOTO = { photoIds: ['photo'], ownPhotoIds: ['photo'] };

async function deleteShownPhoto(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Delete photo' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
}

test('a photo is requested at full size with the rider’s token', async () => {
  await renderSessionScreen(PhotoViewerScreen, { params: OWN_PHOTO });

  expect(screen.UNSAFE_getByType(Image).props.source).toMatchObject({
    uri: 'https://api.rollcall.test/photos/photo?size=full',
    headers: { Authorization: expect.stringMatching(/^Bearer header\./) },
  });
});

test('another rider’s photo can be reported and not deleted', async () => {
  const params = { photoIds: ['photo', 'other'], ownPhotoIds: ['photo'], initialIndex: 1 };
  const { onNavigate } = await renderSessionScreen(PhotoViewerScreen, { params });

  fireEvent.press(screen.getByRole('button', { name: 'Report photo' }));

  expect(onNavigate).toHaveBeenCalledWith('ReportProblem', {
    targetType: 'photo',
    targetId: 'other',
  });
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

test('an uploaded photo is deleted on the server', async () => {
  const { records, onGoBack } = await renderSessionScreen(PhotoViewerScreen, {
    params: OWN_PHOTO,
    records: { sessions: [createSession({ photoIds: ['photo'] })] },
  });

  await deleteShownPhoto();

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(records.sessions[0]?.photoIds).toEqual([]);
});

test('a queued photo is deleted with no signal', async () => {
  const { photoStore, onGoBack } = await renderSessionScreen(PhotoViewerScreen, {
    params: OWN_PHOTO,
    isReachable: false,
    async prepareOutbox(outbox) {
      await queueCheckIn(outbox, 'session');
      await queuePhoto(outbox, 'photo', 'session');
    },
  });

  await deleteShownPhoto();

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(photoStore.files.size).toBe(0);
});

test('a photo that fails to load offers Retry', async () => {
  await renderSessionScreen(PhotoViewerScreen, { params: OWN_PHOTO });

  fireEvent(screen.UNSAFE_getByType(Image), 'error', { error: 'timeout' });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('a zoomed photo cannot be paged away', async () => {
  await renderSessionScreen(PhotoViewerScreen, { params: OWN_PHOTO });

  await act(async () => fireGestureHandler(getByGestureTestId('double-tap'), [{ x: 0, y: 0 }]));

  expect(screen.UNSAFE_getByType(FlatList).props.scrollEnabled).toBe(false);
});
