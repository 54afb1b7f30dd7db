import { serverBilling } from '@/lib/billing/serverBilling';
import type { Dependencies } from '@/lib/dependencies';
import type { MemoryApi } from '../memory-api/core';
import { createMemoryReminders } from '../memoryReminders';
import type { SimulatedDevice } from '../simulatedDevice';
import { openTestDatabase } from './database';
import { createMemoryPhotoStore } from './memoryPhotoStore';
import { createMemoryTileStore } from './memoryTileStore';
import { createTestCamera, createTestPhotoLibrary } from './photoDevices';
import { TestMapView } from './TestMapView';
import { createTestRealtime } from './testRealtime';
import { createMemoryTokenStore } from './tokens';

export function createTestDependencies(
  api: MemoryApi,
  device: SimulatedDevice,
  token: string | null,
): Dependencies {
  return {
    api: { baseUrl: 'https://api.rollcall.test', adapter: api.adapter },
    links: {},
    location: device.location,
    MapView: TestMapView,
    fileSharer: { shareFile: jest.fn(async () => {}) },
    camera: createTestCamera(),
    photoLibrary: createTestPhotoLibrary(),
    photoStore: createMemoryPhotoStore(),
    temporaryFiles: { deleteFile: jest.fn(), deleteAll: jest.fn() },
    reminders: createMemoryReminders(),
    connectRealtime: createTestRealtime().connectRealtime,
    billing: serverBilling,
    viewSharer: { shareAsImage: jest.fn(async () => {}) },
    tileStore: createMemoryTileStore(),
    network: device.network,
    openDatabase: () => openTestDatabase(),
    tokenStore: createMemoryTokenStore(token),
  };
}
