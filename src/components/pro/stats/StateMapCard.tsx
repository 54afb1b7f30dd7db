import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CountryFacetPicker } from '@/components/explore/PlacePickers';
import { Chip, QueryContent } from '@/components/ui';
import { useMe } from '@/hooks/account/useMe';
import { useStateCompletion } from '@/hooks/pro/useStats';
import { useFormat } from '@/hooks/useFormat';
import { skeletons } from '../skeletons';
import { CountryCompletion } from './CountryCompletion';
import { StatsCard } from './StatsCard';

export function StateMapCard() {
  const { t } = useTranslation('pro');
  const { formatCountry } = useFormat();
  const { homeCountry } = useMe();
  const [country, setCountry] = useState(homeCountry);
  const [isPickingCountry, setIsPickingCountry] = useState(false);
  const completion = useStateCompletion(country);

  return (
    <StatsCard
      title={t('stateMap.title')}
      action={
        <Chip
          label={formatCountry(country)}
          aria-label={t('stateMap.changeCountry', { country: formatCountry(country) })}
          trailingIcon={ChevronDown}
          onPress={() => setIsPickingCountry(true)}
        />
      }
    >
      <QueryContent compact query={completion} skeleton={skeletons.stateMap}>
        {(data) => <CountryCompletion key={country} country={country} {...data} />}
      </QueryContent>
      {isPickingCountry && (
        <CountryFacetPicker
          place={{ country }}
          onChange={(place) => setCountry(place?.country ?? homeCountry)}
          onClose={() => setIsPickingCountry(false)}
        />
      )}
    </StatsCard>
  );
}
