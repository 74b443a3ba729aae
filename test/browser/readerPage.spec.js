import { expect, test } from '@playwright/test';
import bwipjs from 'bwip-js/node';
import { readFileSync } from 'node:fs';
import { contentOf } from '../../codes/content';
import { encoderInput } from '../../codes/encoderInput';
import { FORMATS } from '../../codes/formats';
import { findsOn } from '../../codes/readFiles';
import { toDrawing } from '../../codes/toDrawing';
import { TEXT } from '../../locales/en';
// Invented tickets, model-labelled with the bytes that each holds or the message that it must get.
import cases from '../fixtures/files/files.json';
import { printPicture } from './preview';
import { openReaderPage, printPdf } from './readerPage';

const fixture = (file) => readFileSync(`test/fixtures/files/${file}`);

function asLabelled({ code }) {
  const { bytes, charsets, isGs1 } = contentOf(code);
  return {
    format: code.format,
    hex: Buffer.from(bytes, 'latin1').toString('hex'),
    eci: charsets?.[0]?.eci,
    gs1: isGs1 || undefined,
  };
}

let reader;

test.beforeEach(async ({ page }) => {
  reader = await openReaderPage(page);
});

test.afterEach(() => {
  expect(reader.requests).toEqual([]);
});

test('a still of a binary ticket gives its bytes', async () => {
  const { file, codes } = cases.find((each) => each.file === 'photo-rail-ticket.jpg');

  const { finds } = await reader.run({
    task: 'readStill',
    base64: fixture(file).toString('base64'),
  });

  expect(finds.map(asLabelled)).toEqual(codes);
});

test('pictures, PDFs and passes give their codes, in reading order', async () => {
  for (const { file, codes } of cases) {
    const { pages } = await reader.readFile(fixture(file));

    expect(findsOn(pages).map(asLabelled), file).toEqual(codes);
  }
});

test('each of those codes reads back the same from our own drawing', async () => {
  for (const { file } of cases) {
    for (const { code } of findsOn((await reader.readFile(fixture(file))).pages)) {
      const drawing = toDrawing(bwipjs.raw(encoderInput(code))[0], FORMATS[code.format]);

      expect((await reader.run({ task: 'readDrawing', drawing })).code, file).toEqual(code);
    }
  }
});

test('a file without a usable code gives the cause', async () => {
  for (const { file, message } of cases.filter((each) => each.message)) {
    const [failure] = (await reader.readFile(fixture(file))).failures;

    expect(TEXT.importing.failures[failure.reason](failure), file).toMatch(
      new RegExp(message, 'i'),
    );
  }
});

for (const rotate of ['N', 'R', 'I']) {
  test(`an add-on at the widest gap is kept (turned ${rotate})`, async () => {
    const { buffer } = await printPicture({
      bcid: 'ean13',
      text: '9780201379624 52495',
      addongap: 12,
      rotate,
    });

    const [{ code }] = findsOn((await reader.readFile(buffer)).pages);

    expect(contentOf(code)).toEqual({ bytes: '9780201379624', addOn: '52495' });
  });
}

test('a PDF of 51 pages is refused', async ({ browser }) => {
  const { failures } = await reader.readFile(await printPdf(browser, 51));

  expect(failures).toMatchObject([{ reason: 'tooManyPages' }]);
});

test('PDFium is not loaded for a picture', async () => {
  await reader.readFile(fixture('family.png'));

  expect(reader.engines).toEqual(['zxing']);
});
