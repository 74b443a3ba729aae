import { contentOf, isSameCode } from './content';
import { isBinary, readableText } from './payload';

const CODE_39_PAIR_OR_SYMBOL = /[$%/+][A-Z]|[^0-9A-Z]/g;

const beforeNul = (text) => text.split('\u0000')[0];
const withoutControls = (text) => text.replace(/[\u0000-\u001f\u007f-\u009f\ufeff]/g, '');
const asciiOnly = (text) => text.replace(/[^ -~]/g, '');

// Whether the camera, which mangles whatever is not plain text, may have reported `code` as
// `detected`.
export function fitsDetection(code, detected) {
  if (isSameCode(code, detected)) return true;
  if (code.format !== detected.format) return false;

  const text = readableText(detected);
  if (code.format === 'code39') {
    // A camera may read a pair such as +B as the one character b.
    const [bars, reported] = [code.payload, text].map((each) =>
      each.replace(CODE_39_PAIR_OR_SYMBOL, '?'),
    );
    return bars === reported;
  }

  const { bytes } = contentOf(code);
  const isMangled = isBinary(detected) || (isBinary(code) && asciiOnly(text) !== '');
  const simplify = isMangled ? asciiOnly : withoutControls;
  return [code.payload, bytes, beforeNul(bytes)].some(
    (reading) => simplify(reading) === simplify(text),
  );
}
