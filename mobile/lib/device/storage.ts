import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  async keys(prefix: string): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  },

  /** One key at a time, because one unreadable value fails a whole `multiGet`. That value reads as null. */
  read(keys: string[]): Promise<(string | null)[]> {
    return Promise.all(keys.map((key) => AsyncStorage.getItem(key).catch(() => null)));
  },

  async write(pairs: [string, string][]): Promise<void> {
    if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
  },

  async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
