import { createContext } from 'react';
import type { Database, OpenDatabase } from '@/lib/device/database';
import { useRequiredContext } from '@/lib/useRequiredContext';
import { migrateDatabase } from './migrateDatabase';
import { outboxMigrations } from './outboxMigrations';
import { parkMigrations } from './parkMigrations';

/** Two files, so that a long or failed pack import can neither delay nor undo a check-in. */
export interface Databases {
  outbox: Database;
  parks: Database;
}

export async function openDatabases(openDatabase: OpenDatabase): Promise<Databases> {
  const outbox = await openDatabase('outbox.db');
  const parks = await openDatabase('parks.db');
  await Promise.all([
    migrateDatabase(outbox, outboxMigrations),
    migrateDatabase(parks, parkMigrations),
  ]);
  return { outbox, parks };
}

export const DatabasesContext = createContext<Databases | null>(null);
DatabasesContext.displayName = 'DatabasesContext';

export function useDatabases(): Databases {
  return useRequiredContext(DatabasesContext);
}
