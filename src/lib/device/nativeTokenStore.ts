import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './tokenStore';

const TOKEN_KEY = 'rollcall.token';

/** Set in AsyncStorage, which an uninstall deletes, whereas iOS keeps Keychain items. */
const HAS_SIGNED_IN_KEY = 'rollcall.hasSignedIn';

// Readable while the phone is locked, and never restored to another phone from a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const deleteToken = () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);

export const nativeTokenStore: TokenStore = {
  async getToken() {
    const isNewInstallation = (await AsyncStorage.getItem(HAS_SIGNED_IN_KEY)) === null;
    if (isNewInstallation) await deleteToken();
    return SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
  },
  async setToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    await AsyncStorage.setItem(HAS_SIGNED_IN_KEY, 'true');
  },
  deleteToken,
};
