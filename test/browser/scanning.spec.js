import { expect } from '@playwright/test';
import bwipjs from 'bwip-js/node';
import { formatLabel, SAVABLE_FORMATS } from '../../codes/formats';
import { SAMPLE_CODES } from '../../dev/samples/sampleCodes';
import { button, holdUpSample, open, readScreen, tap, test } from './preview';

const sampleOf = (format) => SAMPLE_CODES.find((code) => code.format === format);

async function scanAndSave(page, code) {
  await open(page, '/');
  await tap(page, 'Scan');
  await holdUpSample(page, formatLabel(code));
  await tap(page, 'Save');
  await button(page, 'Details').waitFor();
}

async function pictureOf(text) {
  const buffer = await bwipjs.toBuffer({
    bcid: 'qrcode',
    text,
    padding: 8,
    backgroundcolor: 'FFF',
  });
  return { name: 'ticket.png', mimeType: 'image/png', buffer };
}

for (const format of SAVABLE_FORMATS) {
  test(`a scanned ${format} is shown as the same code`, async ({ page }) => {
    await scanAndSave(page, sampleOf(format));

    await expect.poll(() => readScreen(page, format)).toBe(sampleOf(format).payload);
  });
}

test('a saved code survives a reload', async ({ page }) => {
  await scanAndSave(page, sampleOf('qr'));

  await page.goto('/');
  await tap(page, 'My codes, 1 code');
  await tap(page, 'Harbour Guest, QR');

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
  const chooser = page.waitForEvent('filechooser');

  await tap(page, 'Scan from a picture');
  await (await chooser).setFiles(await pictureOf('from a screenshot'));

  await expect(page.getByLabel('Title')).toHaveValue('from a screenshot');
});

test("the preview's camera reads an image of one's own", async ({ page }) => {
  await open(page, '/scan');

  await page.getByLabel('Your own image').setInputFiles(await pictureOf('my own'));

  await expect(page.getByLabel('Title')).toHaveValue('my own');
});

test('typed text is previewed as a code that reads back', async ({ page }) => {
  await open(page, '/generate');

  await page.getByLabel('Text').fill(' Café 座 😀 ');

  await expect.poll(() => readScreen(page)).toBe(' Café 座 😀 ');
});
