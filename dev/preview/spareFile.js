// The browser's private file system stands in for the app's own folder.
async function handle() {
  const folder = await navigator.storage.getDirectory();
  return folder.getFileHandle('scrapbook-copy.json', { create: true });
}

async function read() {
  const file = await (await handle()).getFile();
  return (await file.text()) || null;
}

async function write(text) {
  const stream = await (await handle()).createWritable();
  await stream.write(text);
  await stream.close();
}

export const spareFile = { read, write };
