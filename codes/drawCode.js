import bwipjs from 'bwip-js/generic';
import { LRUCache } from 'lru-cache';
import { codeKey } from './content';
import { encoderInput } from './encoderInput';
import { FORMATS } from './formats';
import { toDrawing } from './toDrawing';

const PDF417 = { maxCodewords: 928, frameWidth: 69, codewordWidth: 17 };

const WAITING = { status: 'waiting', drawing: null };
const REFUSED = { status: 'refused', drawing: null };

// Refusals are remembered too: finding one can take a whole encode. Sizes are in characters.
const recent = new LRUCache({
  max: 500,
  maxSize: 3_000_000,
  sizeCalculation: ({ drawing }, key) => key.length + (drawing?.path.length ?? 0),
});
const listeners = new Set();

// bwip-js draws a PDF417 past the standard's limit, but nothing can read it.
function isOverfullPdf417({ pixs: modules, pixx: width }) {
  const columns = (width - PDF417.frameWidth) / PDF417.codewordWidth;
  return columns * (modules.length / width) > PDF417.maxCodewords;
}

function encodeSymbol(options) {
  try {
    return bwipjs.raw(options)[0];
  } catch {
    // Throwing is how bwip-js rejects a wrong check digit, a foreign character or too much text.
    return null;
  }
}

// Choosing a QR code's mask and version is most of the work. bwip-js counts masks from 1.
function encodeWithHint(input, { mask, version }) {
  return encodeSymbol({ ...input, mask: mask + 1, version: String(version) });
}

function encode(code) {
  const input = encoderInput(code);
  if (!input) return null;

  const hasHint = code.format === 'qr' && code.hint;
  const symbol = (hasHint && encodeWithHint(input, code.hint)) || encodeSymbol(input);
  if (!symbol || (code.format === 'pdf417' && isOverfullPdf417(symbol))) return null;
  return toDrawing(symbol, FORMATS[code.format]);
}

// What is known of a code's drawing without encoding it, as `{ status, drawing }`.
export function recallRedraw(code) {
  if (code.check === 'differs' || !FORMATS[code.format]) return REFUSED;
  return recent.get(codeKey(code)) ?? WAITING;
}

// Returns the code's drawing, or null when it cannot be redrawn truthfully.
export function drawCode(code) {
  const remembered = recallRedraw(code);
  if (remembered !== WAITING) return remembered.drawing;

  const drawing = encode(code);
  recent.set(codeKey(code), drawing ? { status: 'drawn', drawing } : REFUSED);
  listeners.forEach((listener) => listener());
  return drawing;
}

export function onRedraw(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
