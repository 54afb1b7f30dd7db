import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { nativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('NetInfo’s isConnected %p is reported as %p', (isConnected, expected) => {
  const listener = jest.fn();
  nativeNetwork.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.calls[0]?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
