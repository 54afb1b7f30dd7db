import type { FlashListRef } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants';
import { filterByLabel, type SearchableOption } from '@/lib/format/filterByLabel';
import { memoByValue } from '@/lib/query/memoByValue';
import { Icon } from './Icon';
import { Divider, ListRow } from './ListRow';
import { type ListQuery, PagedList } from './PagedList';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { SkeletonRows } from './Skeleton';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface PickerOption<Value> extends SearchableOption {
  key: string;
  value: Value;
  subtitle?: string;
  /** Trailing text, such as a count. */
  detail?: string;
}

export interface PickerSheetProps<Value> extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  /** The options that match `searchText`. */
  options: readonly PickerOption<Value>[];
  /** The request behind `options`, for the loading and error states. */
  query?: ListQuery;
  selectedKey?: string | null;
  onSelect: (value: Value) => void;
  /** Offers to remove the selection. */
  onClear?: () => void;
}

interface OptionRowProps<Value> extends Pick<PickerSheetProps<Value>, 'onSelect' | 'onClose'> {
  option: PickerOption<Value>;
  isSelected: boolean;
}

function PlainOptionRow<Value>({ option, isSelected, onSelect, onClose }: OptionRowProps<Value>) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.subtitle}
      value={option.detail}
      trailing={isSelected ? <Icon icon={Check} color="accentText" /> : null}
      onPress={() => {
        onSelect(option.value);
        onClose();
      }}
    />
  );
}

// The cast restores the type parameter, which `memo` drops.
const OptionRow = memoByValue(PlainOptionRow) as typeof PlainOptionRow;

/** A searchable single-choice list that closes itself after a choice. */
export function PickerSheet<Value>({
  searchText,
  onSearchTextChange,
  options,
  query,
  selectedKey,
  onSelect,
  onClear,
  ...sheet
}: PickerSheetProps<Value>) {
  const { t } = useTranslation('ui');
  const listRef = useRef<FlashListRef<PickerOption<Value>>>(null);
  const [listKey, setListKey] = useState(0);
  const clearButton = onClear && selectedKey && (
    <TextButton
      label={t('clear')}
      color="textSecondary"
      onPress={() => {
        onClear();
        sheet.onClose();
      }}
    />
  );
  return (
    <Sheet {...sheet} fullHeight action={clearButton || undefined}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('search')}
          value={searchText}
          onChangeText={(text) => {
            // Remounting returns a scrolled list to its top without dismissing the keyboard.
            if (listRef.current?.getAbsoluteLastScrollOffset()) setListKey(listKey + 1);
            onSearchTextChange(text);
          }}
        />
      </View>
      <PagedList
        key={listKey}
        ref={listRef}
        query={query}
        items={options}
        keyExtractor={(option) => option.key}
        ItemSeparatorComponent={Divider}
        skeleton={<SkeletonRows />}
        empty={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {searchText ? t('noMatches', { searchText }) : t('noOptions')}
          </Text>
        }
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            isSelected={item.key === selectedKey}
            onSelect={onSelect}
            onClose={sheet.onClose}
          />
        )}
      />
    </Sheet>
  );
}

function pinSelected<Value>(options: readonly PickerOption<Value>[], selectedKey?: string | null) {
  return options.map((option) =>
    option.key === selectedKey ? { ...option, isPinned: true } : option,
  );
}

/** A `PickerSheet` that receives all its `options` and searches them on the device. */
export function LocalPickerSheet<Value>({
  options,
  onClose,
  ...picker
}: Omit<PickerSheetProps<Value>, 'searchText' | 'onSearchTextChange'>) {
  const [searchText, setSearchText] = useState('');
  const closeSheet = useCallback(() => {
    setSearchText('');
    onClose();
  }, [onClose]);
  return (
    <PickerSheet
      {...picker}
      options={filterByLabel(pinSelected(options, picker.selectedKey), searchText)}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      onClose={closeSheet}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  empty: { paddingVertical: spacing.xxl },
});
