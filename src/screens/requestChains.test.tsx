import { createMemoryApi } from '@dev/memory-api/core';
import { renderScreen } from '@dev/testing/renderScreen';
import { waitFor } from '@testing-library/react-native';
import { ParkDetailScreen } from './explore/ParkDetailScreen';
import { LogScreen } from './sessions/LogScreen';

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
