import { createMemoryApi, MemoryApiError } from '@dev/memory-api/core';
import { mountStats } from '@dev/memory-api/pro';
import { renderScreen } from '@dev/testing/renderScreen';
import { act, screen } from '@testing-library/react-native';
import { Text } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useEntitlementSync } from './useEntitlementSync';
import { useAdvancedStats, useFreezeStatus } from './useStats';

const MINUTE_MS = 60_000;

function Subject() {
  useEntitlementSync();
  useAdvancedStats();
  const tier = useMe().isPro ? 'Pro' : 'Free';
  return <Text>{`${tier}, ${useFreezeStatus().data?.freezesAvailable} freezes`}</Text>;
}

/** Renders a rider whose Pro ends in a minute, then ends it on the server only. */
async function renderLapsingRider() {
  const api = createMemoryApi();
  mountStats(api, { freezes: { freezesAvailable: 2 } });
  const proUntil = new Date(Date.now() + MINUTE_MS).toISOString();
  const result = await renderScreen(Subject, { api, me: { isPro: true, proUntil } });
  await screen.findByText('Pro, 2 freezes');
  result.account.user = { ...result.account.user, isPro: false, proUntil: null };
  mountStats(api, { freezes: { freezesAvailable: 0 } });
  return result;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

test('Pro lapses on screen when its period ends', async () => {
  await renderLapsingRider();

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(await screen.findByText('Free, 0 freezes')).toBeOnTheScreen();
});

test('a refusal with pro_required reveals an early end', async () => {
  const { api, queryClient } = await renderLapsingRider();
  api.on('get', '/stats/advanced', () => {
    throw new MemoryApiError(403, 'pro_required');
  });

  await act(() => queryClient.refetchQueries({ queryKey: ['stats', 'advanced'] }));

  expect(await screen.findByText('Free, 0 freezes')).toBeOnTheScreen();
});
