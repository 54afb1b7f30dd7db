import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { nativeTokenStore } from './nativeTokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

test('a stored token is read back', async () => {
  await nativeTokenStore.setToken('token');

  expect(await nativeTokenStore.getToken()).toBe('token');
});

test('a deleted token is gone', async () => {
  await nativeTokenStore.setToken('token');

  await nativeTokenStore.deleteToken();

  expect(await nativeTokenStore.getToken()).toBeNull();
});

test('the token of an earlier installation is deleted', async () => {
  await nativeTokenStore.setToken('token');
  await AsyncStorage.clear();

  expect(await nativeTokenStore.getToken()).toBeNull();
  expect(await SecureStore.getItemAsync('rollcall.token')).toBeNull();
});

test('the token is stored under a valid key, for this device only', async () => {
  await nativeTokenStore.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    'token',
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});
