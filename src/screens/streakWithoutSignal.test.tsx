import { mountStats } from '@dev/memory-api/pro';
import { queueEndedSession } from '@dev/testing/outboxFixtures';
import {
  renderSessionScreen,
  type SessionRenderOptions,
  startClockAt,
} from '@dev/testing/renderSessionScreen';
import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { ProfileScreen } from './account/ProfileScreen';
import { LogScreen } from './sessions/LogScreen';

const SCREENS = [
  { name: 'Profile', Screen: ProfileScreen, label: 'Day streak' },
  { name: 'Stats', Screen: LogScreen, params: { view: 'stats' }, label: 'Streak' },
];

beforeEach(() => startClockAt('2027-04-08T20:00:00Z'));
afterEach(() => jest.useRealTimers());

describe.each(SCREENS)('$name', ({ Screen, params, label }) => {
  function renderCachedStreak(options: SessionRenderOptions) {
    return renderSessionScreen(Screen as ComponentType, {
      ...options,
      params,
      prepareApi(api) {
        mountStats(api, { basic: { currentStreak: 5, totalSessions: 5, parksVisited: 1 } });
        // A request with no response keeps a session in the outbox.
        api.on('put', '/sessions/{id}', () => new Promise<never>(() => {}));
      },
    });
  }

  test('shows 0 once the cached streak has lapsed', async () => {
    await renderCachedStreak({ me: { currentStreak: 5, lastSessionDate: '2027-04-06' } });

    expect(await screen.findByLabelText(`${label}: 0`)).toBeOnTheScreen();
  });

  test('counts a session that is waiting to sync', async () => {
    await renderCachedStreak({
      me: { currentStreak: 5, lastSessionDate: '2027-04-07' },
      prepareOutbox: (outbox) => queueEndedSession(outbox, 'queued'),
    });

    expect(await screen.findByLabelText(`${label}: 6`)).toBeOnTheScreen();
  });
});
