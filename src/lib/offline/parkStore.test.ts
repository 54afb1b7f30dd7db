import { createPark } from '@dev/memory-api/parks';
import { openTestDatabase } from '@dev/testing/database';
import type { Schemas } from '@/lib/api/types';
import cases from '../../../server/tests/parks/directory_cases.json';
import { parkMigrations } from './parkMigrations';
import { createParkStore, type ParkStore } from './parkStore';
import { clearParkCache, MAX_CACHED_PARKS, replaceMarks } from './parks/cache';

const UNKNOWN_FACTS = {
  state: null,
  city: null,
  features: [],
  surface: null,
  admission: null,
  kidFriendly: null,
  indoor: null,
  lit: null,
};

async function openStore() {
  const database = await openTestDatabase(parkMigrations);
  return { database, store: createParkStore({ database, canOpenPacks: false }) };
}

function toSummary(detail: Schemas['ParkDetail']): Schemas['ParkSummary'] {
  const { status, saved, admissionNote, hoursNote, photoCount, ...summary } = detail;
  return summary;
}

describe('the cases that the server also runs', () => {
  let store: ParkStore;

  beforeAll(async () => {
    const opened = await openStore();
    store = opened.store;
    const parks = cases.parks.map((park) => ({ ...UNKNOWN_FACTS, ...park, id: park.name }));
    await store.cacheParks(parks.map((park) => toSummary(createPark(park as never))));
    await replaceMarks(opened.database, {
      visited: parks.filter((park) => park.visited).map(({ id }) => id),
      friends_visited: parks.filter((park) => park.friendsVisited).map(({ id }) => id),
      saved: [],
    });
  });

  test.each(cases.lists)('list: $title', async ({ query, expected }) => {
    const { items } = await store.listParks(query as never);

    expect(items.map(({ name }) => name)).toEqual(expected);
  });

  test.each(cases.counts)('count: $title', async ({ query, expected }) => {
    expect(await store.countParks(query as never)).toEqual(expected);
  });

  test.each(cases.pins)('pins: $title', async ({ query, expected }) => {
    const { items } = await store.listPins(query);

    expect(items.map((pin) => pin.name ?? `${pin.parkCount} parks`).sort()).toEqual(expected);
  });

  test.each(cases.countries)('countries: $title', async ({ expected }) => {
    const { items } = await store.listCountryFacets();

    expect(items.map((facet) => [facet.country, facet.parkCount])).toEqual(expected);
  });

  test.each(cases.states)('states: $title', async ({ query, expected }) => {
    const { items } = await store.listStateFacets(query);

    expect(items.map((facet) => [facet.name, facet.parkCount])).toEqual(expected);
  });

  test.each(cases.cities)('cities: $title', async ({ query, expected }) => {
    const { items } = await store.listCityFacets(query);

    expect(items.map((facet) => [facet.name, facet.parkCount])).toEqual(expected);
  });
});

describe('the cache', () => {
  const viewedPark = createPark({ id: 'viewed', hoursNote: 'Dawn to dusk', saved: true });
  const createSummaries = (count: number) =>
    Array.from({ length: count }, (_, index) => toSummary(createPark({ id: `listed-${index}` })));

  test('returns a viewed park as the server sent it', async () => {
    const { store } = await openStore();

    await store.cacheViewedPark(viewedPark);

    expect(await store.getPark('viewed')).toEqual(viewedPark);
  });

  test('keeps the notes of a viewed park when a list has it again', async () => {
    const { store } = await openStore();
    await store.cacheViewedPark(viewedPark);

    await store.cacheParks([toSummary(viewedPark)]);

    expect(await store.getPark('viewed')).toMatchObject({ hoursNote: 'Dawn to dusk' });
  });

  test('leaves a closed park out of lists', async () => {
    const { store } = await openStore();

    await store.cacheViewedPark({ ...viewedPark, status: 'closed' });

    expect((await store.listParks({})).items).toEqual([]);
  });

  test('evicts listed parks beyond its size, and keeps the viewed ones', async () => {
    const { store } = await openStore();
    await store.cacheViewedPark(viewedPark);

    await store.cacheParks(createSummaries(MAX_CACHED_PARKS + 20));

    expect((await store.countParks({})).count).toBeLessThanOrEqual(MAX_CACHED_PARKS + 1);
    expect(await store.getPark('viewed')).not.toBeNull();
  });

  test('pages through parks at one position without repeating any', async () => {
    const { store } = await openStore();
    await store.cacheParks(createSummaries(3));
    const query = { lat: 34, lng: -118, limit: 2 };

    const first = await store.listParks(query);
    const second = await store.listParks({ ...query, cursor: first.nextCursor });

    const ids = [...first.items, ...second.items].map(({ id }) => id);
    expect([ids, second.nextCursor]).toEqual([['listed-0', 'listed-1', 'listed-2'], null]);
  });

  test('is empty after sign-out', async () => {
    const { store, database } = await openStore();
    await store.cacheViewedPark(viewedPark);

    await clearParkCache(database);

    expect(await store.getPark('viewed')).toBeNull();
  });
});
