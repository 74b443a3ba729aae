import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// No cloud backup may take this file. Android's is off for the whole app. iOS sends its documents
// folder to iCloud, but not its cache.
const fileNamed = (name) => new File(Platform.OS === 'ios' ? Paths.cache : Paths.document, name);

async function read() {
  const file = fileNamed('scrapbook-copy.json');
  return file.exists ? file.text() : null;
}

// A write that is cut off must not spoil the copy before it.
async function write(text) {
  const draft = fileNamed('scrapbook-copy.draft');
  await draft.write(text);
  await draft.move(fileNamed('scrapbook-copy.json'), { overwrite: true });
}

export const spareFile = { read, write };
