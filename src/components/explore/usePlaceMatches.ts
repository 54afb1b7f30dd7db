import { useCityFacets, useStateSearch } from '@/hooks/explore/useFacets';
import { isPrefixMatch } from '@/lib/format/filterByLabel';
import { useCountryOptions } from './useCountryOptions';

const MAX_CITY_COUNT = 3;
const MAX_REGION_COUNT = 2;

/** A query that fits many countries or states does not name one yet. */
function keepIfFew<Region>(regions: Region[]): Region[] {
  return regions.length <= MAX_REGION_COUNT ? regions : [];
}

/** The countries, states and cities, anywhere in the world, whose name matches `query`. */
export function usePlaceMatches(query: string) {
  const countryOptions = useCountryOptions().options;
  const stateSearch = useStateSearch(query);
  const citySearch = useCityFacets({ query, limit: MAX_CITY_COUNT }, { enabled: query !== '' });

  const countries = keepIfFew(countryOptions.filter((option) => isPrefixMatch(option, query)));
  const cities = citySearch.items;
  // A state such as Berlin has the same parks as its city.
  const states = keepIfFew(stateSearch.data?.items ?? []).filter(
    ({ id, parkCount }) =>
      !cities.some((city) => city.state?.id === id && city.parkCount === parkCount),
  );
  return {
    countries,
    states,
    cities,
    hasMatches: countries.length + states.length + cities.length > 0,
    isLoading: [stateSearch, citySearch].some((read) => read.isPending || read.isPlaceholderData),
  };
}
