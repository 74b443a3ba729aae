import { files } from '../../services/files';

const APP = 'var/mobile/Containers/Data/Application/1A2B';
const mockDeleted = [];

jest.mock('expo-document-picker', () => ({ getDocumentAsync: async () => ({ assets: null }) }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: async () => ({ assets: null }) }));
jest.mock('expo-file-system', () => ({
  Paths: {
    cache: { uri: 'file:///var/mobile/Containers/Data/Application/1A2B/Library/Caches/' },
    document: { uri: 'file:///var/mobile/Containers/Data/Application/1A2B/Documents/' },
  },
  File: function File(uri) {
    return { delete: () => mockDeleted.push(uri) };
  },
}));

test.each([
  [`file:///${APP}/Library/Caches/Camera/still.jpg`, true],
  [`file:///private/${APP}/tmp/Inbox/ticket.pdf`, true],
  ['content://com.android.providers.downloads.documents/document/12', false],
  ['file:///storage/emulated/0/tmp/ticket.pdf', false],
])('discarding %s deletes it: %s', async (uri, isDeleted) => {
  await files.discard(uri);

  expect(mockDeleted.includes(uri)).toBe(isDeleted);
});

test.each(['pickPictures', 'pickFiles'])('a cancelled %s yields no files', async (pick) => {
  expect(await files[pick]()).toEqual([]);
});
