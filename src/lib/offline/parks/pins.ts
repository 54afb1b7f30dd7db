import type { QueryOf, Schemas } from '@/lib/api/types';
import { buildCondition, buildHasMarkSql, type ParkSource } from './filters';

const MAX_CELLS_PER_AXIS = 16;
const MIN_CELL_DEGREES = 2 ** -14;
/** A multiple of every cell size that makes coordinates positive, so that CAST rounds them down. */
const GRID_OFFSET_DEGREES = 256;

type PinRow = Omit<Schemas['ParkPin'], 'visited'> & { visited: number | null };

/** Groups the parks in and just around the box on the same grid as the server. */
export async function listPins(
  source: ParkSource,
  query: QueryOf<'/parks/pins', 'get'>,
): Promise<Schemas['ParkPinList']> {
  const crossesAntimeridian = query.west > query.east;
  const width = getCellDegrees(query.east - query.west + (crossesAntimeridian ? 360 : 0));
  const height = getCellDegrees(query.north - query.south);
  const condition = await buildCondition(source, query);
  const rows = await source.database.getAllAsync<PinRow>(
    `SELECT cells.lat, cells.lng, parkCount, id AS parkId, facts ->> 'name' AS name,
        ${buildHasMarkSql('visited')} AS visited
      FROM (
        SELECT round(avg(lat), 5) AS lat, round(avg(lng), 5) AS lng, count(*) AS parkCount,
          iif(count(*) = 1, min(rowid), NULL) AS onlyRow
        FROM parks WHERE ${condition.sql} AND lat >= ? AND lat < ?
          AND (lng >= ? ${crossesAntimeridian ? 'OR' : 'AND'} lng < ?)
        GROUP BY CAST((lat + ${GRID_OFFSET_DEGREES}) / ? AS INTEGER),
          CAST((lng + ${GRID_OFFSET_DEGREES}) / ? AS INTEGER)
      ) AS cells LEFT JOIN parks ON parks.rowid = onlyRow`,
    [
      ...condition.params,
      ...widenToCells(query.south, query.north, height),
      ...widenToCells(query.west, query.east, width),
      height,
      width,
    ],
  );
  return { items: rows.map((row) => ({ ...row, visited: Boolean(row.visited) })) };
}

function getCellDegrees(span: number): number {
  return 2 ** Math.ceil(Math.log2(Math.max(span / MAX_CELLS_PER_AXIS, MIN_CELL_DEGREES)));
}

function widenToCells(start: number, end: number, cellDegrees: number): [number, number] {
  return [
    Math.floor(start / cellDegrees) * cellDegrees,
    (Math.floor(end / cellDegrees) + 1) * cellDegrees,
  ];
}
