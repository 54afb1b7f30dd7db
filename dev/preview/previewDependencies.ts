import axios, { type AxiosAdapter, AxiosError } from 'axios';
import { buildConfig } from '@/lib/buildConfig';
import type { Dependencies } from '@/lib/dependencies';
import { openNativeDatabase } from '@/lib/device/nativeDatabase';
import type { TokenStore } from '@/lib/device/tokenStore';
import { PreviewMapView } from './PreviewMapView';
import { previewDevice } from './previewDevice';
import { previewFileSharer } from './previewFileSharer';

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
    baseUrl: window.rollcallPreviewConfig?.apiUrl ?? buildConfig.apiUrl,
    adapter: sendUnlessOffline,
  },
  location: previewDevice.location,
  MapView: PreviewMapView,
  fileSharer: previewFileSharer,
  network: previewDevice.network,
  openDatabase: openNativeDatabase,
  tokenStore,
};
