import { codeWithContent, toByteString, utf8ByteString } from './content';
import { findFormat, FORMATS } from './formats';
import { LOST_BYTE } from './payload';

// The symbology identifiers of a code that is plain, or GS1.
const ORDINARY = /^\](Q[013]|z[01]|d[12]|L2|C[01]|[AEGI]\d)$/;
const GS1 = /^\](Q3|z1|d2|C1)$/;

// Text may hold tabs, line ends, and the separators of structured data.
const NOT_IN_TEXT = /[\u0000-\u0003\u0005-\u0008\u000b\u000c\u000e-\u001b\u007f-\u009f\ufffd]/;
// What random bytes become when ZXing has to guess Latin-1 or Shift JIS.
const GUESSED = /[\u00a0-\u00ff\uff61-\uff9f]/g;
const PRINTABLE_START = /^[ -~]{0,30}/;

function looksRandom(text, bytes) {
  const isUtf8 = utf8ByteString(text) === bytes;
  const guessedCount = text.match(GUESSED)?.length ?? 0;
  return !isUtf8 && guessedCount >= 3 && guessedCount > text.length / 3;
}

// A code from its content, and the text that its bytes were taken for. A binary one keeps only
// its readable start as the payload, with a sign that there is more.
export function codeFromBytes(format, text, content) {
  const isText = !NOT_IN_TEXT.test(text) && (content.charsets || !looksRandom(text, content.bytes));
  const payload = text && isText ? text : content.bytes.match(PRINTABLE_START)[0] + LOST_BYTE;
  return codeWithContent({ format, payload }, content);
}

// After three characters of identifier, a marker is a backslash and six digits. A backslash in
// the data is doubled.
function readCharsets(bytesWithMarkers) {
  const charsets = [];
  let at = 0;
  for (const [, eci] of toByteString(bytesWithMarkers)
    .slice(3)
    .matchAll(/\\(\d{6})|\\\\|[^\\]/g)) {
    if (eci) charsets.push({ at, eci: Number(eci) });
    else at += 1;
  }
  return charsets;
}

function findOddity({ sequenceSize, sequenceIndex, readerInit, symbologyIdentifier }) {
  if (sequenceSize >= 0 || sequenceIndex >= 0) {
    return `part ${sequenceIndex + 1} of ${sequenceSize}`;
  }
  if (readerInit) return 'reader programming';
  return ORDINARY.test(symbologyIdentifier) ? undefined : symbologyIdentifier;
}

// ZXing spells both UPC formats as 13 digits, and puts an add-on after them.
function readProductCode(format, text, { UPCE, EanAddOn: addOn }) {
  const digits = UPCE ?? text.slice(0, text.length - (addOn?.length ?? 0));
  const isUpcA = digits.length === 13 && digits.startsWith('0');
  const code = isUpcA ? { format: 'upca', payload: digits.slice(1) } : { format, payload: digits };
  return codeWithContent(code, { bytes: code.payload, addOn });
}

// Turns one of ZXing's results into a code, or null if the app does not list its format.
export function readSymbol(symbol) {
  const format = findFormat(({ readerFormat }) => readerFormat === symbol.format);
  if (!format) return null;

  const extra = JSON.parse(symbol.extra || '{}');
  if (symbol.symbology === 'EANUPC') return readProductCode(format, symbol.text, extra);

  return codeFromBytes(format, symbol.text, {
    bytes: toByteString(symbol.bytes),
    charsets: symbol.hasECI ? readCharsets(symbol.bytesECI) : undefined,
    isGs1: GS1.test(symbol.symbologyIdentifier) || undefined,
    oddity: findOddity(symbol),
  });
}

export function readQrHint({ format, extra }) {
  if (format !== FORMATS.qr.readerFormat) return undefined;
  const { DataMask, Version } = JSON.parse(extra);
  return { mask: DataMask, version: Number(Version) };
}
