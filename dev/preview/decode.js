import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmAddress from 'zxing-wasm/reader/zxing_reader.wasm';

prepareZXingModule({ overrides: { locateFile: () => wasmAddress } });

const CAMERA_TYPES = {
  QRCode: 'qr',
  Aztec: 'aztec',
  PDF417: 'pdf417',
  DataMatrix: 'datamatrix',
  Code128: 'code128',
  Code39: 'code39',
  Code93: 'code93',
  ITF: 'itf14',
  EAN13: 'ean13',
  ISBN: 'ean13',
  UPCA: 'ean13',
  EAN8: 'ean8',
  UPCE: 'upc_e',
};

function asAndroidEvent(type, text, isGs1) {
  const raw = isGs1 ? (type === 'code128' ? ']C1' : '\u001d') + text : text;
  const wifi = /^WIFI:.*S:([^;]*);P:([^;]*)/.exec(text);
  return { type, raw, data: wifi ? `${wifi[1]} ${wifi[2]}` : raw };
}

// ZXing spells both UPC formats as 13 digits, and phones do not.
function asEvent(read, platform) {
  const type = CAMERA_TYPES[read.format] ?? CAMERA_TYPES[read.symbology];
  const isUpcA = type === 'ean13' && read.text.startsWith('0');
  const digits = isUpcA ? read.text.slice(1) : read.text;
  const text = type === 'upc_e' ? JSON.parse(read.extra).UPCE : digits;

  if (platform === 'ios') return { type, data: text };
  return asAndroidEvent(isUpcA ? 'upc_a' : type, text, read.contentType === 'GS1');
}

// Reads pixels, or an image file, into the events that this platform's camera would send.
export async function decode(image, platform) {
  const reads = await readBarcodes(image, { textMode: 'Plain' });
  return reads.map((read) => asEvent(read, platform));
}
