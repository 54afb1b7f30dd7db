import axios, { type AxiosAdapter, AxiosError } from 'axios';
import type { Dependencies } from '@/lib/dependencies';
import { openNativeDatabase } from '@/lib/device/nativeDatabase';
import { convertToJpeg, nativePhotoLibrary } from '@/lib/device/nativePhotoLibrary';
import type { TokenStore } from '@/lib/device/tokenStore';
import { connectSocket } from '@/lib/realtime/connectSocket';
import { fakeBilling } from '../fakeBilling';
import { createMemoryReminders } from '../memoryReminders';
import { PreviewMapView } from './PreviewMapView';
import { PreviewTileLayer } from './PreviewTileLayer';
import { previewCamera } from './previewCamera';
import { previewDevice } from './previewDevice';
import { previewFileSharer } from './previewFileSharer';
import { previewPhotoStore } from './previewPhotoStore';
import { previewTileStore } from './previewTileStore';
import { previewViewSharer } from './previewViewSharer';

const TOKEN_KEY = 'rollcall.token';

const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const sendUnlessOffline: AxiosAdapter = (config) =>
  previewDevice.getState().isOffline
    ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
    : axios.getAdapter('xhr')(config);

export const previewDependencies: Dependencies = {
  api: {
    // Not `buildConfig.apiUrl`: in a web bundle, Metro's cache keeps that of an earlier run.
    baseUrl: window.rollcallPreviewConfig?.apiUrl ?? String(process.env.EXPO_PUBLIC_API_URL),
    adapter: sendUnlessOffline,
  },
  links: { support: 'https://example.com/support', privacyPolicy: 'https://example.com/privacy' },
  location: previewDevice.location,
  MapView: (props) => <PreviewMapView {...props} TileLayer={PreviewTileLayer} />,
  fileSharer: previewFileSharer,
  camera: previewCamera,
  // A browser has no cache directory to delete the original from.
  photoLibrary: { ...nativePhotoLibrary, convertPhoto: convertToJpeg },
  photoStore: previewPhotoStore,
  // A page's object URLs end with the page.
  temporaryFiles: { deleteFile: (uri) => URL.revokeObjectURL(uri), deleteAll() {} },
  reminders: createMemoryReminders(),
  connectRealtime: connectSocket,
  billing: fakeBilling,
  viewSharer: previewViewSharer,
  tileStore: previewTileStore,
  network: previewDevice.network,
  openDatabase: openNativeDatabase,
  tokenStore,
};
