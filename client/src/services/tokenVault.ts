import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

// A locked phone must be able to reconnect, and a backup must not carry the session to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token: string) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
