import { expect } from '@playwright/test';
import { button, centreOf, open, tap, tapInTurn, tapRepeatedly, test } from './preview';

const TITLES = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
const SCRAPBOOK = {
  categories: {
    Travel: ['Flight', 'Train'],
    Cards: TITLES,
    Home: [],
    Work: [],
    Shops: [],
    Sport: [],
  },
  stories: { Trip: TITLES },
};

const doubleTap = (page, name) => tapRepeatedly(page, name, 2);
const scenes = (page) => button(page, /^Scene \d+:/);

test('a double tap does not choose where a deleted category goes', async ({ page }) => {
  await open(page, '/edit-categories', SCRAPBOOK);
  await tap(page, 'Delete Travel');

  await doubleTap(page, 'Move 2 codes to another category');

  await expect(page.getByRole('dialog', { name: 'Move to' })).toBeVisible();
});

test('a double tap does not choose where a code goes', async ({ page }) => {
  await open(page, '/code/Flight', SCRAPBOOK);
  await tap(page, 'More');

  await doubleTap(page, 'Move to…');

  await expect(page.getByRole('dialog', { name: 'Move to' })).toBeVisible();
});

test('a double tap does not skip the Save form', async ({ page }) => {
  await open(page, '/generate', SCRAPBOOK);
  await page.getByLabel('Text').fill('hello');

  await doubleTap(page, 'Save');

  await expect(page.getByLabel('Title')).toBeVisible();
});

test("a double tap on a scene's bin deletes one scene", async ({ page }) => {
  await open(page, '/story/Trip/edit', SCRAPBOOK);

  await doubleTap(page, 'Delete A');

  await expect(scenes(page)).toHaveCount(6);
});

test("a double tap on a note's Save does nothing to the scene under it", async ({ page }) => {
  await open(page, '/story/Trip/edit', SCRAPBOOK);
  const { x } = await centreOf(button(page, 'Delete A'));
  await tap(page, /^Scene 1/);
  await page.getByRole('textbox').fill('Gate 4');
  const overTheBins = { ...(await centreOf(button(page, 'Save'))), x };

  await tapInTurn(page, [overTheBins, overTheBins]);

  await expect(scenes(page)).toHaveCount(7);
});

test('a double tap on an alert does nothing to the screen under it', async ({ page }) => {
  await open(page, '/category/Cards', SCRAPBOOK);
  await tap(page, 'Edit');
  await tap(page, 'More for A');
  await tap(page, 'Delete');
  await page.getByRole('alertdialog').waitFor();

  const spot = await centreOf(button(page, 'Cancel'));
  await tapInTurn(page, [spot, spot]);

  await expect(page.getByText('Tap codes to select them')).toBeVisible();
});

test('quick taps on Next all count', async ({ page }) => {
  await open(page, '/story/Trip', SCRAPBOOK);

  await tapRepeatedly(page, 'Next scene', 5);

  await expect(page.getByText('6 / 7')).toBeVisible();
});

test('quick taps on different rows all count', async ({ page }) => {
  await open(page, '/story/Trip/add-scenes', SCRAPBOOK);
  const spots = [];
  for (const index of [2, 3, 4, 5]) {
    spots.push(await centreOf(page.getByRole('checkbox').nth(index)));
  }

  await tapInTurn(page, spots);

  await expect(button(page, 'Add 4 scenes')).toBeVisible();
});
