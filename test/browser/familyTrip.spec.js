import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { open, pickFiles, printPicture, readScreen, tap, test } from './preview';

const FAMILY = ['ADULT', 'PARTNER', 'CHILD', 'INFANT'];

const boardingPasses = (route) =>
  FAMILY.map((name) => ({
    bcid: 'azteccode',
    text: `M1${`SAMPLE/${name}`.padEnd(20)}EQ7K2MD ${route}XX 0671 131Y014A0052 100`,
  }));
const tickets = (journey) =>
  FAMILY.map((name) => ({ text: `https://example.org/rail/tickets/${journey}/${name}` }));

test('16 screenshots and a PDF become a playable story in 35 taps, with no title typed', async ({
  page,
}) => {
  const printed = [
    ...boardingPasses('AMSLIS'),
    ...tickets('out'),
    ...tickets('back'),
    ...boardingPasses('LISAMS'),
  ];
  const screenshots = await Promise.all(
    printed.map((code, index) => printPicture(code, `IMG_${4400 + index}.PNG`)),
  );
  const pdf = {
    name: 'Museum.pdf',
    mimeType: 'application/pdf',
    buffer: readFileSync('test/fixtures/files/four-on-a-page.pdf'),
  };
  await open(page, '/', { documents: {} });
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => (window.taps += 1), true);
  });

  await tap(page, 'Add');
  await pickFiles(page, 'From Pictures', screenshots);
  await page.getByRole('combobox', { name: 'Story' }).selectOption({ label: 'New story…' });
  await page.getByLabel('New story').fill('Lisbon');
  await tap(page, 'Save 16 Codes');
  await tap(page, 'Add Scene');
  await tap(page, 'Scan or import a new code');
  await pickFiles(page, 'From Files', pdf);
  await tap(page, 'Save 4 Codes');
  await tap(page, 'Play');

  await expect(page.getByText('1 / 20')).toBeVisible();
  await expect.poll(() => readScreen(page)).toBe(printed[0].text);
  // In the system's own views: each file, a Done for each picker, and three for the story's wheel.
  const systemTaps = 17 + 2 + 3;
  expect((await page.evaluate(() => window.taps)) + systemTaps).toBeLessThanOrEqual(35);
});
