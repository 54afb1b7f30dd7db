import type { City } from '@/lib/api/geo';
import type { CityFacet, ParkDetail } from '@/lib/api/parks';
import { createPage, type MemoryApi, MemoryApiError } from './core';

export function createPark(overrides: Partial<ParkDetail> = {}): ParkDetail {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    name: 'Venice Skatepark',
    lat: 33.9872,
    lng: -118.4755,
    country: 'US',
    state: { id: 'US-CA', name: 'California' },
    city: { id: 5368361, name: 'Los Angeles' },
    timeZone: 'America/Los_Angeles',
    features: [],
    surface: null,
    admission: null,
    admissionNote: null,
    hoursNote: null,
    kidFriendly: null,
    indoor: null,
    lit: null,
    avgRating: null,
    reviewCount: 0,
    photoCount: 0,
    coverPhotoId: null,
    latestCondition: null,
    status: 'approved',
    visited: false,
    saved: false,
    ...overrides,
  };
}

function getFacet({ lat, lng }: ParkDetail, parkCount: number) {
  return { parkCount, bounds: { west: lng, south: lat, east: lng, north: lat } };
}

/** One entry for each distinct key, with the first of its parks. */
function groupParks(parks: ParkDetail[], getKey: (park: ParkDetail) => unknown) {
  return [...new Set(parks.map(getKey))].flatMap((key) => {
    const group = parks.filter((park) => getKey(park) === key);
    return group[0] ? [{ park: group[0], facet: getFacet(group[0], group.length) }] : [];
  });
}

function hasName({ name }: { name: string }, query: string | null | undefined): boolean {
  return name.toLowerCase().includes(query?.toLowerCase() ?? '');
}

/** Serves `parks` in their given order. Only the place and the search text narrow a result. */
export function mountParks(api: MemoryApi, parks: ParkDetail[]): void {
  function findPark(parkId: string): ParkDetail {
    const park = parks.find(({ id }) => id === parkId);
    if (!park) throw new MemoryApiError(404, 'not_found');
    return park;
  }

  type Selection = { country?: string | null; cityId?: number | null; query?: string | null };

  function selectParks({ country, cityId, query }: Selection): ParkDetail[] {
    return parks
      .filter((park) => (!country || park.country === country) && hasName(park, query))
      .filter((park) => !cityId || park.city?.id === cityId);
  }

  function selectStates({ country, query }: Selection) {
    return groupParks(selectParks({ country }), ({ state }) => state?.id)
      .flatMap(({ park: { state, country }, facet }) =>
        state ? [{ ...state, country, ...facet }] : [],
      )
      .filter((state) => hasName(state, query));
  }

  function selectCities({ country, query }: Selection): (CityFacet & City)[] {
    return groupParks(selectParks({ country }), ({ city }) => city?.id)
      .flatMap(({ park: { city, country, state, lat, lng }, facet }) =>
        city ? [{ ...city, country, state, lat, lng, ...facet }] : [],
      )
      .filter((city) => hasName(city, query));
  }

  api.on('get', '/parks', ({ query }) => createPage(selectParks(query), query));
  api.on('get', '/parks/count', ({ query }) => ({
    count: selectParks(query).length,
    unknownCount: 0,
  }));
  api.on('get', '/parks/pins', ({ query }) => ({
    items: selectParks(query).map(({ id, name, lat, lng, visited }) => ({
      parkId: id,
      parkCount: 1,
      name,
      lat,
      lng,
      visited,
    })),
  }));
  api.on('get', '/parks/facets/countries', () => ({
    items: groupParks(parks, ({ country }) => country).map(({ park, facet }) => ({
      country: park.country,
      ...facet,
    })),
  }));
  api.on('get', '/parks/facets/states', ({ query }) => ({ items: selectStates(query) }));
  api.on('get', '/parks/facets/cities', ({ query }) => createPage(selectCities(query), query));
  api.on('get', '/geo/states', ({ query }) => ({ items: selectStates(query) }));
  api.on('get', '/geo/cities', ({ query }) => createPage(selectCities(query), query));
  api.on('get', '/parks/{id}', ({ path }) => findPark(path.id));
  api.on('get', '/saved-parks', ({ query }) =>
    createPage(
      parks.filter(({ saved }) => saved),
      query,
    ),
  );
  api.on('put', '/saved-parks/{id}', ({ path }) => {
    findPark(path.id).saved = true;
  });
  api.on('delete', '/saved-parks/{id}', ({ path }) => {
    findPark(path.id).saved = false;
  });
}
