import { expect } from '@playwright/test';
import {
  button,
  centreOf,
  drag,
  flick,
  holdUpSample,
  open,
  readScreen,
  tap,
  test,
} from './preview';

const LONG_BAR_CODE = { format: 'code128', payload: 'MEMBER-abcdefghij-0123456789' };
const QR = { format: 'qr', payload: 'https://example.org/tickets/8F3K-22QD' };

async function shadesIn(locator) {
  const png = await locator.screenshot();
  return locator.page().evaluate(
    async (bytes) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
      canvas.drawImage(picture, 0, 0);
      return [...new Set(canvas.getImageData(0, 0, picture.width, picture.height).data)].sort();
    },
    [...png],
  );
}

for (const [width, height, deviceScaleFactor] of [
  [390, 844, 3],
  [320, 568, 2],
]) {
  test.describe(`on a ${width}×${height} screen`, () => {
    test.use({ viewport: { width, height }, deviceScaleFactor });

    for (const code of [QR, LONG_BAR_CODE]) {
      const categories = { Cards: [{ title: 'Card', ...code }] };

      test(`a ${code.format} has only black and white pixels`, async ({ page }) => {
        await open(page, '/code/Card', { categories });

        expect(await shadesIn(page.getByRole('img', { name: 'Card' }))).toEqual([0, 255]);
      });

      test(`a ${code.format} reads at the smaller size`, async ({ page }) => {
        await open(page, '/code/Card', { categories });

        await tap(page, 'Show smaller');

        await expect.poll(() => readScreen(page)).toBe(code.payload);
      });
    }
  });
}

test("each swipe through a story shows that scene's code", async ({ page }) => {
  const codes = ['pdf417', 'aztec', 'code128', 'qr'].map((format) => ({
    title: format,
    format,
    payload: `scene ${format}`,
  }));
  const stories = { Trip: codes.map(({ title }) => [title, 'A note']) };
  await open(page, '/story/Trip', { categories: { Travel: codes }, stories });

  for (const { payload } of codes) {
    await expect.poll(() => readScreen(page)).toBe(payload);
    await drag(page, { x: 320, y: 250 }, { x: 60, y: 250 });
  }
});

test('a sheet closes when its handle is pulled down', async ({ page }) => {
  await open(page, '/');
  await tap(page, 'Add');
  const top = await centreOf(page.getByRole('heading', { name: 'Add' }));

  await drag(page, top, { x: top.x, y: top.y + 150 });

  await expect(button(page, 'New Story')).toBeHidden();
});

test('a sheet closes on a short flick', async ({ page }) => {
  await open(page, '/');
  await tap(page, 'Add');
  const top = await centreOf(page.getByRole('heading', { name: 'Add' }));

  await flick(page, top, { x: top.x, y: top.y + 70 });

  await expect(button(page, 'New Story')).toBeHidden();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 });

  const TICKETS = ['Anna', 'Luca'].map(
    (name) => `National Tile Museum, timed entry on Saturday, for ${name}`,
  );
  const MUSEUM = {
    categories: { Travel: TICKETS.map((title) => ({ title, pinned: true })) },
    stories: { Trip: TICKETS.map((title) => [title, 'A note']) },
  };

  for (const route of ['/', '/story/Trip', '/story/Trip/edit']) {
    test(`the ends of two long titles show on ${route}`, async ({ page }) => {
      await open(page, route, MUSEUM);

      for (const name of ['Anna', 'Luca']) {
        const title = page.getByText(new RegExp(`….*${name}$`)).last();
        await expect(title).toBeInViewport();
        const overflows = (node) =>
          node.scrollWidth > node.clientWidth || node.scrollHeight > node.clientHeight + 2;
        expect(await title.evaluate(overflows)).toBe(false);
      }
    });
  }

  test('a toast stays clear of the code', async ({ page }) => {
    await open(page, '/code/Card', {
      categories: { Cards: [{ title: 'Card', format: 'code128', payload: 'a'.repeat(27) }] },
    });

    await tap(page, 'More');
    await tap(page, 'Pin');

    const toast = await page.getByText('Pinned to Home').locator('..').boundingBox();
    const code = await page.getByRole('img', { name: 'Card' }).boundingBox();
    expect(toast.y).toBeGreaterThanOrEqual(code.y + code.height);
  });

  test('a long note says that there is more to scroll', async ({ page }) => {
    await open(page, '/code/Card', {
      categories: { Cards: [{ title: 'Card', ...QR, note: 'Turn left. '.repeat(18) }] },
    });

    await expect(page.getByLabel('Scroll for more')).toBeVisible();
  });

  test('Save shows the title and category without scrolling', async ({ page }) => {
    await open(page, '/scan', MUSEUM);

    await holdUpSample(page, 'PDF417');
    await page.getByText(/^Checked/).waitFor();

    await expect(page.getByLabel('Title')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('combobox', { name: 'Category' })).toBeInViewport({ ratio: 1 });
  });

  test('a focused field stays in view when the keyboard takes its room', async ({ page }) => {
    await open(page, '/generate');
    await page.getByRole('radio', { name: 'Wi-Fi' }).click();
    await page.getByLabel('Password').focus();

    await page.setViewportSize({ width: 320, height: 310 });

    await expect(page.getByLabel('Password')).toBeInViewport({ ratio: 1 });
  });
});

test('the header clears the notch', async ({ page }) => {
  await open(page, '/settings');

  expect((await button(page, 'Back').boundingBox()).y).toBeGreaterThanOrEqual(47);
});

test.describe('with large text on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 });

  test('a full note scrolls to its end while the code stays scannable', async ({ page }) => {
    const note = 'Take the lift to the third floor. '.repeat(6).slice(0, 200);
    const categories = { Travel: [{ title: 'Hotel', ...QR }] };
    await open(page, '/story/Trip', { categories, stories: { Trip: [['Hotel', note]] } });
    // A browser has no system text size, so the text is doubled here.
    await page.addStyleTag({ content: '.pager [dir] { zoom: 2 }' });
    const { y: footerTop } = await button(page, /Show all scenes/).boundingBox();

    await page.mouse.move(160, footerTop - 40);
    await page.mouse.wheel(0, 2000);

    const noteBottom = () =>
      page.getByText(note).evaluate((node) => node.getBoundingClientRect().bottom);
    await expect.poll(noteBottom).toBeLessThan(footerTop);
    expect(await readScreen(page)).toBe(QR.payload);
  });
});
