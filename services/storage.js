import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// On iOS a long value has a file of its own, and a short one lives in a shared index. When a value
// turns short, its file is deleted before the index is written, so a failure in between would lose
// the whole document. Trailing spaces keep every value long.
const IOS_OWN_FILE_LENGTH = 1025;

let mayIndexBeStale = false;

async function putOnIos(key, text) {
  // A failed write can leave a new file out of the index, and only a short value rewrites that.
  if (mayIndexBeStale) await AsyncStorage.setItem('indexRewritten', 'true');
  mayIndexBeStale = true;
  await AsyncStorage.setItem(key, text.padEnd(IOS_OWN_FILE_LENGTH));
  mayIndexBeStale = false;
}

// A whole collection is one JSON text under one key, so each write is atomic.
export const storage = {
  getAll: async (key) => (await AsyncStorage.getItem(key))?.trimEnd() ?? null,
  putAll: Platform.OS === 'ios' ? putOnIos : (key, text) => AsyncStorage.setItem(key, text),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
