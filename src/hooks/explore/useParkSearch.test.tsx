import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useParkSearch } from './useParkSearch';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: (effect: () => void) => require('react').useEffect(effect, [effect]),
}));

afterEach(() => jest.restoreAllMocks());

test("Android's back gesture ends a search", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { result } = renderHook(useParkSearch);
  act(() => result.current.fieldProps.onFocus());
  const [, onBack] = addEventListener.mock.lastCall ?? [];

  act(() => void onBack?.({} as never));

  expect(result.current.isSearching).toBe(false);
});
