import weakMemoize from '@emotion/weak-memoize';
import { utf8Bytes } from '../text/characters';
import { FORMATS } from './formats';
import { fitsLatin1, misleadsReaders } from './latin1';
import { isBinary, readableText, startsWithGs1Mark } from './payload';

// A code's content is all that a gate's reader gets from it:
//   bytes     a string with one character for each byte
//   charsets  its charset markers, as `{ at, eci }`: a byte offset and a charset's number
//   isGs1     whether it is marked as GS1 data
//   addOn     the digits of the small extra code beside an EAN or UPC
//   oddity    anything else about it, which the encoder cannot reproduce

const LATIN_1 = 3;
const UTF_8 = 26;

export const isAscii = (text) => /^[\u0000-\u007f]*$/.test(text);

export const toByteString = (bytes) =>
  Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

export const utf8ByteString = (text) => toByteString(utf8Bytes(text));

// Some tills refuse a code with a charset marker, so only text that needs one gets one.
function contentOfText(code) {
  const text = readableText(code);
  const isGs1 = startsWithGs1Mark(code);
  if (isBinary(code)) return null;
  if (isAscii(text)) return { bytes: text, isGs1 };
  if (isGs1) return null;

  if (FORMATS[code.format].isLinear) return fitsLatin1(text) ? { bytes: text } : null;
  if (code.format === 'qr' || !fitsLatin1(text)) {
    return { bytes: utf8ByteString(text), charsets: [{ at: 0, eci: UTF_8 }] };
  }
  return { bytes: text, charsets: misleadsReaders(text) ? [{ at: 0, eci: LATIN_1 }] : [] };
}

// From the code's `original` if it has one, and otherwise from its text. Null when that is lost.
export const contentOf = weakMemoize((code) =>
  code.original ? { ...code.original, bytes: atob(code.original.bytes) } : contentOfText(code),
);

export function byteCount(code) {
  return contentOf(code)?.bytes.length ?? 0;
}

// Equal for two codes exactly when a reader cannot tell them apart.
export const codeKey = weakMemoize((code) => {
  const content = contentOf(code);
  if (!content) return JSON.stringify([code.format, code.payload]);

  const { bytes, charsets = [], isGs1 = false, addOn, oddity } = content;
  // A UPC-A has the very bars of the EAN-13 that starts with 0.
  const symbol = code.format === 'upca' ? ['ean13', `0${bytes}`] : [code.format, bytes];
  return JSON.stringify([...symbol, charsets, isGs1, addOn, oddity]);
});

export function isSameCode(one, other) {
  return Boolean(other) && codeKey(one) === codeKey(other);
}

// Equal for two codes with the same bytes, whatever their formats and markers. Null if lost.
export function bytesKey(code) {
  const content = contentOf(code);
  return content && content.bytes + (content.addOn ?? '');
}

// A code whose content is known. It gets an `original` only if its text would not give that back.
export function codeWithContent({ format, payload }, content) {
  const exact = { format, payload, original: { ...content, bytes: btoa(content.bytes) } };
  return isSameCode(exact, { format, payload }) ? { format, payload } : exact;
}
