import type { PackSummary } from '@/lib/api/packs';
import { findPack } from './downloads';
import { type InstalledPack, type PartialPack, sumBytes } from './packTables';

export interface StoredPacks {
  installed: InstalledPack[];
  partial: PartialPack[];
}

/** `pause` keeps the saved parts, and `cancel` deletes them. */
export type AbortMode = 'pause' | 'cancel';

/** The download of one country in the current rider's scope. */
export type DownloadState =
  | { status: 'running'; progress: number; abort: (mode: AbortMode) => void }
  | { status: 'failed'; error: unknown };

export type PackStatus = 'available' | 'downloading' | 'paused' | 'current' | 'outdated' | 'locked';

/** What the Offline Maps screen shows for one country. */
export interface PackRow extends Pick<PackSummary, 'country' | 'parkCount' | 'bytes'> {
  status: PackStatus;
  /** From 0 to 1, while downloading or paused. */
  progress: number;
  downloadedAt?: string;
  error?: unknown;
}

interface PackSources extends StoredPacks {
  offered: PackSummary[];
  downloads: Record<string, DownloadState | undefined>;
  canOpenPacks: boolean;
}

function getSavedBytes(pack: PartialPack): number {
  return pack.bytes - sumBytes(pack.missingParts);
}

export function getUsedBytes({ installed, partial }: StoredPacks): number {
  const reusesTiles = (pack: PartialPack) =>
    findPack(installed, pack.country)?.tileVersion === pack.tileVersion;
  const separateDownloads = partial.filter((pack) => !reusesTiles(pack));
  return (
    sumBytes(installed) +
    sumBytes(separateDownloads.map((pack) => ({ bytes: getSavedBytes(pack) })))
  );
}

/** One row for each country that is on the device or that the server offers. */
export function buildPackRows(sources: PackSources): PackRow[] {
  const packs = [...sources.offered, ...sources.partial, ...sources.installed];
  const packsByCountry = new Map(packs.map((pack) => [pack.country, pack]));
  return [...packsByCountry.values()].map(({ country, parkCount, bytes }) => {
    const download = sources.downloads[country];
    const partial = findPack(sources.partial, country);
    const savedProgress = partial ? getSavedBytes(partial) / partial.bytes : 0;
    return {
      country,
      parkCount,
      bytes,
      status: getStatus(sources, country),
      progress: download?.status === 'running' ? download.progress : savedProgress,
      downloadedAt: findPack(sources.installed, country)?.downloadedAt,
      error: download?.status === 'failed' ? download.error : undefined,
    };
  });
}

function getStatus(sources: PackSources, country: string): PackStatus {
  const installed = findPack(sources.installed, country);
  const offered = findPack(sources.offered, country);
  if (!sources.canOpenPacks) return 'locked';
  if (sources.downloads[country]?.status === 'running') return 'downloading';
  if (findPack(sources.partial, country)) return 'paused';
  if (!installed) return 'available';
  return offered && offered.version !== installed.version ? 'outdated' : 'current';
}
