import type { CityFacet, ParkFilterQuery } from '@/lib/api/parks';
import type { Bounds } from '@/lib/geo/region';
import type { ParkFeature, ParkSurface } from './attributes';

interface Area<Id> {
  id: Id;
  name: string;
  bounds?: Bounds;
  parkCount?: number;
}

/** A country, optionally narrowed to a state and a city. */
export interface Place {
  country: string;
  state?: Area<string> | null;
  city?: Area<number> | null;
}

export const FILTER_SWITCHES = [
  'freeAdmission',
  'kidFriendly',
  'indoor',
  'lit',
  'notVisited',
  'friendsVisited',
] as const;

type FilterSwitch = (typeof FILTER_SWITCHES)[number];

export interface ParkFilters extends Record<FilterSwitch, boolean> {
  place: Place | null;
  features: ParkFeature[];
  surfaces: ParkSurface[];
}

export const EMPTY_FILTERS: ParkFilters = {
  place: null,
  features: [],
  surfaces: [],
  freeAdmission: false,
  kidFriendly: false,
  indoor: false,
  lit: false,
  notVisited: false,
  friendsVisited: false,
};

export function createCityPlace({ country, state, id, name, bounds, parkCount }: CityFacet): Place {
  return { country, state, city: { id, name, bounds, parkCount } };
}

/** Limits `filters` to `country` unless they already name a place. */
export function applyDefaultCountry(filters: ParkFilters, country?: string): ParkFilters {
  return country && !filters.place ? { ...filters, place: { country } } : filters;
}

export function countActiveFilters(filters: ParkFilters): number {
  const switchCount = FILTER_SWITCHES.filter((name) => filters[name]).length;
  return switchCount + filters.features.length + filters.surfaces.length + (filters.place ? 1 : 0);
}

/** The API parameters for `filters` and the search text `query`, without the inactive ones. */
export function toFilterQuery(filters: ParkFilters, query = ''): ParkFilterQuery {
  const { place, features, surfaces } = filters;
  const activeSwitches = FILTER_SWITCHES.filter((name) => filters[name]);
  return {
    ...Object.fromEntries(activeSwitches.map((name) => [name, true])),
    query: query || undefined,
    country: place?.country,
    // A city's parks can lie across a state line, so the city alone selects them.
    stateId: place?.city ? undefined : place?.state?.id,
    cityId: place?.city?.id,
    features: features.length > 0 ? features : undefined,
    surface: surfaces.length > 0 ? surfaces : undefined,
  };
}

/** Names the filtered attribute that parks may lack, or `other` when it has no wording of its own. */
export function getUnknownAttribute(filters: ParkFilters) {
  const isActive = {
    freeAdmission: filters.freeAdmission,
    surfaces: filters.surfaces.length > 0,
    features: filters.features.length > 0,
    other: filters.kidFriendly || filters.indoor || filters.lit,
  };
  const names = Object.keys(isActive) as (keyof typeof isActive)[];
  const [first = 'other', ...rest] = names.filter((name) => isActive[name]);
  return rest.length === 0 ? first : 'other';
}
