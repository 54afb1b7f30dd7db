import { useFormat } from '@/hooks/useFormat';
import type { Place } from '@/lib/parks/filters';

/** Returns a function that names the two most specific distinct levels of a place. */
export function useFormatPlace(): (place: Place) => string {
  const { formatCountry } = useFormat();
  return ({ country, state, city }) => {
    const names = new Set([city?.name, state?.name, formatCountry(country)].filter(Boolean));
    return [...names].slice(0, 2).join(', ');
  };
}
