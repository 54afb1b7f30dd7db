import type { Schemas } from '@/lib/api/types';
import type { Database } from '@/lib/device/database';
import { foldText } from '@/lib/format/foldText';
import { type Coordinates, toRadians } from '@/lib/geo/distance';
import { listIndexedWords } from './searchWords';

type ParkDetail = Schemas['ParkDetail'];

export type ParkFacts = Omit<Schemas['ParkSummary'], 'visited' | 'latestCondition'>;
export type ParkNotes = Pick<ParkDetail, 'admissionNote' | 'hoursNote' | 'photoCount'>;

export interface StoredPark {
  facts: ParkFacts;
  /** Absent for a park that was only seen in a list; notes stored earlier are then kept. */
  notes?: ParkNotes;
  status?: ParkDetail['status'];
}

/** A value that is absent stays as it is in an existing row. */
interface Provenance {
  packVersion?: string;
  cachedAt?: number;
  viewedAt?: number;
}

const KEPT_WHEN_NULL = ['pack_version', 'cached_at', 'viewed_at', 'notes'];

/** The point on the unit sphere: chord length orders parks as great-circle distance does. */
export function toUnitVector({ lat, lng }: Coordinates) {
  const radius = Math.cos(toRadians(lat));
  return {
    x: radius * Math.cos(toRadians(lng)),
    y: radius * Math.sin(toRadians(lng)),
    z: Math.sin(toRadians(lat)),
  };
}

/** Inserts or updates `parks` with two statements, however many they are. */
export async function writeParks(
  database: Database,
  parks: StoredPark[],
  provenance: Provenance,
): Promise<void> {
  const rows = parks.map((park) => buildRow(park, provenance));
  const columns = Object.keys(rows[0] ?? {});
  if (columns.length === 0) {
    return;
  }
  const assignments = columns.map((column) =>
    KEPT_WHEN_NULL.includes(column)
      ? `${column} = coalesce(excluded.${column}, ${column})`
      : `${column} = excluded.${column}`,
  );
  await database.runAsync(
    `INSERT INTO parks (${columns.join()})
      SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true
      ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    [JSON.stringify(rows.map(Object.values))],
  );
  const words = new Set(rows.flatMap((row) => row.search_text.split(' ').filter(Boolean)));
  await database.runAsync('INSERT OR IGNORE INTO park_words SELECT value FROM json_each(?)', [
    JSON.stringify([...words]),
  ]);
}

/** Deletes the rows that are neither in a pack nor in the cache. */
export async function deleteUnusedParks(database: Database): Promise<void> {
  await database.runAsync('DELETE FROM parks WHERE pack_version IS NULL AND cached_at IS NULL');
}

/** With a space on both sides of every word, so that `instr` can match at word boundaries. */
function joinWords(words: string[]): string {
  return ` ${words.join(' ')} `;
}

function buildRow({ facts, notes, status }: StoredPark, provenance: Provenance) {
  const cityWords = listIndexedWords(facts.city?.name ?? '');
  return {
    id: facts.id,
    pack_version: provenance.packVersion ?? null,
    cached_at: provenance.cachedAt ?? null,
    viewed_at: provenance.viewedAt ?? null,
    status: status ?? 'approved',
    lat: facts.lat,
    lng: facts.lng,
    ...toUnitVector(facts),
    country: facts.country,
    state_id: facts.state?.id ?? null,
    city_id: facts.city?.id ?? null,
    surface: facts.surface,
    admission: facts.admission,
    kid_friendly: facts.kidFriendly,
    indoor: facts.indoor,
    lit: facts.lit,
    features: facts.features.length > 0 ? joinWords(facts.features) : null,
    sort_name: foldText(facts.name),
    search_text: joinWords([...listIndexedWords(facts.name), ...cityWords]),
    city_search_text: joinWords(cityWords),
    facts: JSON.stringify(facts),
    notes: notes ? JSON.stringify(notes) : null,
  };
}
