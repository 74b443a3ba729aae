import { expect } from '@playwright/test';
import { contentOf, toByteString } from '../../codes/content';
import { formatLabel, SAVABLE_FORMATS } from '../../codes/formats';
import { railTicket } from '../../dev/samples/railTicket';
import { SAMPLE_CODES } from '../../dev/samples/sampleCodes';
import { readPicture } from '../support/readBack';
import {
  button,
  holdUpSample,
  open,
  pickFiles,
  printPicture,
  readScreen,
  tap,
  test,
} from './preview';

const sampleOf = (format) => SAMPLE_CODES.find((code) => code.format === format);

async function scanAndSave(page, code) {
  await open(page, '/');
  await tap(page, 'Scan');
  await holdUpSample(page, formatLabel(code));
  await tap(page, 'Save');
  await button(page, 'Details').waitFor();
}

for (const format of SAVABLE_FORMATS) {
  test(`a scanned ${format} is shown as the same code`, async ({ page }) => {
    await scanAndSave(page, sampleOf(format));

    await expect.poll(() => readScreen(page, format)).toBe(sampleOf(format).payload);
  });
}

for (const phone of ['Android', 'iPhone']) {
  test(`a rail ticket that an ${phone} scans is shown with its very bytes`, async ({ page }) => {
    await open(page, '/scan');
    await tap(page, 'Hold up a sample code');
    await page.getByLabel('Reads like').selectOption({ label: phone });

    await tap(page, 'Rail ticket');
    if (phone === 'iPhone') await tap(page, 'Take a Closer Look');
    await tap(page, 'Save');
    await page.getByRole('img', { name: 'Rail ticket, Aztec code' }).waitFor();

    const { bytes } = await readPicture(await page.screenshot());
    expect(toByteString(bytes)).toBe(contentOf(railTicket()).bytes);
  });
}

test('a saved code survives a reload', async ({ page }) => {
  await scanAndSave(page, sampleOf('qr'));

  await page.goto('/');
  await tap(page, 'My codes, 1 code');
  await tap(page, 'Harbour Guest, Wi-Fi · QR');

  await expect.poll(() => readScreen(page)).toBe(sampleOf('qr').payload);
});

test('Quick Scan puts the text on the clipboard', async ({ page }) => {
  await open(page, '/quick-scan');

  await holdUpSample(page, 'EAN-13');
  await page.getByText('Copied').waitFor();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('2001234567893');
});

test('a code is read from a picture', async ({ page }) => {
  await open(page, '/scan');

  await pickFiles(page, 'Scan from a picture', await printPicture({ text: 'from a screenshot' }));

  await expect(page.getByLabel('Title')).toHaveValue('from a screenshot');
});

test("the preview's camera reads an image of one's own", async ({ page }) => {
  await open(page, '/scan');

  await page.getByLabel('Your own image').setInputFiles(await printPicture({ text: 'my own' }));

  await expect(page.getByLabel('Title')).toHaveValue('my own');
});

test('typed text is previewed as a code that reads back', async ({ page }) => {
  await open(page, '/generate');

  await page.getByLabel('Text').fill(' Café 座 😀 ');

  await expect.poll(() => readScreen(page)).toBe(' Café 座 😀 ');
});
