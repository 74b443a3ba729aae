import { readBarcodes } from 'zxing-wasm/reader';
import { readQrHint, readSymbol } from '../codes/readSymbol';

const OPTIONS = {
  // Code 39 is asked for in its standard form, so that `A+B` is not read as `Ab`.
  formats: [
    'QRCode',
    'Aztec',
    'PDF417',
    'DataMatrix',
    'Code128',
    'Code39Std',
    'Code93',
    'ITF',
    'EANUPC',
    'Codabar',
    'DataBar',
    'MaxiCode',
    'Telepen',
  ],
  eanAddOnSymbol: 'Read',
  textMode: 'Plain',
};

export function decode(pixels) {
  return readBarcodes(pixels, OPTIONS);
}

// `{ code, hint }`, or null if nothing reads. The rows of a dense code can look like a small bar
// code, so the largest symbol counts.
export async function decodeOwnDrawing(pixels) {
  const [symbol] = (await decode(pixels)).sort((a, b) => b.bytes.length - a.bytes.length);
  const code = symbol && readSymbol(symbol);
  return code ? { code, hint: readQrHint(symbol) } : null;
}
