import { useTranslation } from 'react-i18next';
import { useMe } from '@/hooks/account/useMe';
import { useCountryFacets } from '@/hooks/explore/useFacets';
import { useFormat } from '@/hooks/useFormat';
import { listCountryAliases } from '@/lib/format/countries';

/** The countries that have parks, as searchable options with the home country pinned. */
export function useCountryOptions() {
  const { t } = useTranslation('explore');
  const { homeCountry } = useMe();
  const { formatCountry } = useFormat();
  const query = useCountryFacets();
  const options = (query.data?.items ?? []).map(({ country, parkCount }) => ({
    key: country,
    value: { country },
    label: formatCountry(country),
    aliases: listCountryAliases(country),
    isPinned: country === homeCountry,
    subtitle: country === homeCountry ? t('places.homeCountry') : undefined,
    detail: t('parkCount', { count: parkCount }),
  }));
  return { query, options };
}
