import { useMe } from '@/hooks/account/useMe';
import { useAdvancedStats, useStateCompletion } from '@/hooks/pro/useStats';

/** Starts the requests of the Pro stats without waiting for the basic ones. */
export function ProStatsPreloader() {
  useAdvancedStats();
  useStateCompletion(useMe().homeCountry);
  return null;
}
