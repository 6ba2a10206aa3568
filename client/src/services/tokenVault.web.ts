import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'token';

/** A browser has no keychain. */
export const tokenVault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token: string) => AsyncStorage.setItem(KEY, token),
  erase: () => AsyncStorage.removeItem(KEY),
};
