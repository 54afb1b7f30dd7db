import type { Schemas } from '@/lib/api/types';
import type { Database } from '@/lib/device/database';
import type { MarkKind } from './filters';
import { deleteUnusedParks, writeParks } from './rows';

export const MAX_CACHED_PARKS = 500;
/** Recently viewed parks stay cached however many others are listed after them. */
const MAX_VIEWED_PARKS = 50;

export function cacheParks(database: Database, parks: Schemas['ParkSummary'][]): Promise<void> {
  const storedParks = parks.map(({ visited, latestCondition, ...facts }) => ({ facts }));
  return database.withTransactionAsync(async () => {
    await writeParks(database, storedParks, { cachedAt: Date.now() });
    await updateMarks(database, 'visited', parks, (park) => park.visited);
    await evictParks(database);
  });
}

export function cacheViewedPark(database: Database, park: Schemas['ParkDetail']): Promise<void> {
  const { visited, latestCondition, saved, status, ...record } = park;
  const { admissionNote, hoursNote, photoCount, ...facts } = record;
  const storedPark = { facts, status, notes: { admissionNote, hoursNote, photoCount } };
  return database.withTransactionAsync(async () => {
    await writeParks(database, [storedPark], { cachedAt: Date.now(), viewedAt: Date.now() });
    await updateMarks(database, 'visited', [park], () => visited);
    await updateMarks(database, 'saved', [park], () => saved);
    await evictParks(database);
  });
}

/** For a park that the server no longer has under this id. */
export function forgetPark(database: Database, parkId: string): Promise<void> {
  return database.withTransactionAsync(async () => {
    await database.runAsync('DELETE FROM parks WHERE id = ?', [parkId]);
  });
}

export function replaceMarks(
  database: Database,
  parkIdsByKind: Record<MarkKind, string[]>,
): Promise<void> {
  return database.withTransactionAsync(async () => {
    await database.runAsync(
      `DELETE FROM park_marks WHERE (kind, park_id) NOT IN (
        SELECT kinds.key, ids.value FROM json_each(?) AS kinds, json_each(kinds.value) AS ids)`,
      [JSON.stringify(parkIdsByKind)],
    );
    for (const [kind, parkIds] of Object.entries(parkIdsByKind)) {
      await insertMarks(database, kind, parkIds);
    }
  });
}

/** Removes everything that is about the rider. Packs stay. */
export function clearParkCache(database: Database): Promise<void> {
  return database.withTransactionAsync(async () => {
    await database.execAsync(
      `DELETE FROM park_marks;
      UPDATE parks SET cached_at = NULL, viewed_at = NULL WHERE cached_at IS NOT NULL`,
    );
    await deleteUnusedParks(database);
  });
}

async function insertMarks(database: Database, kind: string, parkIds: string[]): Promise<void> {
  await database.runAsync('INSERT OR IGNORE INTO park_marks SELECT ?, value FROM json_each(?)', [
    kind,
    JSON.stringify(parkIds),
  ]);
}

async function updateMarks<Park extends { id: string }>(
  database: Database,
  kind: MarkKind,
  parks: Park[],
  isMarked: (park: Park) => boolean,
): Promise<void> {
  await database.runAsync(
    'DELETE FROM park_marks WHERE kind = ? AND park_id IN (SELECT value FROM json_each(?))',
    [kind, JSON.stringify(parks.map(({ id }) => id))],
  );
  await insertMarks(
    database,
    kind,
    parks.filter(isMarked).map(({ id }) => id),
  );
}

async function evictParks(database: Database): Promise<void> {
  const { changes } = await database.runAsync(
    `UPDATE parks SET cached_at = NULL, viewed_at = NULL WHERE cached_at IS NOT NULL
      AND id NOT IN (SELECT id FROM parks WHERE cached_at IS NOT NULL ORDER BY cached_at DESC LIMIT ?)
      AND id NOT IN (SELECT id FROM parks WHERE cached_at IS NOT NULL AND viewed_at IS NOT NULL
        ORDER BY viewed_at DESC LIMIT ?)`,
    [MAX_CACHED_PARKS, MAX_VIEWED_PARKS],
  );
  if (changes > 0) {
    await deleteUnusedParks(database);
  }
}
