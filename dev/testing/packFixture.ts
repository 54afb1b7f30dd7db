import { configureTransport } from '@/lib/api/transport';
import type { TileStore } from '@/lib/device/tileStore';
import { parkMigrations } from '@/lib/offline/parkMigrations';
import { createParkStore } from '@/lib/offline/parkStore';
import { createMemoryApi } from '../memory-api/core';
import { type MemoryPack, mountPacks } from '../memory-api/packs';
import { openTestDatabase } from './database';

/** An API that offers `pack`, and an empty device to download it to. */
export async function createPackFixture<Store extends TileStore>(
  pack: MemoryPack,
  tileStore: Store,
) {
  const api = createMemoryApi();
  const server = mountPacks(api, [pack]);
  configureTransport({ baseUrl: 'https://api.rollcall.test', adapter: api.adapter });
  const database = await openTestDatabase(parkMigrations);
  const store = createParkStore({ database, canOpenPacks: true });
  return { api, server, store, storage: { database, tileStore } };
}
