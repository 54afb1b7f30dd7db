import type { Database } from '@/lib/device/database';

/** Applies the migrations that `database` lacks. A released migration is never edited. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly string[],
): Promise<void> {
  await database.execAsync('PRAGMA foreign_keys = ON');
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  for (const [index, sql] of migrations.entries()) {
    if (index < appliedCount) continue;
    await database.withTransactionAsync(async () => {
      await database.execAsync(sql);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
