const PICTURE = { uri: 'data:image/jpeg;base64,', width: 1080, height: 1920 };
const IN_THE_GUIDE = { left: 0.4, top: 0.45, width: 0.2, height: 0.1 };
export const OUTSIDE_THE_GUIDE = { ...IN_THE_GUIDE, top: 0.1 };

// What the reader makes of a picture with these codes on it. A code may bring its own `box`.
export function pageOf(codes, unlistedFormats = []) {
  const finds = codes.map(({ box = IN_THE_GUIDE, ...code }) => ({ code, box }));
  return { picture: PICTURE, finds, unlistedFormats };
}

// A file is `{ name, size }` with its `pages`, its `text`, or the reader's `refusal` of it.
// `next` is the list that a picker will yield, and `cached` what lies in the app's cache.
export function createFakeFiles() {
  let lastNumber = 0;

  async function pick() {
    const picked = await files.next;
    return picked.map((file) => ({ uri: files.cache(file), name: file.name, size: file.size }));
  }

  const files = {
    next: [],
    cached: new Map(),
    cache(file) {
      const uri = `file:///cache/${(lastNumber += 1)}`;
      files.cached.set(uri, file);
      return uri;
    },
    pickPictures: pick,
    pickFiles: pick,
    readBase64: async (uri) =>
      Buffer.from(JSON.stringify(files.cached.get(uri))).toString('base64'),
    readText: async (uri) => files.cached.get(uri).text,
    discard: async (uri) => files.cached.delete(uri),
  };
  return files;
}
