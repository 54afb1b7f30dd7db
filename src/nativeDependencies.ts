import { buildConfig } from '@/lib/buildConfig';
import type { Dependencies } from '@/lib/dependencies';
import { openNativeDatabase } from '@/lib/device/nativeDatabase';
import { nativeLocation } from '@/lib/device/nativeLocation';
import { nativeNetwork } from '@/lib/device/nativeNetwork';
import { nativeTokenStore } from '@/lib/device/nativeTokenStore';

export const nativeDependencies: Dependencies = {
  api: { baseUrl: buildConfig.apiUrl },
  location: nativeLocation,
  network: nativeNetwork,
  openDatabase: openNativeDatabase,
  tokenStore: nativeTokenStore,
};
