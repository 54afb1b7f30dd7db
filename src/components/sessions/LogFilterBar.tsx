import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup, IconButton, LocalPickerSheet, Row, SearchField } from '@/components/ui';
import { useLoggedParks, useTrickHistories } from '@/hooks/sessions/useLog';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

const PICKER_ICONS = { park: MapPin, trick: Zap };

export interface LogFilters {
  parkId?: string;
  parkName?: string;
  trick?: string;
  /** A local date, such as `2027-04-03`. */
  date?: string;
}

interface LogFilterBarProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  filters: LogFilters;
  /** Receives only the changed filters; `undefined` clears one. */
  onChange: (changes: LogFilters) => void;
}

export function LogFilterBar({
  searchText,
  onSearchTextChange,
  filters,
  onChange,
}: LogFilterBarProps) {
  const { t } = useTranslation(['sessions', 'ui']);
  const { formatLocalDate } = useFormat();
  const isNarrow = useIsNarrowWindow();
  const [openPicker, setOpenPicker] = useState<'park' | 'trick' | null>(null);
  const parks = useLoggedParks({ enabled: openPicker === 'park' });
  const tricks = useTrickHistories();
  const closePicker = () => setOpenPicker(null);

  function renderActiveChip(label: string, clearedFilters: LogFilters) {
    return (
      <Chip
        selected
        label={label}
        aria-label={t('log.clearFilter', { label })}
        trailingIcon={X}
        onPress={() => onChange(clearedFilters)}
      />
    );
  }

  function renderPickerChip(picker: 'park' | 'trick') {
    const props = { label: t(`log.filters.${picker}`), onPress: () => setOpenPicker(picker) };
    // On a narrow window, only icons fit beside the search field.
    return isNarrow ? (
      <IconButton icon={PICKER_ICONS[picker]} {...props} />
    ) : (
      <Chip trailingIcon={ChevronDown} {...props} />
    );
  }

  return (
    <Row wrap>
      <View style={styles.search}>
        <SearchField
          placeholder={t('ui:search')}
          aria-label={t('log.search')}
          value={searchText}
          onChangeText={onSearchTextChange}
        />
      </View>
      <ChipGroup style={styles.chips}>
        {filters.parkName
          ? renderActiveChip(filters.parkName, { parkId: undefined, parkName: undefined })
          : renderPickerChip('park')}
        {filters.trick
          ? renderActiveChip(filters.trick, { trick: undefined })
          : renderPickerChip('trick')}
        {filters.date && renderActiveChip(formatLocalDate(filters.date), { date: undefined })}
      </ChipGroup>
      <LocalPickerSheet
        visible={openPicker === 'park'}
        title={t('log.filters.parkTitle')}
        query={parks}
        options={(parks.data?.items ?? []).map(({ id, name, sessionCount }) => ({
          key: id,
          value: { parkId: id, parkName: name },
          label: name,
          detail: t('sessionCount', { count: sessionCount }),
        }))}
        onSelect={onChange}
        onClose={closePicker}
      />
      <LocalPickerSheet
        visible={openPicker === 'trick'}
        title={t('log.filters.trickTitle')}
        query={tricks}
        options={(tricks.data?.items ?? []).map(({ name, sessionCount, firstDate }) => ({
          key: name,
          value: { trick: name },
          label: name,
          subtitle: t('tricks.since', { date: formatLocalDate(firstDate) }),
          detail: t('sessionCount', { count: sessionCount }),
        }))}
        onSelect={onChange}
        onClose={closePicker}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 150 },
  chips: { maxWidth: '100%' },
});
