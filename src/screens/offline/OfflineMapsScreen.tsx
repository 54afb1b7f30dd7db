import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletePackSheet } from '@/components/offline/DeletePackSheet';
import { LockedOfflineMaps } from '@/components/offline/LockedOfflineMaps';
import { NoPacksOffered } from '@/components/offline/NoPacksOffered';
import { PackCard } from '@/components/offline/PackCard';
import { PacksOverview } from '@/components/offline/PacksOverview';
import { PagedList, Screen, SearchField, SectionHeader, Text, useToast } from '@/components/ui';
import { useCanOpenPacks } from '@/hooks/offline/useCanOpenPacks';
import { usePackDownloads } from '@/hooks/offline/usePackDownloads';
import { type LabelledPackRow, usePackRows } from '@/hooks/offline/usePackRows';

/** A section's title, or a country. */
type ListItem = string | LabelledPackRow;

function buildSection(title: string, rows: LabelledPackRow[]): ListItem[] {
  return rows.length > 0 ? [title, ...rows] : [];
}

export function OfflineMapsScreen() {
  const { t } = useTranslation('offline');
  const [searchText, setSearchText] = useState('');
  const [rowToDelete, setRowToDelete] = useState<LabelledPackRow | null>(null);
  const [startedCountries, setStartedCountries] = useState<string[]>([]);
  const showToast = useToast();
  const canOpenPacks = useCanOpenPacks();
  const downloads = usePackDownloads();
  const { query, stored, storedRows, availableRows } = usePackRows(searchText, startedCountries);

  const startDownload = useCallback(
    async ({ country, status, label }: LabelledPackRow) => {
      if (status === 'available') setStartedCountries((countries) => [...countries, country]);
      if (await downloads.start(country)) showToast(t('finished', { country: label }));
    },
    [downloads, showToast, t],
  );
  const cancelDownload = useCallback(
    ({ country }: LabelledPackRow) => downloads.cancel(country),
    [downloads],
  );

  if (!canOpenPacks && !stored.isPending && storedRows.length === 0 && !searchText) {
    return <LockedOfflineMaps />;
  }

  const items = [
    ...buildSection(t('sections.stored'), storedRows),
    ...buildSection(t('sections.available'), availableRows),
  ];
  const showsOverview = !searchText && !stored.isPending && (items.length > 0 || query.isPending);
  const footer =
    availableRows.length > 0 ? (
      <Text variant="caption" color="textSecondary" align="center">
        {t('attribution')}
      </Text>
    ) : (
      <NoPacksOffered
        query={query}
        searchText={searchText}
        isBelowRows={storedRows.length > 0}
        onClearSearch={() => setSearchText('')}
      />
    );

  return (
    <Screen
      title={t('title')}
      controls={
        canOpenPacks && (
          <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
        )
      }
    >
      <PagedList
        // The footer shows the loading and error states, so that stored packs stay listed.
        query={canOpenPacks ? { isPending: false, error: null, refetch: query.refetch } : undefined}
        items={items}
        header={showsOverview && <PacksOverview stored={stored} />}
        footer={canOpenPacks && footer}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.country)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeader title={item} />
          ) : (
            <PackCard
              row={item}
              onStart={startDownload}
              onCancel={cancelDownload}
              onDelete={setRowToDelete}
            />
          )
        }
      />
      {rowToDelete && <DeletePackSheet row={rowToDelete} onClose={() => setRowToDelete(null)} />}
    </Screen>
  );
}
