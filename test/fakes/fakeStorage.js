import { Platform } from 'react-native';

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;
const ANDROID_DATABASE_LIMIT = 6 * 1024 * 1024;

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

export async function refuse() {
  throw new Error('The storage failed');
}

export const takeASecond = () => new Promise((resolve) => setTimeout(resolve, 1000));

export const neverAnswer = () => new Promise(() => {});

function androidBackend(disk) {
  return {
    async read(key, reachDisk) {
      await reachDisk();
      if (Buffer.byteLength(disk[key] ?? '') > ANDROID_READ_LIMIT) throw new Error('Row too big');
      return disk[key];
    },
    async write(key, text, reachDisk) {
      await reachDisk();
      const everything = Object.values({ ...disk, [key]: text }).join('');
      if (Buffer.byteLength(everything) > ANDROID_DATABASE_LIMIT) throw new Error('Database full');
      disk[key] = text;
    },
    remove: (key) => delete disk[key],
  };
}

// iOS caches a value before it writes it, and forgets a key that it once failed to read.
function iosBackend(disk) {
  const cache = { ...disk };
  return {
    async read(key, reachDisk) {
      const text = cache[key];
      if (text === undefined) return text;
      delete cache[key];
      await reachDisk();
      cache[key] = text;
      return text;
    },
    async write(key, text, reachDisk) {
      cache[key] = text;
      await reachDisk();
      disk[key] = text;
    },
    remove: (key) => delete cache[key] && delete disk[key],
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
    getAll: async (key) => (await backend.read(key, () => storage.beforeRead?.(key))) ?? null,
    putAll: (key, text) => backend.write(key, text, () => storage.beforeWrite?.(key)),
    async remove(keys) {
      for (const key of keys) {
        if (key in disk) await storage.beforeWrite?.(key);
        backend.remove(key);
      }
    },
  };
  return storage;
}

export function createFakeSpareFile(text = null) {
  const file = {
    text,
    beforeRead: null,
    beforeWrite: null,
    async read() {
      await file.beforeRead?.();
      return file.text;
    },
    async write(next) {
      await file.beforeWrite?.();
      file.text = next;
    },
  };
  return file;
}
