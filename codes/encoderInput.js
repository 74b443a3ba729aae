import { utf8Bytes } from '../text/characters';
import { dataMatrixCodewords } from './dataMatrixBytes';
import { FORMATS } from './formats';
import { fitsLatin1, misleadsReaders } from './latin1';
import { GS, isGs1, wasBinary } from './payload';

const ASCII = /^[\u0000-\u007f]*$/;
const PLAIN_CODE_39 = /^[0-9A-Z \-.$/+%]*$/;
// The numbers by which a charset marker (ECI) names a charset.
const LATIN_1 = 3;
const UTF_8 = 26;

// With `parsefnc`, bwip-js reads a caret as the start of a command, and two as one caret.
const escapeCarets = (text) => text.replaceAll('^', '^^');
const padded = (number, length) => String(number).padStart(length, '0');

function spellAscii(code) {
  const { format, payload } = code;
  if (isGs1(code)) return { text: escapeCarets(payload).replaceAll(GS, '^FNC1'), parsefnc: true };
  if (format === 'code39' && !PLAIN_CODE_39.test(payload)) {
    return { text: payload, bcid: 'code39ext' };
  }
  return { text: payload };
}

// Some tills refuse a code with a charset marker, so only text that needs one gets one.
function toBytes({ format, payload }) {
  if (format === 'qr' || !fitsLatin1(payload)) return { bytes: utf8Bytes(payload), charset: UTF_8 };
  const bytes = Array.from(payload, (character) => character.charCodeAt(0));
  return { bytes, charset: misleadsReaders(payload) ? LATIN_1 : null };
}

function spellBeyondAscii(code) {
  const { format, payload } = code;
  if (isGs1(code)) return null;
  if (format === 'code128' && fitsLatin1(payload)) {
    // The default encoder takes the characters from ° to ¹ for the digits 0 to 9.
    return { text: payload, binarytext: true, newencoder: true };
  }
  if (FORMATS[format].isLinear) return null;

  const { bytes, charset } = toBytes(code);
  if (format === 'datamatrix') {
    const codewords = dataMatrixCodewords(bytes, charset);
    return { text: codewords.map((codeword) => `^${padded(codeword, 3)}`).join(''), raw: true };
  }
  const marker = charset ? `^ECI${padded(charset, 6)}` : '';
  const text = marker + escapeCarets(String.fromCharCode(...bytes));
  return { text, binarytext: true, parsefnc: true };
}

// The bwip-js options that encode exactly this payload, or null when none can.
export function encoderInput(code) {
  const { encoder, encoderOptions, pattern, quietZone, unitsPerModule } = FORMATS[code.format];
  if (!encoder || wasBinary(code)) return null;
  if (pattern && !pattern.test(code.payload)) return null;

  const spelling = ASCII.test(code.payload) ? spellAscii(code) : spellBeyondAscii(code);
  if (!spelling) return null;

  return {
    bcid: encoder,
    scale: 1,
    padding: quietZone * unitsPerModule,
    backgroundcolor: 'FFFFFF',
    ...encoderOptions,
    ...spelling,
  };
}
