import { createContext } from 'react';
import type { ApiConfig } from '@/lib/api/transport';
import type { Billing } from '@/lib/billing/billing';
import type { OperatorLinks } from '@/lib/buildConfig';
import type { Camera } from '@/lib/device/camera';
import type { OpenDatabase } from '@/lib/device/database';
import type { FileSharer } from '@/lib/device/fileSharer';
import type { LocationProvider } from '@/lib/device/location';
import type { MapView } from '@/lib/device/mapView';
import type { NetworkMonitor } from '@/lib/device/network';
import type { PhotoLibrary } from '@/lib/device/photoLibrary';
import type { PhotoStore } from '@/lib/device/photoStore';
import type { Reminders } from '@/lib/device/reminders';
import type { TemporaryFiles } from '@/lib/device/temporaryFiles';
import type { TileStore } from '@/lib/device/tileStore';
import type { TokenStore } from '@/lib/device/tokenStore';
import type { ViewSharer } from '@/lib/device/viewSharer';
import type { ConnectRealtime } from '@/lib/realtime/realtime';
import { useRequiredContext } from '@/lib/useRequiredContext';

/** Everything outside JavaScript that the app uses. The entry point supplies it. */
export interface Dependencies {
  api: ApiConfig;
  links: OperatorLinks;
  location: LocationProvider;
  MapView: MapView;
  fileSharer: FileSharer;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  photoStore: PhotoStore;
  temporaryFiles: TemporaryFiles;
  reminders: Reminders;
  connectRealtime: ConnectRealtime;
  billing: Billing;
  viewSharer: ViewSharer;
  tileStore: TileStore;
  network: NetworkMonitor;
  openDatabase: OpenDatabase;
  tokenStore: TokenStore;
}

export const DependenciesContext = createContext<Dependencies | null>(null);
DependenciesContext.displayName = 'DependenciesContext';

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext);
}
