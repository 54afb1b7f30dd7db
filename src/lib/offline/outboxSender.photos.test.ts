import { getTimeAgo } from '@dev/memory-api/time';
import {
  createSenderFixture,
  queueCheckIn,
  queueEndedSession,
  queuePhoto,
} from '@dev/testing/outboxFixtures';

beforeEach(() => jest.useFakeTimers());

test('a photo waits for the end of its session', async () => {
  const { outbox, sender, listWrites } = await createSenderFixture();
  await queueCheckIn(outbox, 'a');
  await queuePhoto(outbox, 'photo', 'a');

  await sender.drain();
  await outbox.endSession('a', getTimeAgo(0));
  await sender.drain();

  expect(listWrites()).toEqual(['put /sessions/a', 'post /sessions/a/end', 'post /photos']);
});

test('a failed upload is retried, and its file is deleted after it succeeds', async () => {
  const { api, outbox, sender, photoStore, records } = await createSenderFixture();
  await queuePhoto(outbox, 'photo');
  api.isReachable = false;
  await sender.drain();

  api.isReachable = true;
  await jest.advanceTimersByTimeAsync(2000);

  expect(records.uploadedPhotoIds).toEqual(['photo']);
  expect(photoStore.files.size).toBe(0);
});

test('a stalled upload blocks neither photos nor sessions', async () => {
  const { outbox, sender, photoStore, records } = await createSenderFixture();
  for (const id of ['stalled', 'second', 'third']) await queuePhoto(outbox, id);
  jest.spyOn(photoStore, 'createFormPart').mockReturnValueOnce(new Promise(() => {}));
  void sender.drain();
  await jest.advanceTimersByTimeAsync(0);

  await queueEndedSession(outbox, 'a');
  await sender.drain();

  expect(records).toMatchObject({
    sessions: [{ id: 'a' }],
    uploadedPhotoIds: ['second', 'third'],
  });
});

test('a photo discarded during its upload is deleted from the server', async () => {
  const { outbox, sender, onDelivered, photoStore, listWrites } = await createSenderFixture();
  await queuePhoto(outbox, 'photo');
  onDelivered.mockImplementationOnce(async () => void (await outbox.discardPhoto('photo')));

  await sender.drain();

  expect(listWrites()).toEqual(['post /photos', 'delete /photos/photo']);
  expect(photoStore.files.size).toBe(0);
});

test('a discard removes an upload whose response was lost', async () => {
  const { faults, outbox, sender, records } = await createSenderFixture();
  await queuePhoto(outbox, 'photo');
  // The first request of a drain asks for the active session.
  faults.push('loseResponse', 'loseResponse');
  await sender.drain();
  expect(records.uploadedPhotoIds).toEqual(['photo']);

  await outbox.discardPhoto('photo');
  await sender.drain();

  expect(records.uploadedPhotoIds).toEqual([]);
});

test('a photo whose file is missing is refused', async () => {
  const { outbox, sender, photoStore } = await createSenderFixture();
  await queuePhoto(outbox, 'photo');
  photoStore.files.clear();

  await sender.drain();

  const { photos } = await outbox.readState();
  expect(photos).toMatchObject([{ refusal: { code: 'photo_damaged' } }]);
});
