import type { PathConfigMap } from '@react-navigation/native';
import { OfflineMapsScreen } from '@/screens/offline/OfflineMapsScreen';
import { Stack } from './Stack';

export type OfflineParamList = {
  OfflineMaps: undefined;
};

export const offlineLinks: PathConfigMap<OfflineParamList> = {
  OfflineMaps: 'offline-maps',
};

export const offlineScreens = (
  <Stack.Group>
    <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
  </Stack.Group>
);
