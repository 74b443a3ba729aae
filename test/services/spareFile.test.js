import { Platform } from 'react-native';
import { spareFile } from '../../services/spareFile';

const mockDisk = { files: {}, isFull: false };

// A write that fails leaves its file cut short.
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache', document: 'documents' },
  File: function File(folder, name) {
    const path = `${folder}/${name}`;
    return {
      path,
      exists: path in mockDisk.files,
      text: async () => mockDisk.files[path],
      async write(content) {
        mockDisk.files[path] = mockDisk.isFull ? content.slice(0, 2) : content;
        if (mockDisk.isFull) throw new Error('No space left');
      },
      async move(target) {
        mockDisk.files[target.path] = mockDisk.files[path];
        delete mockDisk.files[path];
      },
    };
  },
}));

beforeEach(() => {
  Object.assign(mockDisk, { files: {}, isFull: false });
});

test('there is no copy at first', async () => {
  expect(await spareFile.read()).toBeNull();
});

test('the copy lies where no cloud backup takes it', async () => {
  await spareFile.write('copy');

  const folder = Platform.OS === 'ios' ? 'cache' : 'documents';
  expect(mockDisk.files).toEqual({ [`${folder}/scrapbook-copy.json`]: 'copy' });
});

test('a write that fails leaves the copy before it', async () => {
  await spareFile.write('first');
  mockDisk.isFull = true;

  await expect(spareFile.write('second')).rejects.toThrow();

  expect(await spareFile.read()).toBe('first');
});
