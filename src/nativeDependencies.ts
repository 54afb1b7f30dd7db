import { serverBilling } from '@/lib/billing/serverBilling';
import { buildConfig } from '@/lib/buildConfig';
import type { Dependencies } from '@/lib/dependencies';
import { NativeMapView } from '@/lib/device/NativeMapView';
import { nativeCamera } from '@/lib/device/nativeCamera';
import { openNativeDatabase } from '@/lib/device/nativeDatabase';
import { nativeFileSharer } from '@/lib/device/nativeFileSharer';
import { nativeLocation } from '@/lib/device/nativeLocation';
import { nativeNetwork } from '@/lib/device/nativeNetwork';
import { nativePhotoLibrary } from '@/lib/device/nativePhotoLibrary';
import { nativePhotoStore } from '@/lib/device/nativePhotoStore';
import { nativeReminders } from '@/lib/device/nativeReminders';
import { nativeTemporaryFiles } from '@/lib/device/nativeTemporaryFiles';
import { nativeTileStore } from '@/lib/device/nativeTileStore';
import { nativeTokenStore } from '@/lib/device/nativeTokenStore';
import { nativeViewSharer } from '@/lib/device/nativeViewSharer';
import { connectSocket } from '@/lib/realtime/connectSocket';

export const nativeDependencies: Dependencies = {
  api: { baseUrl: buildConfig.apiUrl },
  links: buildConfig.links,
  location: nativeLocation,
  MapView: NativeMapView,
  fileSharer: nativeFileSharer,
  camera: nativeCamera,
  photoLibrary: nativePhotoLibrary,
  photoStore: nativePhotoStore,
  temporaryFiles: nativeTemporaryFiles,
  reminders: nativeReminders,
  connectRealtime: connectSocket,
  billing: serverBilling,
  viewSharer: nativeViewSharer,
  tileStore: nativeTileStore,
  network: nativeNetwork,
  openDatabase: openNativeDatabase,
  tokenStore: nativeTokenStore,
};
