import './unmountAfterEach';
import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import '@/lib/i18n';
import { setDeviceTimeZone } from './deviceTimeZone';
import { setLaunchUrl } from './links';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// FlashList mounts rows by measured size, and the test renderer has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  const createHash = (algorithm: string) => crypto.createHash(algorithm.replace('-', ''));
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digest: async (algorithm: string, data: Uint8Array) =>
      Uint8Array.from(createHash(algorithm).update(data).digest()).buffer,
    digestStringAsync: async (algorithm: string, text: string, options: { encoding: string }) =>
      createHash(algorithm).update(text).digest(options.encoding),
  };
});
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', measurementSystem: 'us' },
  ]),
  getCalendars: jest.fn(),
}));

require('react-native-reanimated').setUpTests();
// TanStack Query's cache timers run for hours, and must not keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  setDeviceTimeZone('America/Los_Angeles');
  setLaunchUrl(null);
  focusManager.setFocused(undefined);
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());
