import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip, type IconComponent } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { triggerHaptic } from '@/lib/haptics';
import { FILTER_SWITCHES, type ParkFilters } from '@/lib/parks/filters';

interface RemovableChipProps {
  name: string;
  icon?: IconComponent;
  onRemove: () => void;
}

function RemovableChip({ name, icon, onRemove }: RemovableChipProps) {
  const { t } = useTranslation('explore');
  return (
    <Chip
      selected
      label={name}
      aria-label={t('filters.remove', { name })}
      icon={icon}
      trailingIcon={X}
      onPress={onRemove}
    />
  );
}

interface FilterChipsProps {
  filters: ParkFilters;
  /** The country that applies while `filters` has no place. */
  defaultCountry?: string;
  onChange: (filters: ParkFilters) => void;
  onChoosePlace: () => void;
}

/** The place, the active filters as removable chips, and then the switches that are off. */
export function FilterChips({
  filters,
  defaultCountry,
  onChange,
  onChoosePlace,
}: FilterChipsProps) {
  const { t } = useTranslation('explore');
  const { formatCountry } = useFormat();
  const { place, features, surfaces } = filters;

  function update(changes: Partial<ParkFilters>) {
    triggerHaptic('selection');
    onChange({ ...filters, ...changes });
  }

  return (
    <>
      {place ? (
        <RemovableChip
          name={place.city?.name ?? place.state?.name ?? formatCountry(place.country)}
          icon={MapPin}
          onRemove={() => update({ place: null })}
        />
      ) : (
        <Chip
          label={defaultCountry ? formatCountry(defaultCountry) : t('filters.anywhere')}
          icon={Globe}
          onPress={onChoosePlace}
        />
      )}
      {features.map((feature) => (
        <RemovableChip
          key={feature}
          name={t(`features.${feature}`)}
          onRemove={() => update({ features: features.filter((other) => other !== feature) })}
        />
      ))}
      {surfaces.map((surface) => (
        <RemovableChip
          key={surface}
          name={t(`surfaces.${surface}`)}
          onRemove={() => update({ surfaces: surfaces.filter((other) => other !== surface) })}
        />
      ))}
      {FILTER_SWITCHES.filter((name) => filters[name]).map((name) => (
        <RemovableChip
          key={name}
          name={t(`filters.chips.${name}`)}
          onRemove={() => update({ [name]: false })}
        />
      ))}
      {FILTER_SWITCHES.filter((name) => !filters[name]).map((name) => (
        <Chip
          key={name}
          label={t(`filters.chips.${name}`)}
          onPress={() => update({ [name]: true })}
        />
      ))}
    </>
  );
}
