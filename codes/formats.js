const BAR_HEIGHT_MM = 19;
const BARS = {
  isLinear: true,
  unitsPerModule: 1,
  quietZone: 10,
  encoderOptions: { height: BAR_HEIGHT_MM },
};
const GRID = { isLinear: false, unitsPerModule: 2, quietZone: 2 };

// Every fact about a format lives in this table.
//   cameraType      expo-camera's name for it
//   pictureType     the number that Android gives it when it reads a picture
//   encoder         bwip-js's name for it; a format without one can be read but not saved
//   unitsPerModule  SVG units in one module of bwip-js's drawing at scale 1
//   quietZone       blank modules that a reader needs around the code
//   pattern         what the payload must look like, where bwip-js would silently pad it
//   carriesGs1      whether a leading GS character marks the payload as GS1 data
export const FORMATS = {
  qr: {
    ...GRID,
    label: 'QR',
    cameraType: 'qr',
    pictureType: 256,
    encoder: 'qrcode',
    encoderOptions: { eclevel: 'M', fixedeclevel: true },
    quietZone: 4,
  },
  aztec: { ...GRID, label: 'Aztec', cameraType: 'aztec', pictureType: 4096, encoder: 'azteccode' },
  pdf417: {
    ...GRID,
    label: 'PDF417',
    cameraType: 'pdf417',
    pictureType: 2048,
    encoder: 'pdf417',
    unitsPerModule: 1,
    quietZone: 4,
  },
  datamatrix: {
    ...GRID,
    label: 'Data Matrix',
    cameraType: 'datamatrix',
    pictureType: 16,
    encoder: 'datamatrix',
    carriesGs1: true,
  },
  code128: {
    ...BARS,
    label: 'Code 128',
    cameraType: 'code128',
    pictureType: 1,
    encoder: 'code128',
    carriesGs1: true,
  },
  code39: { ...BARS, label: 'Code 39', cameraType: 'code39', pictureType: 2, encoder: 'code39' },
  // The camera calls every Interleaved 2 of 5 code `itf14`, whatever its length.
  itf14: {
    ...BARS,
    label: 'ITF-14',
    cameraType: 'itf14',
    pictureType: 128,
    encoder: 'interleaved2of5',
    pattern: /^(\d\d)+$/,
  },
  ean13: {
    ...BARS,
    label: 'EAN-13',
    cameraType: 'ean13',
    pictureType: 32,
    encoder: 'ean13',
    quietZone: 11,
    pattern: /^\d{13}$/,
  },
  ean8: {
    ...BARS,
    label: 'EAN-8',
    cameraType: 'ean8',
    pictureType: 64,
    encoder: 'ean8',
    pattern: /^\d{8}$/,
  },
  upca: {
    ...BARS,
    label: 'UPC-A',
    cameraType: 'upc_a',
    pictureType: 512,
    encoder: 'upca',
    pattern: /^\d{12}$/,
  },
  upce: {
    ...BARS,
    label: 'UPC-E',
    cameraType: 'upc_e',
    pictureType: 1024,
    encoder: 'upce',
    pattern: /^\d{8}$/,
  },
  code93: { ...BARS, label: 'Code 93', cameraType: 'code93', pictureType: 4 },
};

export const CAMERA_TYPES = Object.values(FORMATS).map((format) => format.cameraType);

export const SAVABLE_FORMATS = Object.keys(FORMATS).filter((name) => FORMATS[name].encoder);

export function formatLabel({ format }) {
  return FORMATS[format].label;
}
