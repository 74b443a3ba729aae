import { drawCode, recallRedraw } from '../../codes/drawCode';
import { readQrHint } from '../../codes/readSymbol';
import { railTicket } from '../../dev/samples/railTicket';
import { watchEncoder } from '../support/encoder';
import { readSvg } from '../support/readBack';

test.each([
  ['a price that looks Japanese as bytes', 'aztec', '£5'],
  ['accented capitals in a row', 'pdf417', 'ESTAÇÃO'],
  ['alternating accents', 'datamatrix', 'billets générés'],
  ['Latin-1 that looks like UTF-8', 'aztec', 'Bahnhof ZÃ¼rich Enge'],
  ['capitals, digits and then Japanese', 'datamatrix', 'HSTEBXGGTWFOKRRXPDT11273座Б座5€€т3е'],
  ['more bytes than one length codeword counts', 'datamatrix', '座'.repeat(100)],
  ['a degree sign among digits', 'code128', '12°3456'],
  ['the most bytes that can be typed', 'qr', `${'座'.repeat(776)}ab`],
])('%s reads back exactly', async (_, format, payload) => {
  const read = await readSvg(drawCode({ format, payload }));

  expect(read.text).toBe(payload);
});

test('ordinary accented words carry no charset marker', async () => {
  const read = await readSvg(drawCode({ format: 'pdf417', payload: 'Größe M, estação' }));

  expect(read.hasECI).toBe(false);
});

test.each([
  ['a PDF417 of more than 928 codewords', 'pdf417', 'a'.repeat(1840)],
  ['more than a QR code holds', 'qr', '座'.repeat(800)],
  ['half an emoji', 'qr', 'a\ud83d'],
  ['a NUL', 'qr', 'a\u0000b'],
  ['GS1 data beyond ASCII', 'code128', '\u001d10é'],
  ['Cyrillic in a bar code', 'code128', 'Билет'],
  ['an accent in Code 39', 'code39', 'É'],
  ['an empty payload', 'qr', ''],
  ['an unknown format', 'maxicode', 'A'],
])('%s is refused', (_, format, payload) => {
  expect(drawCode({ format, payload })).toBeNull();
});

test('a code is encoded only once', () => {
  const encoded = watchEncoder();

  drawCode({ format: 'qr', payload: 'twice' });
  drawCode({ format: 'qr', payload: 'twice' });

  expect(encoded()).toEqual(['twice']);
});

describe('a QR code with a hint', () => {
  const hinted = (payload, hint) => readSvg(drawCode({ format: 'qr', payload, hint }));

  test('is drawn with that mask and version', async () => {
    const hint = { mask: 5, version: 3 };

    expect(readQrHint(await hinted('with a hint', hint))).toEqual(hint);
  });

  test('is still drawn when the hint is unusable', async () => {
    const payload = 'too long for the smallest version';

    expect((await hinted(payload, { mask: 0, version: 1 })).text).toBe(payload);
  });
});

test('fifty tickets of 1,000 bytes are all remembered', () => {
  const hint = { mask: 0, version: 26 };
  const tickets = Array.from({ length: 50 }, (_, index) => ({
    ...railTicket(1000, index + 1),
    format: 'qr',
    hint,
  }));

  tickets.forEach((ticket) => drawCode(ticket));

  expect(recallRedraw(tickets[0]).status).toBe('drawn');
});

test('old drawings are forgotten', () => {
  const first = { format: 'code128', payload: 'first' };
  drawCode(first);

  for (let number = 0; number < 500; number += 1) drawCode({ ...first, payload: `${number}` });

  expect(recallRedraw(first).status).toBe('waiting');
});
