import { expect } from '@playwright/test';
import {
  button,
  centreOf,
  flick,
  open,
  readScreen,
  tap,
  tapInTurn,
  tapRepeatedly,
  test,
} from './preview';

const TITLES = Array.from({ length: 60 }, (_, index) => `Code ${index + 1}`);

const atScene = (number) => ({
  categories: { All: TITLES },
  stories: { Long: TITLES },
  appState: { resumeSceneIds: [`Long-${number}`] },
});

const swipe = (page) => flick(page, { x: 320, y: 300 }, { x: 80, y: 300 });

test.describe('every swipe moves one page', () => {
  const expectScene = (page, number) =>
    expect.poll(() => readScreen(page)).toBe(`text of Code ${number}`);

  test('however briskly they follow each other', async ({ page }) => {
    await open(page, '/story/Long', atScene(1));
    await expectScene(page, 1);

    for (let count = 0; count < 50; count += 1) await swipe(page);

    await expectScene(page, 51);
  });

  test('after 31 taps on Next', async ({ page }) => {
    await open(page, '/story/Long', atScene(1));
    await tapRepeatedly(page, 'Next scene', 31);

    await swipe(page);

    await expectScene(page, 33);
  });

  test('after a jump', async ({ page }) => {
    await open(page, '/story/Long', atScene(20));
    await tap(page, /Show all scenes/);
    await tap(page, /^Scene 35:/);
    await expectScene(page, 35);

    await swipe(page);

    await expectScene(page, 36);
  });
});

for (const way of [/Show all scenes/, 'Edit Story']) {
  test(`${way} opens at the current scene`, async ({ page }) => {
    await open(page, '/story/Long', atScene(45));

    await tap(page, way);

    await expect(button(page, /^Scene 45:/)).toBeInViewport({ ratio: 1 });
  });
}

test('the editor shows a scene that was just added', async ({ page }) => {
  await open(page, '/story/Long/edit', atScene(1));

  await tap(page, 'Add Scene');
  await page.getByRole('checkbox').first().click();
  await tap(page, 'Add 1 scene');

  await expect(button(page, /^Scene 61:/)).toBeInViewport({ ratio: 1 });
});

test('Edit Categories shows a category that was just created', async ({ page }) => {
  await open(page, '/edit-categories', {
    categories: Object.fromEntries(TITLES.map((name) => [name, []])),
  });

  await tap(page, 'New Category');
  await page.getByRole('textbox').fill('Newest');
  await tap(page, 'Create');

  await expect(button(page, 'Newest, 0 codes')).toBeInViewport({ ratio: 1 });
});

test('Edit and Done leave a category where it was scrolled to', async ({ page }) => {
  await open(page, '/category/All', atScene(1));
  await button(page, 'Code 1, QR').hover();
  await page.mouse.wheel(0, 2800);
  const row = page.getByText('Code 42', { exact: true });
  await expect(row).toBeInViewport();

  for (const toggle of ['Edit', 'Done']) {
    await tap(page, toggle);
    await expect(row).toBeInViewport();
  }
});

test('a tap on a drag handle starts no drag once the finger has gone', async ({ page }) => {
  await open(page, '/story/Long/edit', atScene(1));
  const handle = button(page, 'Reorder Code 3');
  await handle.locator('..').evaluate((row) => {
    window.wasLifted = false;
    const look = () => (window.wasLifted ||= getComputedStyle(row).boxShadow !== 'none');
    new MutationObserver(look).observe(row, { attributes: true });
  });

  await tapInTurn(page, [await centreOf(handle)]);

  expect(await page.evaluate(() => window.wasLifted)).toBe(false);
});

test('a dragged row stays in sight however far the list scrolls', async ({ page }) => {
  await open(page, '/story/Long/edit', atScene(20));
  await expect(button(page, /^Scene 20:/)).toBeInViewport();
  const handle = await centreOf(button(page, 'Reorder Code 20'));

  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(handle.x, 715, { steps: 30 });
  await expect(button(page, /^Scene 58:/)).toBeInViewport({ timeout: 90_000 });

  await expect(button(page, /^Scene 20:/)).toBeInViewport();
});
