import type { PackManifest, PackPart } from '@/lib/api/packs';
import type { Database } from '@/lib/device/database';
import type { Coordinates } from '@/lib/geo/distance';
import { deleteUnusedParks, toUnitVector, writeParks } from '../parks/rows';
import { decodeParks } from './parts';

export interface InstalledPack extends PackManifest {
  downloadedAt: string;
}

/** A download that has begun and has not been installed. */
export interface PartialPack extends PackManifest {
  missingParts: PackPart[];
}

export function sumBytes(items: readonly { bytes: number }[]): number {
  return items.reduce((sum, { bytes }) => sum + bytes, 0);
}

export async function listInstalledPacks(database: Database): Promise<InstalledPack[]> {
  const rows = await database.getAllAsync<{ manifest: string; downloadedAt: string }>(
    'SELECT manifest, downloaded_at AS downloadedAt FROM packs',
  );
  return rows.map(({ manifest, downloadedAt }) => ({ ...JSON.parse(manifest), downloadedAt }));
}

export async function listPartialPacks(database: Database): Promise<PartialPack[]> {
  const rows = await database.getAllAsync<{ manifest: string; checksums: string }>(
    `SELECT manifest, (SELECT json_group_array(checksum) FROM pack_download_parts AS parts
      WHERE parts.country = pack_downloads.country) AS checksums FROM pack_downloads`,
  );
  return rows.map((row) => {
    const manifest: PackManifest = JSON.parse(row.manifest);
    const savedChecksums = new Set<string>(JSON.parse(row.checksums));
    const missingParts = manifest.parts.filter(({ checksum }) => !savedChecksums.has(checksum));
    return { ...manifest, missingParts };
  });
}

/** The country of the downloaded park that is nearest to `position`. */
export async function findNearestPackCountry(
  database: Database,
  position: Coordinates,
): Promise<string | null> {
  const { x, y, z } = toUnitVector(position);
  const row = await database.getFirstAsync<{ country: string }>(
    `SELECT country FROM parks WHERE pack_version IS NOT NULL
      ORDER BY x * ? + y * ? + z * ? DESC LIMIT 1`,
    [x, y, z],
  );
  return row?.country ?? null;
}

export function savePartialPack(database: Database, manifest: PackManifest): Promise<void> {
  return database.withTransactionAsync(async () => {
    await database.runAsync('INSERT OR REPLACE INTO pack_downloads VALUES (?, ?)', [
      manifest.country,
      JSON.stringify(manifest),
    ]);
  });
}

/** Records that a part has arrived. `parksJson`, in UTF-8, waits here until the pack is whole. */
export function savePart(
  database: Database,
  country: string,
  checksum: string,
  parksJson: Uint8Array | null = null,
): Promise<void> {
  return database.withTransactionAsync(async () => {
    await database.runAsync(
      'INSERT OR REPLACE INTO pack_download_parts VALUES (?, ?, CAST(? AS TEXT))',
      [country, checksum, parksJson],
    );
  });
}

/** Replaces the country's parks in one transaction, so a failure leaves the previous pack. */
export function installPack(database: Database, manifest: PackManifest): Promise<void> {
  const { country, version, parts } = manifest;
  return database.withTransactionAsync(async () => {
    for (const { checksum } of parts.filter(({ kind }) => kind === 'parks')) {
      const row = await database.getFirstAsync<{ parks: string }>(
        'SELECT parks FROM pack_download_parts WHERE country = ? AND checksum = ?',
        [country, checksum],
      );
      if (!row) throw new Error(`Part ${checksum} of pack ${country} has not been saved.`);
      await writeParks(database, decodeParks(row.parks), { packVersion: version });
    }
    await releaseParks(database, country, version);
    await database.runAsync('INSERT OR REPLACE INTO packs VALUES (?, ?, ?)', [
      country,
      JSON.stringify(manifest),
      new Date().toISOString(),
    ]);
    await deleteDownloadRows(database, country);
  });
}

export function deletePartialPack(database: Database, country: string): Promise<void> {
  return database.withTransactionAsync(() => deleteDownloadRows(database, country));
}

export function uninstallPack(database: Database, country: string): Promise<void> {
  return database.withTransactionAsync(async () => {
    await releaseParks(database, country, null);
    await database.runAsync('DELETE FROM packs WHERE country = ?', [country]);
    await deleteDownloadRows(database, country);
  });
}

async function releaseParks(database: Database, country: string, keptVersion: string | null) {
  await database.runAsync(
    'UPDATE parks SET pack_version = NULL WHERE country = ? AND pack_version IS NOT ?',
    [country, keptVersion],
  );
  await deleteUnusedParks(database);
}

async function deleteDownloadRows(database: Database, country: string): Promise<void> {
  await database.runAsync('DELETE FROM pack_downloads WHERE country = ?', [country]);
  await database.runAsync('DELETE FROM pack_download_parts WHERE country = ?', [country]);
}
