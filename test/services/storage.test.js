import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { storage } from '../../services/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

const IN_A_FILE = Symbol('in a file');

// Follows the library's iOS source step by step. Reading is as after a restart.
function fakeIosFiles() {
  const files = {};
  const index = {};
  const disk = { index: {}, canWriteIndex: true };

  AsyncStorage.getItem = async (key) =>
    (disk.index[key] === IN_A_FILE ? files[key] : disk.index[key]) ?? null;

  AsyncStorage.setItem = async (key, value) => {
    const isLong = value.length > 1024;
    files[key] = isLong ? value : undefined;
    if (isLong && index[key] === IN_A_FILE) return;

    index[key] = isLong ? IN_A_FILE : value;
    if (!disk.canWriteIndex) throw new Error('Failed to write manifest file.');
    disk.index = { ...index };
  };
  return disk;
}

// One row for each key, with no index beside it.
function fakeAndroidDatabase() {
  const rows = {};
  AsyncStorage.getItem = async (key) => rows[key] ?? null;
  AsyncStorage.setItem = async (key, value) => Object.assign(rows, { [key]: value });
  return rows;
}

const fakeThisPlatform = Platform.OS === 'ios' ? fakeIosFiles : fakeAndroidDatabase;

test('a document reads back as it was written', async () => {
  fakeThisPlatform();

  await storage.putAll('codes', '[" a "]');

  expect(await storage.getAll('codes')).toBe('[" a "]');
});

test('a document that was never written reads as null', async () => {
  fakeThisPlatform();

  expect(await storage.getAll('codes')).toBeNull();
});

if (Platform.OS === 'android') {
  test("a document takes no more of Android's small database than it needs", async () => {
    const rows = fakeAndroidDatabase();

    await storage.putAll('codes', '[]');

    expect(rows).toEqual({ codes: '[]' });
  });
}

if (Platform.OS === 'ios') {
  test('a document that turns short does not depend on the shared index', async () => {
    const disk = fakeIosFiles();
    await storage.putAll('codes', JSON.stringify(['a'.repeat(2000), 'b']));
    disk.canWriteIndex = false;

    await storage.putAll('codes', '["b"]');

    expect(await storage.getAll('codes')).toBe('["b"]');
  });

  test('a first write that works on the second try is there after a restart', async () => {
    const disk = fakeIosFiles();
    disk.canWriteIndex = false;
    await expect(storage.putAll('codes', '["a"]')).rejects.toThrow();
    disk.canWriteIndex = true;

    await storage.putAll('codes', '["a"]');

    expect(await storage.getAll('codes')).toBe('["a"]');
  });
}
