import { createLeaderboardItem } from '@dev/memory-api/leaderboards';
import { removeRepeatedRiders, splitPodium } from './leaderboardItems';

test('a rider who is on two pages after a recompute keeps the first row', () => {
  const items = [
    createLeaderboardItem(50, 'juno'),
    createLeaderboardItem(51, 'juno'),
    createLeaderboardItem(52, 'theo'),
  ];

  expect(removeRepeatedRiders(items).map((item) => item.rank)).toEqual([50, 52]);
});

test('anonymous rows are all kept', () => {
  const items = [4, 5].map((rank) => ({ rank, value: 9, rider: null }));

  expect(removeRepeatedRiders(items)).toEqual(items);
});

test('rank 4 stays off the podium when rank 2 has left', () => {
  const items = [1, 3, 4].map((rank) => createLeaderboardItem(rank));

  expect(splitPodium(items).rowItems.map((item) => item.rank)).toEqual([4]);
});
