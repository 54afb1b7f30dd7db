import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '@/components/ui';
import { useFormatPlace } from '@/hooks/explore/useFormatPlace';
import { useAddress } from '@/hooks/explore/useGeoPlaces';
import { useLocation } from '@/hooks/useLocation';
import type { Address } from '@/lib/api/geo';

interface CurrentPlaceSuggestionProps {
  selectedCityId: number | undefined;
  onAccept: (address: Address) => void;
}

/** Offers the city at the rider's position. It never asks for the location permission. */
export function CurrentPlaceSuggestion({ selectedCityId, onAccept }: CurrentPlaceSuggestionProps) {
  const { t } = useTranslation('account');
  const formatPlace = useFormatPlace();
  const { data: address } = useAddress(useLocation().position);
  if (!address?.city || address.city.id === selectedCityId) return null;
  return (
    <ChipGroup>
      <Chip
        icon={LocateFixed}
        label={t('form.useCurrentPlace', { place: formatPlace(address) })}
        onPress={() => onAccept(address)}
      />
    </ChipGroup>
  );
}
