import type { QueryOf, Schemas } from '@/lib/api/types';
import { buildCondition, buildHasMarkSql, buildIsReadableSql, type ParkSource } from './filters';
import { readPage } from './paging';
import { type ParkFacts, type ParkNotes, toUnitVector } from './rows';
import { type Clause, createClause } from './sql';

type ParksQuery = QueryOf<'/parks', 'get'>;

interface SummaryRow {
  facts: string;
  visited: number;
}

interface DetailRow extends SummaryRow {
  notes: string | null;
  status: Schemas['ParkDetail']['status'];
  saved: number;
}

const SUMMARY_COLUMNS = `facts, ${buildHasMarkSql('visited')} AS visited`;
const UNKNOWN_NOTES: ParkNotes = { admissionNote: null, hoursNote: null, photoCount: 0 };

export async function listParks(
  source: ParkSource,
  query: ParksQuery,
): Promise<Schemas['ParkPage']> {
  const condition = await buildCondition(source, query);
  const sortKey = buildSortKey(query);
  return readPage(query, async (limit, offset) => {
    const rows = await source.database.getAllAsync<SummaryRow>(
      `SELECT ${SUMMARY_COLUMNS} FROM parks WHERE ${condition.sql}
        ORDER BY ${sortKey.sql}, id LIMIT ? OFFSET ?`,
      [...condition.params, ...sortKey.params, limit, offset],
    );
    return rows.map(toSummary);
  });
}

/** Resolves to null for a park that is not stored, or is stored only in a locked pack. */
export async function getPark(
  source: ParkSource,
  parkId: string,
): Promise<Schemas['ParkDetail'] | null> {
  const row = await source.database.getFirstAsync<DetailRow>(
    `SELECT ${SUMMARY_COLUMNS}, notes, status, ${buildHasMarkSql('saved')} AS saved
      FROM parks WHERE id = ? AND ${buildIsReadableSql(source)}`,
    [parkId],
  );
  if (!row) {
    return null;
  }
  const notes: ParkNotes = row.notes ? JSON.parse(row.notes) : UNKNOWN_NOTES;
  return { ...toSummary(row), ...notes, status: row.status, saved: Boolean(row.saved) };
}

function buildSortKey({ lat, lng }: ParksQuery): Clause {
  if (typeof lat !== 'number' || typeof lng !== 'number') {
    return createClause('sort_name');
  }
  const { x, y, z } = toUnitVector({ lat, lng });
  return createClause('-(x * ? + y * ? + z * ?)', x, y, z);
}

/** Condition reports expire within hours, so none is stored. */
function toSummary(row: SummaryRow): Schemas['ParkSummary'] {
  const facts: ParkFacts = JSON.parse(row.facts);
  return { ...facts, visited: Boolean(row.visited), latestCondition: null };
}
