import { strFromU8, unzipSync } from 'fflate';
import JSON5 from 'json5';
import { isAscii, utf8ByteString } from '../codes/content';
import { FileError, IMPORT_LIMITS } from '../codes/importLimits';
import { fitsLatin1 } from '../codes/latin1';
import { codeFromBytes } from '../codes/readSymbol';

const PASS_FORMATS = {
  PKBarcodeFormatQR: 'qr',
  PKBarcodeFormatAztec: 'aztec',
  PKBarcodeFormatPDF417: 'pdf417',
  PKBarcodeFormatCode128: 'code128',
};
// A Mac adds a `._` twin of each file that it zips.
const PASS_FILE = /(^|\/)[^./][^/]*\.pkpass$/i;
const PASS_JSON = /(^|\/)pass\.json$/i;

function orDamaged(read) {
  try {
    return read();
  } catch (error) {
    throw error instanceof FileError ? error : new FileError('damaged');
  }
}

function listEntries(zip, pattern) {
  const entries = [];
  function noteAndSkip(entry) {
    if (pattern.test(entry.name)) entries.push(entry);
    return false;
  }
  unzipSync(zip, { filter: noteAndSkip });
  return entries;
}

// fflate unpacks no more than the size that an entry declares.
function unpack(zip, name, { maxBytes, reason }) {
  function isWanted(entry) {
    if (entry.name === name && Math.max(entry.size, entry.originalSize) > maxBytes) {
      throw new FileError(reason);
    }
    return entry.name === name;
  }
  return unzipSync(zip, { filter: isWanted })[name];
}

// Wallet draws the message's bytes with no charset marker.
function contentOfMessage({ message, messageEncoding }) {
  const encoding = String(messageEncoding ?? 'iso-8859-1');
  const asUtf8 = utf8ByteString(message);
  if (/^utf-?8$/i.test(encoding)) return { bytes: asUtf8 };
  if (/^(iso[-_]?8859-1|latin-?1)$/i.test(encoding) && fitsLatin1(message)) {
    return { bytes: message };
  }
  if (isAscii(message) && !/16|32|ucs/i.test(encoding)) return { bytes: message };
  return { bytes: asUtf8, oddity: 'unknown charset' };
}

function readPass(zip) {
  const [{ name }] = listEntries(zip, PASS_JSON);
  const json = unpack(zip, name, { maxBytes: IMPORT_LIMITS.passBytes, reason: 'passTooLarge' });
  // Real passes have trailing commas.
  const { barcodes, barcode, description } = JSON5.parse(strFromU8(json));

  const offered = [barcodes, barcode]
    .flat()
    .filter((each) => typeof each?.message === 'string' && each.message);
  const usable = offered.find(({ format }) => Object.hasOwn(PASS_FORMATS, format));
  if (!usable) {
    const unlistedFormats = offered.map(({ format }) =>
      String(format).replace('PKBarcodeFormat', ''),
    );
    return { finds: [], unlistedFormats };
  }

  const code = codeFromBytes(PASS_FORMATS[usable.format], usable.message, contentOfMessage(usable));
  return {
    finds: [{ code, description: typeof description === 'string' ? description : '' }],
    unlistedFormats: [],
  };
}

// A `.pkpass` is a zip with a `pass.json`, and a `.pkpasses` a zip of those. Each pass is a page.
export function openPasses(zip) {
  if (orDamaged(() => listEntries(zip, PASS_JSON)).length > 0) {
    return { pageCount: 1, readPage: () => orDamaged(() => readPass(zip)) };
  }

  const passes = listEntries(zip, PASS_FILE);
  if (passes.length === 0) throw new FileError('unknownKind');
  const limit = { maxBytes: IMPORT_LIMITS.fileBytes, reason: 'tooLarge' };
  return {
    pageCount: passes.length,
    readPage: (index) => orDamaged(() => readPass(unpack(zip, passes[index].name, limit))),
  };
}
