import AsyncStorage from '@react-native-async-storage/async-storage';

// A whole collection is one JSON text under one key, so each write is atomic.
export const storage = {
  getAll: (key) => AsyncStorage.getItem(key),
  putAll: (key, text) => AsyncStorage.setItem(key, text),
};
