import type { SessionStorage } from '@gcv/engine';
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'ride';

export const rideStorage: SessionStorage = {
  load: () => AsyncStorage.getItem(KEY),
  save: (text) => AsyncStorage.setItem(KEY, text),
};
