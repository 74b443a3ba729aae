import * as Clipboard from 'expo-clipboard';

// Resolves to whether the text was copied. A secret stays out of Android's clipboard preview,
// and off the owner's other Apple devices.
function write(text, { isSensitive }) {
  return Clipboard.setStringAsync(text, {
    android: { isSensitive },
    ios: { localOnly: isSensitive },
  });
}

export const clipboard = { write, read: () => Clipboard.getStringAsync() };
