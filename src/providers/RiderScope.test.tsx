import AsyncStorage from '@react-native-async-storage/async-storage';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { AppThemeProvider } from './AppThemeProvider';
import { RiderScope } from './RiderScope';

const CACHE_KEY = 'rollcall.queries.user-1';

let queryClient: QueryClient;

function QueryClientProbe() {
  queryClient = useQueryClient();
  return null;
}

const flushWrites = () => act(() => jest.advanceTimersByTimeAsync(5000));

beforeEach(async () => {
  jest.useFakeTimers();
  render(
    <RiderScope userId="user-1">
      <QueryClientProbe />
    </RiderScope>,
    { wrapper: AppThemeProvider },
  );
  await flushWrites();
});

test('a change of the cache is written to device storage', async () => {
  queryClient.setQueryData(['log'], 'pending');

  await flushWrites();

  expect(await AsyncStorage.getItem(CACHE_KEY)).toContain('pending');
});

test('a write that is pending when the scope unmounts is dropped', async () => {
  queryClient.setQueryData(['log'], 'pending');

  screen.unmount();
  await flushWrites();

  expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
});
