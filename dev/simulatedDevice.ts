import { atom, createStore } from 'jotai';
import { LocationError, type LocationProvider } from '@/lib/device/location';
import type { NetworkMonitor } from '@/lib/device/network';
import type { DeviceState } from './preview/previewConfig';

export const VENICE_BEACH = { lat: 33.987, lng: -118.4751, accuracyMeters: 10 };

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

/** Stand-ins for the position and the network, for the preview and for tests. */
export function createSimulatedDevice(initialState: Partial<DeviceState> = {}) {
  const store = createStore();
  const stateAtom = atom<DeviceState>({
    position: VENICE_BEACH,
    locationPermission: 'granted',
    isOffline: false,
    ...initialState,
  });
  const isOfflineAtom = atom((get) => get(stateAtom).isOffline);

  const getState = () => store.get(stateAtom);
  const setState = (changes: Partial<DeviceState>) =>
    store.set(stateAtom, { ...getState(), ...changes });
  const subscribe = (listener: () => void) => store.sub(stateAtom, listener);

  async function getPosition() {
    const { position, locationPermission } = getState();
    if (locationPermission !== 'granted') throw new LocationError('denied');
    if (!position) throw new LocationError('timeout');
    return position;
  }

  const location: LocationProvider = {
    getPermission: async () => getState().locationPermission,
    async requestPermission() {
      if (getState().locationPermission === 'undetermined') {
        setState({ locationPermission: 'granted' });
      }
      return getState().locationPermission;
    },
    getCurrentPosition: getPosition,
    getRecentPosition: getPosition,
  };

  const network: NetworkMonitor = {
    subscribe(listener) {
      const notify = () => listener(!getState().isOffline);
      // NetInfo also reports the current state to a new listener.
      notify();
      return store.sub(isOfflineAtom, notify);
    },
  };

  return { getState, setState, subscribe, location, network };
}
