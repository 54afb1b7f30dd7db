import { createMemoryApi } from '@dev/memory-api/core';
import { renderScreen } from '@dev/testing/renderScreen';
import { waitFor } from '@testing-library/react-native';
import { ModerateParkScreen } from './community/ModerateParkScreen';
import { ReportConditionsScreen } from './community/ReportConditionsScreen';
import { ParkDetailScreen } from './explore/ParkDetailScreen';
import { LogScreen } from './sessions/LogScreen';
import { SessionSummaryScreen } from './sessions/SessionSummaryScreen';

const createPendingResponse = () => new Promise<never>(() => {});

test.each([
  '/parks/venice/photos',
  '/parks/venice/conditions',
  '/parks/venice/friends',
  '/parks/venice/rating',
  '/parks/venice/reviews',
  '/sessions',
])('Park Detail requests %s before the park arrives', async (url) => {
  const api = createMemoryApi();
  api.on('get', '/parks/{id}', createPendingResponse);

  await renderScreen(ParkDetailScreen, { api, params: { parkId: 'venice' } });

  await waitFor(() => expect(api.requests).toContainEqual(expect.objectContaining({ url })));
});

test.each(['/stats/advanced', '/stats/countries/US'])(
  'Stats requests %s before the basic stats arrive',
  async (url) => {
    const api = createMemoryApi();
    api.on('get', '/stats', createPendingResponse);

    await renderScreen(LogScreen, { api, params: { view: 'stats' }, me: { isPro: true } });

    await waitFor(() => expect(api.requests).toContainEqual(expect.objectContaining({ url })));
  },
);

test.each([
  { name: 'Moderate Park', Screen: ModerateParkScreen, url: '/parks' },
  { name: 'Moderate Park', Screen: ModerateParkScreen, url: '/parks/venice/photos' },
  { name: 'Report Conditions', Screen: ReportConditionsScreen, url: '/parks/venice/conditions' },
  { name: 'Session Summary', Screen: SessionSummaryScreen, url: '/parks/venice' },
  { name: 'Session Summary', Screen: SessionSummaryScreen, url: '/me/edits' },
])('$name requests $url before any response arrives', async ({ Screen, url }) => {
  const api = createMemoryApi();
  api.on('get', '/parks/{id}', createPendingResponse);
  api.on('get', '/sessions/{id}/summary', createPendingResponse);
  const params = { parkId: 'venice', sessionId: 'session', position: { lat: 34, lng: -118 } };

  await renderScreen(Screen, { api, params, me: { isModerator: true } });

  await waitFor(() => expect(api.requests).toContainEqual(expect.objectContaining({ url })));
});
