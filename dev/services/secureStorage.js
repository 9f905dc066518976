import AsyncStorage from '@react-native-async-storage/async-storage';

/** A browser has no keychain, so the preview keeps secrets in localStorage under the same keys. */
export const secureStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  deleteItem: (key) => AsyncStorage.removeItem(key),
};
