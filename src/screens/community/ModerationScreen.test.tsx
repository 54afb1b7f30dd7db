import { createEdit, createSubmission, OTHER_RIDER } from '@dev/memory-api/community';
import { MemoryApiError } from '@dev/memory-api/core';
import { createFlaggedReview, mountModeration } from '@dev/memory-api/moderation';
import { createPark, mountParks } from '@dev/memory-api/parks';
import { getTimeAgo } from '@dev/memory-api/time';
import { listWrites, renderWithPark } from '@dev/testing/community';
import { pressButton } from '@dev/testing/pressButton';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ModerateParkScreen } from './ModerateParkScreen';
import { ModerationHistoryScreen } from './ModerationHistoryScreen';
import { ModerationScreen } from './ModerationScreen';

type Records = Parameters<typeof mountModeration>[1];

function renderAsModerator(Screen: Parameters<typeof renderWithPark>[0], records: Records = {}) {
  return renderWithPark(Screen, {
    me: { isModerator: true },
    park: { status: 'pending' },
    prepareApi: (api) => mountModeration(api, records),
  });
}

async function openQueue(name: RegExp, records: Records) {
  const result = await renderAsModerator(ModerationScreen, records);
  fireEvent.press(screen.getByRole('tab', { name }));
  return result;
}

function confirmInSheet(title: string, name: string) {
  fireEvent.press(within(screen.getByLabelText(title)).getByRole('button', { name }));
}

describe('queues', () => {
  test('a rider without the flag sees no queue and requests none', async () => {
    const { api } = await renderWithPark(ModerationScreen);

    expect(screen.getByText('For moderators')).toBeOnTheScreen();
    expect(api.requests.filter(({ url }) => url.startsWith('/moderation'))).toEqual([]);
  });

  test('a park of a deleted account names its submitter “deleted”', async () => {
    await openQueue(/Parks/, { parks: [{ ...createSubmission(), submitter: null }] });

    expect(await screen.findByText(/^By deleted/)).toBeOnTheScreen();
  });

  test('an approved edit leaves the queue', async () => {
    await openQueue(/Edits/, { edits: [createEdit({ name: 'surface', proposed: 'wood' })] });

    await pressButton('Approve');

    expect(await screen.findByText('All clear')).toBeOnTheScreen();
  });

  test('hiding sends the reason and the flag that it answers', async () => {
    const { api } = await openQueue(/Reports/, { flags: [createFlaggedReview()] });

    await pressButton('Hide');
    await pressButton('Spam');
    confirmInSheet('Hide this?', 'Hide');

    await screen.findByText('All clear');
    expect(listWrites(api)).toMatchObject([
      { body: { type: 'hide', targetId: 'review-1', flagId: 'flag-1', reason: 'Spam' } },
    ]);
  });

  test('suspending from a review targets its author', async () => {
    const { api } = await openQueue(/Reports/, { flags: [createFlaggedReview()] });

    await pressButton('Suspend');
    confirmInSheet('Suspend juno?', 'Suspend');

    await screen.findByText('Suspended');
    expect(listWrites(api)).toMatchObject([
      { body: { type: 'suspend', targetType: 'user', targetId: OTHER_RIDER.id } },
    ]);
  });

  test('an item that another moderator decided leaves with a message', async () => {
    const { api } = await openQueue(/Reports/, { flags: [createFlaggedReview()] });
    await screen.findByTestId('flag-card');
    mountModeration(api);
    api.on('put', '/moderation/actions/{id}', () => {
      throw new MemoryApiError(409, 'already_moderated');
    });

    await pressButton('Dismiss');

    expect(await screen.findByText('Another moderator got there first.')).toBeOnTheScreen();
    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });
});

describe('a submitted park', () => {
  test('is approved, and the screen closes', async () => {
    const { api, park, onGoBack } = await renderAsModerator(ModerateParkScreen);

    await pressButton('Approve');

    await waitFor(() => expect(onGoBack).toHaveBeenCalledTimes(1));
    expect(listWrites(api)).toMatchObject([{ body: { type: 'approve', targetId: park.id } }]);
  });

  test('is not rejected without a reason', async () => {
    const { api } = await renderAsModerator(ModerateParkScreen);

    await pressButton('Reject');
    confirmInSheet('Reject this park?', 'Reject');

    expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
    expect(listWrites(api)).toEqual([]);
  });

  test('is merged into a nearby park', async () => {
    const { api } = await renderWithPark(ModerateParkScreen, {
      me: { isModerator: true },
      prepareApi(api) {
        mountModeration(api);
        mountParks(api, [createPark(), createPark({ id: 'listed', name: 'Listed Park' })]);
      },
    });

    await pressButton('Merge into this park: Listed Park');
    await pressButton('Merge parks');

    await screen.findByText('Merged');
    expect(listWrites(api)).toMatchObject([{ body: { type: 'merge', intoParkId: 'listed' } }]);
  });
});

test('a reported park is shown with the reasons of its reports', async () => {
  const flags = [{ ...createFlaggedReview(), type: 'park' as const, id: createPark().id }];

  await renderWithPark(ModerateParkScreen, {
    me: { isModerator: true },
    params: { parkId: createPark().id, flagId: 'flag-1' },
    prepareApi: (api) => mountModeration(api, { flags }),
  });

  expect(await screen.findByText('Spam')).toBeOnTheScreen();
});

test('a decision does not wait for the park’s data to reload', async () => {
  const { api } = await renderAsModerator(ModerateParkScreen);
  await screen.findByRole('button', { name: 'Approve' });
  api.on('get', '/parks/{id}', () => new Promise(() => {}));

  await pressButton('Approve');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('History undoes a hide', async () => {
  const record = {
    id: 'action-1',
    type: 'hide',
    targetType: 'review',
    targetId: 'review-1',
    content: createFlaggedReview().content,
    moderatorHandle: 'mod',
    reason: 'Spam',
    undoType: 'unhide',
    createdAt: getTimeAgo(5),
  } as const;
  const { api } = await renderAsModerator(ModerationHistoryScreen, { actions: [record] });

  await pressButton('Unhide');

  await screen.findByText('Visible again');
  expect(listWrites(api)).toMatchObject([{ body: { type: 'unhide', targetId: 'review-1' } }]);
});
