import bwipjs from 'bwip-js/generic';
import fc from 'fast-check';
import { contentOf, isSameCode, toByteString } from '../../codes/content';
import { drawCode } from '../../codes/drawCode';
import { FORMATS } from '../../codes/formats';
import { describeData } from '../../codes/meaning/shownText';
import { codeFromBytes, readSymbol } from '../../codes/readSymbol';
import { decodeOwnDrawing } from '../../reader/decode';
import { rasterise, readSvg } from '../support/readBack';

const GRID_FORMATS = ['qr', 'aztec', 'pdf417', 'datamatrix'];

const anyByte = fc.oneof(fc.nat(255), fc.constantFrom(0, 29, 37, 48, 65, 92, 94));
const anyBytes = fc.array(anyByte, { minLength: 1, maxLength: 260, size: 'max' }).map(toByteString);

describe.each(GRID_FORMATS)('in %s', (format) => {
  const redrawn = (content) =>
    readSvg(drawCode(codeFromBytes(format, '', content)), {
      formats: [FORMATS[format].readerFormat],
    });

  test('any bytes are redrawn exactly', () =>
    fc.assert(
      fc.asyncProperty(anyBytes, async (bytes) => {
        const read = await redrawn({ bytes });

        expect([toByteString(read.bytes), read.hasECI]).toEqual([bytes, false]);
      }),
      { seed: 20270108, numRuns: 40 },
    ));

  test('any charset markers stay where they were', () =>
    fc.assert(
      fc.asyncProperty(anyBytes, fc.constantFrom(4, 20, 26, 899), async (bytes, eci) => {
        const charsets = [
          { at: 0, eci: 7 },
          { at: 2, eci },
        ];
        const content = { bytes: `\\1${bytes}`, charsets };

        expect(contentOf(readSymbol(await redrawn(content)))).toEqual(content);
      }),
      { seed: 20270108, numRuns: 10 },
    ));
});

// Printed by stock bwip-js, without the app's own drawing code.
async function readPrinted(options) {
  const svg = bwipjs.toSVG({
    scale: 1,
    padding: 12,
    backgroundcolor: 'FFFFFF',
    binarytext: true,
    ...options,
  });
  const { code } = await decodeOwnDrawing(
    rasterise({ svg, width: Number(svg.match(/viewBox="0 0 (\d+)/)[1]) }),
  );
  return code;
}

const gs1 = (bcid) => ({ bcid, text: '^FNC110AB%^FNC1217', parsefnc: true });

test.each([
  ['Latin-1 in QR', { bcid: 'qrcode', text: 'Mus\xe9e 12' }, 'Musée 12'],
  ['Shift JIS in QR', { bcid: 'qrcode', text: '\x93\xfc\x8f\xea\x8c\x94 1' }, '入場券 1'],
  ['UTF-8 in Aztec', { bcid: 'azteccode', text: 'Z\xc3\xbcrich' }, 'Zürich'],
  ['GS1 in QR', gs1('qrcode'), '10AB%\u001d217'],
  ['GS1 in Aztec', gs1('azteccode'), '10AB%\u001d217'],
  ['a QR that only starts with GS', { bcid: 'qrcode', text: '\u001d10AB' }, '\u001d10AB'],
  ['Code 39 that looks like full ASCII', { bcid: 'code39', text: 'A+B' }, 'A+B'],
  [
    'an EAN with an add-on',
    { bcid: 'ean13', text: '9771234567003 05', addongap: 9 },
    '9771234567003',
  ],
  ['a UPC-E with an add-on', { bcid: 'upce', text: '01234565 12', addongap: 9 }, '01234565'],
])('%s keeps its text, and is redrawn as it was', async (_, printing, payload) => {
  const code = await readPrinted(printing);

  const redrawn = await decodeOwnDrawing(rasterise(drawCode(code)));

  expect(redrawn.code).toEqual({ ...code, payload });
});

test('plain text needs no stored bytes', async () => {
  expect(await readPrinted({ bcid: 'qrcode', text: 'hello' })).toEqual({
    format: 'qr',
    payload: 'hello',
  });
});

test('an add-on makes another code', async () => {
  const magazine = await readPrinted({ bcid: 'ean13', text: '9771234567003 05', addongap: 9 });

  expect(isSameCode(magazine, { format: 'ean13', payload: '9771234567003' })).toBe(false);
});

test('one part of a several-part code is refused', async () => {
  const symbol = await readSvg(drawCode({ format: 'qr', payload: 'first half' }));

  expect(drawCode(readSymbol({ ...symbol, sequenceIndex: 0, sequenceSize: 2 }))).toBeNull();
});

test.each(['\x01\xa7\xf3\xc2\xd4\x1b\x6e\xff', '\xa7\xf3\xc2\xd4n\xff'])(
  'the token %j is data, not text',
  async (text) => {
    expect(describeData(await readPrinted({ bcid: 'qrcode', text }))).toBe(
      `Ticket data, ${text.length} bytes`,
    );
  },
);

test.each(['qr', 'aztec'])("Android's text of a GS1 %s is drawn as GS1", async (format) => {
  const read = await readSvg(drawCode({ format, payload: '\u001d10AB\u001d217' }));

  expect(read).toMatchObject({ contentType: 'GS1', text: '10AB\u001d217' });
});

test('a GS1 QR whose percent sign the encoder would double is refused', () => {
  expect(drawCode({ format: 'qr', payload: '\u001d10abc%defg' })).toBeNull();
});
