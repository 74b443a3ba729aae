import { strToU8, zipSync } from 'fflate';
import { contentOf } from '../../codes/content';
import { drawCode } from '../../codes/drawCode';
import { openPasses } from '../../reader/passes';

const QR = { format: 'PKBarcodeFormatQR', message: 'Zürich', messageEncoding: 'ISO-8859-1' };

const zipPass = (json) => zipSync({ 'pass.json': strToU8(json) });
const readPass = (pass) => openPasses(zipPass(JSON.stringify(pass))).readPage(0);

test.each([
  ['ISO-8859-1', 'Z\xfcrich'],
  ['utf-8', 'Z\xc3\xbcrich'],
])('a message in %s keeps those bytes, with no marker', (messageEncoding, bytes) => {
  const [{ code }] = readPass({ barcode: { ...QR, messageEncoding } }).finds;

  expect(contentOf(code)).toEqual({ bytes });
});

test('a message whose bytes cannot be known is not drawn', () => {
  const [{ code }] = readPass({ barcode: { ...QR, message: '入場券' } }).finds;

  expect(drawCode(code)).toBeNull();
});

test('the first usable entry of `barcodes` is taken', () => {
  const barcodes = [
    { ...QR, format: 'PKBarcodeFormatHologram' },
    { ...QR, message: 'second' },
  ];

  expect(readPass({ barcodes, barcode: QR }).finds).toMatchObject([
    { code: { payload: 'second' } },
  ]);
});

test('a byte order mark and a trailing comma are accepted', () => {
  const passes = openPasses(zipPass(`\ufeff{"barcode": ${JSON.stringify(QR)},}`));

  expect(passes.readPage(0).finds).toHaveLength(1);
});

test.each([
  ['passTooLarge', zipPass(JSON.stringify({ barcode: QR }).padEnd(1_100_000))],
  ['damaged', zipPass('{"barcode":')],
  ['damaged', zipPass('{}').subarray(0, 30)],
  ['unknownKind', zipSync({ 'notes.txt': strToU8('hello') })],
])('a zip is refused as %s (%#)', (reason, zip) => {
  expect(() => openPasses(zip).readPage(0)).toThrow(reason);
});
