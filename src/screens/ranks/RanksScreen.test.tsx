import { createMemoryApi } from '@dev/memory-api/core';
import {
  createLeaderboardItem,
  createLeaderboardItems,
  type LeaderboardRecords,
  mountLeaderboards,
} from '@dev/memory-api/leaderboards';
import { type RenderOptions, renderScreen } from '@dev/testing/renderScreen';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RanksScreen } from './RanksScreen';

const RANK_62 = {
  riderCount: 520,
  currentValue: 12,
  position: { rank: 62, value: 12 },
  topPercent: 12,
  nextPosition: { rank: 61, value: 13 },
};

function renderRanks(records: LeaderboardRecords, me?: RenderOptions['me']) {
  const api = createMemoryApi();
  mountLeaderboards(api, { items: createLeaderboardItems(5), ...records });
  return renderScreen(RanksScreen, { api, me });
}

const findOwnRow = () => screen.findByRole('button', { name: /^Your rank/ });

test('a row of the rider’s own country shows only the discipline', async () => {
  await renderRanks({ items: createLeaderboardItems(4) });

  expect(await screen.findByText('BMX')).toBeOnTheScreen();
});

test('a global row shows discipline and country', async () => {
  await renderRanks({ items: createLeaderboardItems(4) });

  fireEvent.press(screen.getByRole('radio', { name: 'Global' }));

  expect(await screen.findByText('BMX · Sweden')).toBeOnTheScreen();
});

test.each([1, 4])('rank %i opens the public profile', async (rank) => {
  const { onNavigate } = await renderRanks({});

  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^Rank ${rank},`) }));

  expect(onNavigate).toHaveBeenCalledWith('PublicProfile', { handle: `rider_${rank}` });
});

test('the podium is in the order of its ranks for screen readers', async () => {
  await renderRanks({ items: createLeaderboardItems(3) });

  const steps = await screen.findAllByRole('button', { name: /^Rank \d/ });

  expect(steps.map((step) => within(step).getByText(/^rider_/).props.children)).toEqual([
    'rider_1',
    'rider_2',
    'rider_3',
  ]);
});

test('a blocked rider is anonymous and opens nothing', async () => {
  await renderRanks({ items: [{ rank: 4, value: 9, rider: null }] });

  expect(await screen.findByText('A rider')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Rank 4/ })).toBeNull();
});

test('the chosen category and scope are requested', async () => {
  const { api } = await renderRanks({});

  fireEvent.press(screen.getByRole('tab', { name: 'Streak' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Global' }));

  await screen.findByRole('button', { name: 'Rank 1, rider_1, 999 days' });
  expect(api.requests.at(-1)?.query).toMatchObject({ category: 'streak', scope: 'global' });
});

test('the own row shows the share and what passes the next rider', async () => {
  await renderRanks({ standing: RANK_62 });

  expect(await screen.findByText('You · top 12%')).toBeOnTheScreen();
  expect(screen.getByText('2 parks to pass #61')).toBeOnTheScreen();
});

test('the own row omits a share in the lower half', async () => {
  await renderRanks({ standing: { ...RANK_62, topPercent: 51 } });

  expect(await screen.findByText('You')).toBeOnTheScreen();
});

test('passing a streak takes a whole longer streak', async () => {
  await renderRanks({ standing: RANK_62 });

  fireEvent.press(screen.getByRole('tab', { name: 'Streak' }));

  expect(await screen.findByText('Ride 14 days in a row to pass #61')).toBeOnTheScreen();
});

test('the own row shows a value that is not counted yet', async () => {
  await renderRanks({ standing: { ...RANK_62, currentValue: 14 } });

  expect(await findOwnRow()).toHaveAccessibleName(/14 parks\. Counted as 12 until the next update/);
});

test.each([
  [0, 'Finish a session to get ranked'],
  [1, 'You’ll be ranked at the next update'],
])('an unranked rider with a value of %i reads "%s"', async (currentValue, message) => {
  await renderRanks({ standing: { currentValue } });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the header says when the leaderboard was computed', async () => {
  await renderRanks({ standing: { computedAt: new Date(Date.now() - 4 * 60_000).toISOString() } });

  expect(await screen.findByText('Updated 4 min ago')).toBeOnTheScreen();
});

test('a limited list ends with an upgrade card', async () => {
  await renderRanks({ isLimited: true, standing: { riderCount: 35 } });

  expect(await screen.findByText('30 more riders')).toBeOnTheScreen();
});

test('a free rider beyond the list reaches the paywall from the own row', async () => {
  const { onNavigate } = await renderRanks({ isLimited: true, standing: RANK_62 });
  await screen.findByText('rider_1');

  fireEvent.press(await findOwnRow());

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { benefit: 'leaderboards' });
});

test('a Pro rider jumps to the ranks around their own', async () => {
  await renderRanks({ items: createLeaderboardItems(70), standing: RANK_62 }, { isPro: true });

  fireEvent.press(await findOwnRow());

  expect(await screen.findByText('rider_60')).toBeOnTheScreen();
  expect(screen.queryByText('rider_1')).toBeNull();
});

test('a leaderboard of one rider has two vacant steps and no empty state', async () => {
  await renderRanks({ items: [createLeaderboardItem(1)] });

  expect(await screen.findAllByText('Up for grabs')).toHaveLength(2);
  expect(screen.queryByText('First place is open')).toBeNull();
});

test('an empty leaderboard leads to Explore', async () => {
  const { onNavigate } = await renderRanks({ items: [] });

  fireEvent.press(await screen.findByRole('button', { name: 'Find a park' }));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Explore' });
});

test('the selected scope names its place', async () => {
  await renderRanks({}, { homeCity: null, homeCountry: 'BR' });

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Brazil');
});

test('the local scope asks a rider without a home city for one', async () => {
  await renderRanks({}, { homeCity: null });

  fireEvent.press(screen.getByRole('radio', { name: 'City' }));

  expect(await screen.findByText('Where do you ride?')).toBeOnTheScreen();
});

test('a rider who left the leaderboards joins again', async () => {
  const { account } = await renderRanks({}, { isOnLeaderboards: false });

  fireEvent.press(screen.getByRole('button', { name: 'Join' }));

  await waitFor(() => expect(account.user.isOnLeaderboards).toBe(true));
});

test('the rows stay when the server becomes unreachable', async () => {
  const { api, queryClient } = await renderRanks({});
  await screen.findByText('rider_4');

  api.isReachable = false;
  await act(() => queryClient.refetchQueries());

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('rider_4')).toBeOnTheScreen();
});

test('a sheet explains ties', async () => {
  await renderRanks({});

  fireEvent.press(screen.getByRole('button', { name: /How ranking works/ }));

  expect(await screen.findByText('Ties')).toBeOnTheScreen();
});
