const BARS = { isLinear: true, quietZone: 10, rowHeight: 55 };
const GRID = { isLinear: false, quietZone: 2, rowHeight: 1 };

// What each format is called, and how it is laid out.
//   cameraType    expo-camera's name for it
//   androidType   the number by which Android's scanner may report it instead
//   readerFormat  ZXing's name for it
//   encoder       bwip-js's name for it; a format without one can be read but not saved
//   quietZone     blank modules that a reader needs around the code
//   rowHeight     modules from the top of one row to the next
//   digits        what a format of only digits must hold, where bwip-js would silently pad it
//   carriesGs1    whether it can be marked as GS1 data
export const FORMATS = {
  qr: {
    ...GRID,
    label: 'QR',
    cameraType: 'qr',
    androidType: 256,
    readerFormat: 'QRCode',
    encoder: 'qrcode',
    encoderOptions: { eclevel: 'M', fixedeclevel: true },
    quietZone: 4,
    carriesGs1: true,
  },
  aztec: {
    ...GRID,
    label: 'Aztec',
    cameraType: 'aztec',
    androidType: 4096,
    readerFormat: 'Aztec',
    encoder: 'azteccode',
    carriesGs1: true,
  },
  pdf417: {
    ...GRID,
    label: 'PDF417',
    cameraType: 'pdf417',
    androidType: 2048,
    readerFormat: 'PDF417',
    encoder: 'pdf417',
    quietZone: 4,
    rowHeight: 3,
  },
  datamatrix: {
    ...GRID,
    label: 'Data Matrix',
    cameraType: 'datamatrix',
    androidType: 16,
    readerFormat: 'DataMatrix',
    encoder: 'datamatrix',
    carriesGs1: true,
  },
  code128: {
    ...BARS,
    label: 'Code 128',
    cameraType: 'code128',
    androidType: 1,
    readerFormat: 'Code128',
    encoder: 'code128',
    carriesGs1: true,
  },
  code39: {
    ...BARS,
    label: 'Code 39',
    cameraType: 'code39',
    androidType: 2,
    readerFormat: 'Code39',
    encoder: 'code39',
  },
  // The camera calls every Interleaved 2 of 5 code `itf14`, whatever its length.
  itf14: {
    ...BARS,
    label: 'ITF-14',
    cameraType: 'itf14',
    androidType: 128,
    readerFormat: 'ITF',
    encoder: 'interleaved2of5',
    digits: /^(\d\d)+$/,
  },
  ean13: {
    ...BARS,
    label: 'EAN-13',
    cameraType: 'ean13',
    androidType: 32,
    readerFormat: 'EAN13',
    encoder: 'ean13',
    quietZone: 11,
    digits: /^\d{13}$/,
  },
  ean8: {
    ...BARS,
    label: 'EAN-8',
    cameraType: 'ean8',
    androidType: 64,
    readerFormat: 'EAN8',
    encoder: 'ean8',
    digits: /^\d{8}$/,
  },
  upca: {
    ...BARS,
    label: 'UPC-A',
    cameraType: 'upc_a',
    androidType: 512,
    readerFormat: 'UPCA',
    encoder: 'upca',
    digits: /^\d{12}$/,
  },
  upce: {
    ...BARS,
    label: 'UPC-E',
    cameraType: 'upc_e',
    androidType: 1024,
    readerFormat: 'UPCE',
    encoder: 'upce',
    digits: /^\d{8}$/,
  },
  code93: {
    ...BARS,
    label: 'Code 93',
    cameraType: 'code93',
    androidType: 4,
    readerFormat: 'Code93',
  },
};

export const CAMERA_TYPES = Object.values(FORMATS).map((format) => format.cameraType);

export const SAVABLE_FORMATS = Object.keys(FORMATS).filter((name) => FORMATS[name].encoder);

export function findFormat(isWanted) {
  return Object.keys(FORMATS).find((name) => isWanted(FORMATS[name]));
}

export function formatLabel({ format }) {
  return FORMATS[format].label;
}
