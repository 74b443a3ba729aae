import { codeKey } from './content';
import { FileError, IMPORT_LIMITS } from './importLimits';

async function ask(reader, job) {
  const answer = await reader.run(job);
  if (answer.refusal) throw new FileError(answer.refusal);
  return answer;
}

async function readPages(file, { files, reader, signal, onPage }) {
  if (file.size > IMPORT_LIMITS.fileBytes) throw new FileError('tooLarge');
  const { uri: fileId } = file;
  const base64 = await files.readBase64(file.uri);
  const { pageCount } = await ask(reader, { task: 'openFile', fileId, base64 });

  try {
    const pages = [];
    for (let index = 0; index < pageCount && !signal.aborted; index += 1) {
      const numbering = { fileName: file.name, pageNumber: index + 1, pageCount };
      onPage(numbering);
      pages.push({ ...numbering, ...(await ask(reader, { task: 'readPage', fileId, index })) });
    }
    return pages;
  } finally {
    reader.run({ task: 'closeFile', fileId }).catch(console.warn);
  }
}

// Keeps the pages that have a code which no page before them has, and on them only those codes.
function withoutRepeats(pages) {
  const seen = new Set();
  const isNew = ({ code }) => !seen.has(codeKey(code)) && seen.add(codeKey(code));
  return pages
    .map((page) => ({ ...page, finds: page.finds.filter(isNew) }))
    .filter(({ finds }) => finds.length > 0);
}

export const findsOn = (pages) => pages.flatMap((page) => page.finds);

// Reads picked files, a page at a time. Resolves to:
//   pages     `{ fileName, pageNumber, pageCount, picture, finds }`, where a find is a `code` with
//             its `box` on the picture, or the `description` of its Wallet pass
//   failures  `{ fileName, reason, formats }`
export async function readFiles(picked, { onProgress, ...tools }) {
  let pages = [];
  const failures = [];

  for (const [index, file] of picked.entries()) {
    if (tools.signal.aborted) break;
    const progress = { fileName: file.name, fileNumber: index + 1, fileCount: picked.length };
    const fail = (reason, formats) => failures.push({ fileName: file.name, reason, formats });
    onProgress(progress);

    try {
      const read = await readPages(file, {
        ...tools,
        onPage: (page) => onProgress({ ...progress, ...page }),
      });
      const withThisFile = withoutRepeats([...pages, ...read]);
      if (findsOn(withThisFile).length > IMPORT_LIMITS.codes) throw new FileError('tooManyCodes');
      pages = withThisFile;

      const unlisted = new Set(read.flatMap((page) => page.unlistedFormats));
      if (unlisted.size > 0) fail('unlisted', [...unlisted]);
      else if (findsOn(read).length === 0) fail('noCode');
    } catch (error) {
      console.warn(`Reading a file failed: ${error.message}`);
      fail(error instanceof FileError ? error.reason : 'unread');
    }
  }
  return { pages, failures };
}

export async function readAsText(files, picked) {
  const bytes = picked.reduce((total, { size }) => total + size, 0);
  if (bytes > IMPORT_LIMITS.fileBytes) throw new FileError('tooLarge');
  const texts = await Promise.all(picked.map(({ uri }) => files.readText(uri)));
  return texts.join('\n');
}

export function discardAll(files, picked) {
  for (const { uri } of picked) files.discard(uri).catch(console.warn);
}
