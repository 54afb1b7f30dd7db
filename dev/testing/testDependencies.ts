import type { Dependencies } from '@/lib/dependencies';
import type { MemoryApi } from '../memory-api/core';
import type { SimulatedDevice } from '../simulatedDevice';
import { openTestDatabase } from './database';
import { TestMapView } from './TestMapView';
import { createMemoryTokenStore } from './tokens';

export function createTestDependencies(
  api: MemoryApi,
  device: SimulatedDevice,
  token: string | null,
): Dependencies {
  return {
    api: { baseUrl: 'https://api.rollcall.test', adapter: api.adapter },
    location: device.location,
    MapView: TestMapView,
    fileSharer: { shareFile: jest.fn(async () => {}), deleteSharedFiles: jest.fn() },
    network: device.network,
    openDatabase: () => openTestDatabase(),
    tokenStore: createMemoryTokenStore(token),
  };
}
