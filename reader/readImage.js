import { formatToLabel } from 'zxing-wasm/reader';
import { isSameCode } from '../codes/content';
import { readSymbol } from '../codes/readSymbol';
import { withDistantAddOn } from './addOn';
import { boxAround, inReadingOrder, withoutMirages } from './boxes';
import { createCanvas, MAX_CANVAS_PIXELS, pixelsOf } from './canvas';
import { decode } from './decode';
import { previewOf } from './preview';

const MARGIN = 64;
// ZXing misses PDF417 and bar codes that are not quite level.
const TILTS = [5, -5, 10, -10, 15, -15];
const MAX_TILTED_PIXELS = 5_000_000;

// Resolves to ZXing's symbols, each with its `corners` in the image's own pixels.
async function decodeTurned(image, degrees, maxPixels) {
  const turn = new DOMMatrix().rotate(degrees);
  const [cos, sin] = [Math.abs(turn.a), Math.abs(turn.b)];
  // The margin is the quiet zone of a code that was cropped to its edges.
  const width = image.width * cos + image.height * sin + 2 * MARGIN;
  const height = image.width * sin + image.height * cos + 2 * MARGIN;
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  const toCanvas = new DOMMatrix()
    .scale(scale)
    .translate(width / 2, height / 2)
    .multiply(turn)
    .translate(-image.width / 2, -image.height / 2);

  const context = createCanvas(width * scale, height * scale);
  context.setTransform(toCanvas);
  context.drawImage(image, 0, 0);
  const symbols = await decode(pixelsOf(context));

  return symbols.map((symbol) => {
    const { topLeft, topRight, bottomRight, bottomLeft } = symbol.position;
    const corners = [topLeft, topRight, bottomRight, bottomLeft];
    return { ...symbol, corners: corners.map((point) => toCanvas.inverse().transformPoint(point)) };
  });
}

async function findSymbols(image, { mayBeTilted, expectedFormat }) {
  const isExpected = (symbol) => !expectedFormat || readSymbol(symbol)?.format === expectedFormat;
  const symbols = await decodeTurned(image, 0, MAX_CANVAS_PIXELS);
  for (const degrees of mayBeTilted ? TILTS : []) {
    if (symbols.some(isExpected)) break;
    symbols.push(...(await decodeTurned(image, degrees, MAX_TILTED_PIXELS)));
  }
  return Promise.all(symbols.map((symbol) => withDistantAddOn(symbol, image)));
}

// Resolves to a page: `{ picture, finds, unlistedFormats }`. Each code is found once, in reading
// order, and its `box` is in fractions of the picture.
export async function readImage(image, options = {}) {
  const symbols = await findSymbols(image, options);
  const all = symbols.map((symbol) => ({
    code: readSymbol(symbol),
    box: boxAround(symbol.corners),
    label: formatToLabel(symbol.format),
  }));
  const real = inReadingOrder(withoutMirages(all));
  const listed = real.filter(({ code }) => code);
  const finds = listed.filter(
    (find) => find === listed.find(({ code }) => isSameCode(code, find.code)),
  );
  const unlistedFormats = real.filter(({ code }) => !code).map(({ label }) => label);
  if (finds.length === 0) return { finds, unlistedFormats };

  return { ...previewOf(image, finds, options), unlistedFormats };
}
