import { createMemoryApi } from '@dev/memory-api/core';
import { mountStats } from '@dev/memory-api/pro';
import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';
import type { FreezeStatus } from '@/lib/api/stats';
import { StreakFreezeScreen } from './StreakFreezeScreen';

const PRO = { isPro: true, proUntil: '2099-06-15T20:00:00Z' };

function renderFreezes(freezes: Partial<FreezeStatus>, me = {}) {
  const api = createMemoryApi();
  mountStats(api, { freezes });
  return renderScreen(StreakFreezeScreen, { api, me });
}

test('shows the freezes held and the next grant', async () => {
  await renderFreezes({ freezesAvailable: 1, nextGrantDate: '2027-06-01' }, PRO);

  expect(await screen.findByText('1 of 2 held')).toBeOnTheScreen();
  expect(screen.getByText('Back to 2 on Jun 1')).toBeOnTheScreen();
});

test('shows when Pro ends if that comes before the next grant', async () => {
  await renderFreezes({ nextGrantDate: null }, PRO);

  expect(await screen.findByText('Your Pro ends on Jun 15')).toBeOnTheScreen();
});

test('tells a rider who missed a day to ride today', async () => {
  await renderFreezes({ pendingDates: ['2027-05-14'] }, PRO);

  expect(await screen.findByText(/Ride today and a freeze will cover it/)).toBeOnTheScreen();
});

test('a lapsed rider still sees the dates that were covered', async () => {
  await renderFreezes({ frozenDates: ['2027-04-03'] });

  expect(await screen.findByText('Saturday, April 3, 2027')).toBeOnTheScreen();
});

test('a free rider is led to the Paywall', async () => {
  const { onNavigate } = await renderFreezes({});

  fireEvent.press(screen.getByRole('button', { name: 'Go Pro' }));

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { benefit: 'freeze' });
});
