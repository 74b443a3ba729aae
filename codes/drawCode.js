import bwipjs from 'bwip-js/generic';
import { LRUCache } from 'lru-cache';
import { encoderInput } from './encoderInput';
import { FORMATS } from './formats';

const PDF417 = { maxCodewords: 928, frameWidth: 69, codewordWidth: 17, rowHeight: 3 };

// Refusals are remembered too: finding one can take a whole encode. Sizes are in characters.
const recent = new LRUCache({
  max: 500,
  maxSize: 2_000_000,
  sizeCalculation: ({ drawing }, key) => key.length + (drawing?.svg.length ?? 0),
});

const listeners = new Set();
const WAITING = { status: 'waiting', drawing: null };

const keyOf = ({ format, payload }) => `${format}:${payload}`;

// bwip-js draws a PDF417 past the standard's limit, but nothing can read it.
function isOverfullPdf417({ width, height }) {
  const margins = 2 * FORMATS.pdf417.quietZone;
  const columns = (width - margins - PDF417.frameWidth) / PDF417.codewordWidth;
  const rows = (height - margins) / PDF417.rowHeight;
  return columns * rows > PDF417.maxCodewords;
}

function encode(code) {
  const input = encoderInput(code);
  if (!input) return null;

  const svg = bwipjs.toSVG(input);
  const [, width, height] = svg.match(/viewBox="0 0 (\d+) (\d+)"/);
  const { unitsPerModule } = FORMATS[code.format];
  const drawing = { svg, width: width / unitsPerModule, height: height / unitsPerModule };
  return code.format === 'pdf417' && isOverfullPdf417(drawing) ? null : drawing;
}

function encodeOrRefuse(code) {
  try {
    return encode(code);
  } catch {
    // Throwing is how bwip-js rejects a wrong check digit, a foreign character or too much text.
    return null;
  }
}

// Returns `{ svg, width, height }`, sized in modules with the quiet zone, or null when the code
// cannot be redrawn truthfully.
export function drawCode(code) {
  const remembered = recent.get(keyOf(code));
  if (remembered) return remembered.drawing;

  const drawing = encodeOrRefuse(code);
  recent.set(keyOf(code), { status: drawing ? 'drawn' : 'refused', drawing });
  listeners.forEach((listener) => listener());
  return drawing;
}

// What is known of a code's drawing, without encoding it.
export function recallRedraw(code) {
  return recent.get(keyOf(code)) ?? WAITING;
}

export function onRedraw(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
