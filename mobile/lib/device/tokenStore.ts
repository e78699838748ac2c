import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const tokenKey = 'token';
// The iOS keychain outlives an uninstall and this mark does not, so a reinstall starts signed out.
const installMark = 'token-written';

export const tokenStore = {
  /** Null too when the token cannot be read, as after an Android restore to another phone. */
  async read(): Promise<string | null> {
    if ((await AsyncStorage.getItem(installMark)) === null) return null;
    return SecureStore.getItemAsync(tokenKey).catch(() => null);
  },

  async write(token: string): Promise<void> {
    await SecureStore.setItemAsync(tokenKey, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(installMark, 'yes');
  },

  clear(): Promise<void> {
    return SecureStore.deleteItemAsync(tokenKey);
  },
};
