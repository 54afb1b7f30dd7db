const DEFAULT_PAGE_SIZE = 20;
const CURSOR_PREFIX = 'stored:';

interface PageQuery {
  cursor?: string | null;
  limit?: number;
}

/** Whether `cursor` came from the park store. The server and the store refuse each other's. */
export function isStoreCursor(cursor: string | null | undefined): boolean {
  return cursor?.startsWith(CURSOR_PREFIX) ?? false;
}

/** `selectRows` must apply its arguments as `LIMIT` and `OFFSET`. */
export async function readPage<Item>(
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  selectRows: (limit: number, offset: number) => Promise<Item[]>,
): Promise<{ items: Item[]; nextCursor: string | null }> {
  if (cursor && !isStoreCursor(cursor)) {
    throw new Error(`Cursor ${cursor} is not a cursor of the park store`);
  }
  const offset = Number(cursor?.slice(CURSOR_PREFIX.length) ?? 0);
  const rows = await selectRows(limit + 1, offset);
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? `${CURSOR_PREFIX}${offset + limit}` : null,
  };
}
