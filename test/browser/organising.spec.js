import { expect } from '@playwright/test';
import { button, centreOf, drag, open, tap, test } from './preview';

const SCRAPBOOK = {
  categories: { Travel: ['Flight', 'Train', 'Hotel', 'Museum'], Cards: [] },
  stories: { Trip: ['Flight', 'Train', 'Hotel', 'Museum'] },
};

async function dragRow(page, name, onto) {
  const to = await centreOf(button(page, `Reorder ${onto}`));
  const from = await centreOf(button(page, `Reorder ${name}`));
  await drag(page, from, { x: to.x, y: to.y + 5 });
}

function expectOrder(page, titles) {
  const rows = page.getByRole('button', { name: /^Scene \d/ }).or(page.getByRole('checkbox'));
  return expect(rows).toContainText(titles);
}

test("a story's dragged order survives a reload", async ({ page }) => {
  await open(page, '/story/Trip/edit', SCRAPBOOK);

  await dragRow(page, 'Flight', 'Hotel');
  await button(page, /^Scene 3: Flight/).waitFor();
  await page.reload();

  await expectOrder(page, ['Train', 'Hotel', 'Flight', 'Museum']);
});

test('dragging still works after a deletion', async ({ page }) => {
  await open(page, '/story/Trip/edit', SCRAPBOOK);

  await tap(page, 'Delete Flight');
  await button(page, 'Undo').waitFor();
  await dragRow(page, 'Museum', 'Train');

  await expectOrder(page, ['Museum', 'Train', 'Hotel']);
});

test.describe("in a category's edit mode", () => {
  test.beforeEach(async ({ page }) => {
    await open(page, '/category/Travel', SCRAPBOOK);
    await tap(page, 'Edit');
  });

  test('a code is dragged to another place', async ({ page }) => {
    await dragRow(page, 'Hotel', 'Flight');

    await expectOrder(page, ['Hotel', 'Flight', 'Train', 'Museum']);
  });

  test('a code is moved to another category', async ({ page }) => {
    await tap(page, 'More for Train');
    await tap(page, 'Move to…');
    await tap(page, 'Cards, 0 codes');
    await tap(page, 'Back');

    await expect(button(page, 'Cards, 1 code')).toBeVisible();
  });

  test('a code is deleted with its scene', async ({ page }) => {
    await tap(page, 'More for Train');
    await tap(page, 'Delete');
    await tap(page.getByRole('alertdialog'), 'Delete');
    await tap(page, 'Back');

    await expect(button(page, 'Travel, 3 codes')).toBeVisible();
    await expect(button(page, 'Trip, 3 scenes')).toBeVisible();
  });
});

test('a category of 1,000 codes scrolls to its end, and draws what is there', async ({ page }) => {
  const codes = Array.from({ length: 1000 }, (_, index) => `Code ${index + 1}`);
  await open(page, '/category/Big', { categories: { Big: codes } });
  await button(page, 'Code 1, QR').hover();
  const last = button(page, 'Code 1000, QR');

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(last).toBeInViewport({ timeout: 50 });
  }).toPass({ intervals: [0] });

  await expect(last.locator('svg')).toBeVisible();
  expect(await button(page, /^Code /).count()).toBeLessThan(100);
});
