import { emitAppState } from '@dev/testing/appState';
import { queueEndedSession } from '@dev/testing/outboxFixtures';
import { pressButton } from '@dev/testing/pressButton';
import { renderSessionScreen } from '@dev/testing/renderSessionScreen';
import { act, screen, waitFor } from '@testing-library/react-native';
import { RetryBanner } from '@/components/shell/RetryBanner';
import { Text } from '@/components/ui';
import { useLog } from './useLog';

/** Shorter than the outbox's first retry delay, so that its backoff cannot pass a test. */
const TIMEOUT = { timeout: 1000 };

function LogCount() {
  return <Text>{`${useLog().items.length} in Log`}</Text>;
}

/** A session failed to sync, and the device goes on reporting no network once the server answers. */
async function renderQueuedSession() {
  const rendered = await renderSessionScreen(RetryBanner, {
    device: { isOffline: true },
    isReachable: false,
    prepareOutbox: (outbox) => queueEndedSession(outbox, 'session'),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  rendered.api.isReachable = true;
  return rendered;
}

beforeEach(() => jest.useFakeTimers());

test('Retry drains the outbox while the device reports no network', async () => {
  const { records } = await renderQueuedSession();

  await pressButton('Retry');

  await waitFor(() => expect(records.sessions).toHaveLength(1), TIMEOUT);
});

test('a return to the foreground drains the outbox while the device reports no network', async () => {
  const { records } = await renderQueuedSession();

  await emitAppState('active');

  await waitFor(() => expect(records.sessions).toHaveLength(1), TIMEOUT);
});

test('a delivered session is in Log although the first, slower read of Log predates it', async () => {
  await renderSessionScreen(LogCount, {
    prepareOutbox: (outbox) => queueEndedSession(outbox, 'session'),
    prepareApi(api) {
      const { adapter } = api;
      api.adapter = async (config) => {
        const response = await adapter(config);
        if (config.url === '/sessions') await new Promise((resolve) => setTimeout(resolve, 500));
        return response;
      };
    },
  });

  expect(await screen.findByText('1 in Log')).toBeOnTheScreen();
});
