import { scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

// Resolves to the address of the picker's copy in the app's cache, or null when cancelled.
async function pick() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return canceled ? null : assets[0].uri;
}

async function discard(uri) {
  new File(uri).delete();
}

export const pictures = { pick, scan: scanFromURLAsync, discard };
