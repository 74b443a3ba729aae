import { contentOf, isAscii } from './content';
import { dataMatrixCodewords } from './dataMatrixBytes';
import { FORMATS } from './formats';
import { GS } from './payload';

const PLAIN_CODE_39 = /^[0-9A-Z \-.$/+%]*$/;
const QR_ALPHANUMERIC = /^[0-9A-Z $%*+\-./:\u001d]*$/;
// bwip-js's own gap is the widest allowed, and too wide for some readers.
const ADD_ON_GAP = 9;

const padded = (number, length) => String(number).padStart(length, '0');

// The bytes in runs, each with the charset marker that stands before it.
function runsOf({ bytes, charsets = [] }) {
  const starts = [{ at: 0 }, ...charsets];
  return starts.map(({ at, eci }, index) => ({
    eci,
    bytes: bytes.slice(at, starts[index + 1]?.at),
  }));
}

// With `parsefnc`, bwip-js reads a caret as the start of a command, and two as one caret.
function spellWithCommands(content) {
  const text = runsOf(content)
    .map(
      ({ eci, bytes }) =>
        (eci === undefined ? '' : `^ECI${padded(eci, 6)}`) + bytes.replaceAll('^', '^^'),
    )
    .join('');
  return { text: content.isGs1 ? (GS + text).replaceAll(GS, '^FNC1') : text, parsefnc: true };
}

function spellDigits(format, { bytes, addOn }) {
  if (!FORMATS[format].digits.test(bytes)) return null;
  return addOn
    ? { text: `${bytes} ${addOn}`, permitaddon: true, addongap: ADD_ON_GAP }
    : { text: bytes };
}

function spell(format, content) {
  const { bytes, isGs1 } = content;
  if (FORMATS[format].digits) return spellDigits(format, content);
  if (format === 'code39') {
    return { text: bytes, bcid: PLAIN_CODE_39.test(bytes) ? 'code39' : 'code39ext' };
  }

  // bwip-js doubles a percent sign in GS1 QR, which is right only among alphanumerics.
  if (format === 'qr' && isGs1 && bytes.includes('%') && !QR_ALPHANUMERIC.test(bytes)) return null;

  // The default encoder takes the characters from ° to ¹ for the digits 0 to 9.
  if (format === 'code128' && !isAscii(bytes)) {
    return { ...spellWithCommands(content), newencoder: true };
  }

  if (format === 'datamatrix' && !isAscii(bytes)) {
    const codewords = dataMatrixCodewords(runsOf(content), isGs1);
    return { text: codewords.map((codeword) => `^${padded(codeword, 3)}`).join(''), raw: true };
  }
  return spellWithCommands(content);
}

// The bwip-js options that encode exactly this code's content, or null when none can.
export function encoderInput(code) {
  const { encoder, encoderOptions, carriesGs1 } = FORMATS[code.format];
  const content = contentOf(code);
  if (!encoder || !content || content.oddity || (content.isGs1 && !carriesGs1)) return null;

  const spelling = spell(code.format, content);
  return spelling && { bcid: encoder, binarytext: true, ...encoderOptions, ...spelling };
}
