import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, MultiChoiceChips, Sheet, SwitchRow, TextButton } from '@/components/ui';
import { useParkCount } from '@/hooks/explore/useParkList';
import { PARK_FEATURES, PARK_SURFACES } from '@/lib/parks/attributes';
import {
  applyDefaultCountry,
  EMPTY_FILTERS,
  FILTER_SWITCHES,
  type ParkFilters,
  toFilterQuery,
} from '@/lib/parks/filters';
import { PlaceFilterRows } from './PlaceFilterRows';
import { type PlaceLevel, PlacePicker } from './PlacePickers';

interface FilterSheetProps {
  filters: ParkFilters;
  /** The search text, which the live count includes. */
  query: string;
  /** The country that applies while no place is chosen. */
  defaultCountry?: string;
  onApply: (filters: ParkFilters) => void;
  onClose: () => void;
}

/** Edits a draft of `filters`, with a live count of the parks that it matches. */
export function FilterSheet({
  filters,
  query,
  defaultCountry,
  onApply,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation('explore');
  const [draft, setDraft] = useState(filters);
  const [openLevel, setOpenLevel] = useState<PlaceLevel | null>(null);
  const closePicker = () => setOpenLevel(null);
  const effectiveDraft = applyDefaultCountry(draft, defaultCountry);
  const counts = useParkCount(toFilterQuery(effectiveDraft, query));
  const update = (changes: Partial<ParkFilters>) => setDraft({ ...draft, ...changes });

  function getApplyLabel(): string {
    if (!counts.data || counts.isPlaceholderData) return t('filters.showParks');
    const { count, unknownCount } = counts.data;
    if (count > 0) return t('filters.show', { count });
    return unknownCount > 0
      ? t('filters.showPossible', { count: unknownCount })
      : t('filters.showNone');
  }

  return (
    <Sheet
      visible
      title={t('filters.title')}
      onClose={openLevel ? closePicker : onClose}
      nestedSheet={
        openLevel && (
          <PlacePicker
            level={openLevel}
            place={effectiveDraft.place}
            onChange={(place) => update({ place })}
            onClose={closePicker}
          />
        )
      }
      action={
        <TextButton
          label={t('filters.reset')}
          color="textSecondary"
          onPress={() => setDraft(EMPTY_FILTERS)}
        />
      }
      footer={
        <Button
          label={getApplyLabel()}
          onPress={() => {
            onApply(draft);
            onClose();
          }}
        />
      }
    >
      <PlaceFilterRows place={effectiveDraft.place} onOpen={setOpenLevel} />
      <MultiChoiceChips
        label={t('filters.features')}
        options={PARK_FEATURES.map((value) => ({ value, label: t(`features.${value}`) }))}
        values={draft.features}
        onChange={(features) => update({ features })}
      />
      <MultiChoiceChips
        label={t('filters.surface')}
        options={PARK_SURFACES.map((value) => ({ value, label: t(`surfaces.${value}`) }))}
        values={draft.surfaces}
        onChange={(surfaces) => update({ surfaces })}
      />
      <View>
        {FILTER_SWITCHES.map((name) => (
          <SwitchRow
            key={name}
            title={t(`filters.switches.${name}`)}
            value={draft[name]}
            onChange={(isOn) => update({ [name]: isOn })}
          />
        ))}
      </View>
    </Sheet>
  );
}
