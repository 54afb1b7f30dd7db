import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './network';

// The app's own requests show whether the server is reachable, so NetInfo probes no third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkMonitor = {
  // `isConnected` is null while the state is unknown.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
