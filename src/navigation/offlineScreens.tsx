import type { PathConfigMap } from '@react-navigation/native';
import { Stack } from './Stack';

export type OfflineParamList = {
  OfflineMaps: undefined;
};

export const offlineLinks: PathConfigMap<OfflineParamList> = {
  OfflineMaps: 'offline-maps',
};

export const offlineScreens = <Stack.Group>{null}</Stack.Group>;
