import { useAtomValue } from 'jotai';
import { useMe } from '@/hooks/account/useMe';
import { useFormat } from '@/hooks/useFormat';
import { listCountryAliases } from '@/lib/format/countries';
import { filterByLabel } from '@/lib/format/filterByLabel';
import { buildPackRows, type PackRow } from '@/lib/offline/packs/packRows';
import { useCanOpenPacks } from './useCanOpenPacks';
import { packDownloadsAtom } from './usePackDownloads';
import { useOfferedPacks, useStoredPacks } from './usePacks';

export type LabelledPackRow = PackRow & { label: string };

/**
 * The countries that match `searchText`, by name, with the rider's home country first. The first
 * download of one of `startedCountries` stays among the available rows, where it was tapped.
 */
export function usePackRows(searchText: string, startedCountries: readonly string[]) {
  const { homeCountry } = useMe();
  const { formatCountry } = useFormat();
  const canOpenPacks = useCanOpenPacks();
  const query = useOfferedPacks();
  const stored = useStoredPacks();
  const downloads = useAtomValue(packDownloadsAtom);

  const offered = canOpenPacks ? (query.data ?? []) : [];
  const labelledRows = buildPackRows({ ...stored, offered, downloads, canOpenPacks }).map(
    (row) => ({
      ...row,
      label: formatCountry(row.country),
      aliases: listCountryAliases(row.country),
      isPinned: row.country === homeCountry,
    }),
  );
  const rows = filterByLabel(labelledRows, searchText);
  const isAvailable = ({ country, status, downloadedAt }: PackRow) =>
    status === 'available' || (startedCountries.includes(country) && !downloadedAt);

  return {
    query,
    stored,
    storedRows: rows.filter((row) => !isAvailable(row)),
    availableRows: rows.filter(isAvailable),
  };
}
