import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createPersistOptions } from './persistence';

const USER_ID = 'user-1';

const createClient = () => new QueryClient();
const createOptions = (userId: string) => createPersistOptions(userId, () => true);

let client: QueryClient;

beforeEach(() => {
  client = createClient();
});

async function saveAndRestore(restoringUserId = USER_ID) {
  await persistQueryClientSave({ queryClient: client, ...createOptions(USER_ID) });
  const queryClient = createClient();
  await persistQueryClientRestore({ queryClient, ...createOptions(restoringUserId) });
  return queryClient;
}

test('data survives a refetch that failed', async () => {
  client.setQueryData(['log'], 'cached');
  await client.prefetchQuery({ queryKey: ['log'], queryFn: () => Promise.reject(new Error()) });

  const restored = await saveAndRestore();

  expect(restored.getQueryState(['log'])).toMatchObject({ data: 'cached', error: null });
});

test('another rider restores nothing', async () => {
  client.setQueryData(['log'], 'cached');

  expect((await saveAndRestore('user-2')).getQueryData(['log'])).toBeUndefined();
});

test('a query can opt out', async () => {
  await client.prefetchQuery({
    queryKey: ['position'],
    queryFn: () => 1,
    meta: { persist: false },
  });

  expect((await saveAndRestore()).getQueryData(['position'])).toBeUndefined();
});

test('a long list keeps its first two pages', async () => {
  client.setQueryData(['log'], { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });

  const restored = await saveAndRestore();

  expect(restored.getQueryData(['log'])).toEqual({ pages: [1, 2], pageParams: [null, 'b'] });
});

test('a full cache drops its oldest queries, but never the profile', async () => {
  const largeData = 'x'.repeat(10_000);
  client.setQueryData(['me'], largeData, { updatedAt: 1 });
  for (let index = 0; index < 100; index++) {
    client.setQueryData(['park', index], largeData, { updatedAt: 2 + index });
  }

  const restored = await saveAndRestore();

  const keys = [['me'], ['park', 0], ['park', 99]];
  expect(keys.map((key) => restored.getQueryData(key) !== undefined)).toEqual([true, false, true]);
});
