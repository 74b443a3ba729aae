import { Platform } from 'react-native';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const ANDROID_DATABASE_LIMIT = 6 * 1024 * 1024;

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

export async function refuse() {
  throw new Error('The storage failed');
}

export const takeASecond = () => new Promise((resolve) => setTimeout(resolve, 1000));

function androidBackend(disk) {
  return {
    read(key) {
      if (Buffer.byteLength(disk[key] ?? '') > ANDROID_READ_LIMIT) throw new Error('Row too big');
      return disk[key];
    },
    async write(key, text, reachDisk) {
      await reachDisk();
      const everything = Object.values({ ...disk, [key]: text }).join('');
      if (Buffer.byteLength(everything) > ANDROID_DATABASE_LIMIT) throw new Error('Database full');
      disk[key] = text;
    },
  };
}

// iOS caches a value before it writes it.
function iosBackend(disk) {
  const cache = { ...disk };
  return {
    read: (key) => cache[key],
    async write(key, text, reachDisk) {
      cache[key] = text;
      await reachDisk();
      disk[key] = text;
    },
  };
}

// Set `beforeRead` or `beforeWrite` to `takeASecond` or `refuse` to slow or break the storage.
// `createFakeStorage(storage.disk)` is the same phone after a restart.
export function createFakeStorage(documents = {}) {
  const disk = Object.fromEntries(
    Object.entries(documents).map(([key, value]) => [key, asText(value)]),
  );
  const backend = Platform.OS === 'ios' ? iosBackend(disk) : androidBackend(disk);

  const storage = {
    disk,
    beforeRead: null,
    beforeWrite: null,
    stored: (key) => JSON.parse(disk[key] ?? '[]'),
    async getAll(key) {
      await storage.beforeRead?.(key);
      return backend.read(key) ?? null;
    },
    putAll: (key, text) => backend.write(key, text, () => storage.beforeWrite?.(key)),
  };
  return storage;
}
