import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

// Both pickers resolve to a list of `{ uri, name, size }`, which is empty when cancelled.
async function pickPictures() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    // Not every web view can open HEIC.
    preferredAssetRepresentationMode: 'compatible',
  });
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName ?? Paths.basename(uri),
    size: fileSize,
  }));
}

// iOS hands over a copy in the app's temporary folder, and Android the owner's own file. Unlike
// expo-file-system's picker, this one tells that file's name.
async function pickFiles() {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size }));
}

function isOurCopy(uri) {
  // On iOS, /var and /private/var are one folder, and tmp lies beside the documents.
  const path = (address) => address.replace('file:///private/', 'file:///');
  const temporary = Paths.document.uri.replace(/[^/]+\/$/, 'tmp/');
  return [Paths.cache.uri, temporary].some((folder) => path(uri).startsWith(path(folder)));
}

async function discard(uri) {
  if (isOurCopy(uri)) new File(uri).delete();
}

export const files = {
  pickPictures,
  pickFiles,
  readBase64: async (uri) => new File(uri).base64(),
  readText: async (uri) => new File(uri).text(),
  discard,
};
