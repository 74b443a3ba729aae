import { expect, test as base } from '@playwright/test';
import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { payloadOf, readPicture } from '../support/readBack';

// Every test also fails on an error in the page, or on a request beyond the preview's own server.
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults = [];
    const isForeign = (url) => url.host !== new URL(baseURL).host;
    const refuse = (address) => faults.push(`Request to ${address}`);
    await page.context().route(isForeign, (route) => {
      refuse(route.request().url());
      return route.abort();
    });
    await page.context().routeWebSocket(isForeign, (socket) => refuse(socket.url()));
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));

    await runTest(page);

    expect(faults).toEqual([]);
  },
});

// Takes an outline for `buildScrapbook`, or the stored `documents` themselves.
export async function open(page, route, { documents, ...outline } = {}) {
  await page.addInitScript(
    (stored) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of Object.entries(stored)) localStorage[key] = JSON.stringify(value);
    },
    documents ?? buildScrapbook(outline),
  );
  await page.goto(route);
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const tap = (page, name) => button(page, name).click();

export async function holdUpSample(page, label) {
  await tap(page, 'Hold up a sample code');
  await tap(page.getByRole('complementary'), label);
}

export async function readScreen(page, format) {
  const read = await readPicture(await page.screenshot());
  return read && payloadOf(read, format);
}

export async function drag(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  // A finger rests for a moment before it moves.
  await page.waitForTimeout(300);
  await page.mouse.move(to.x, to.y, { steps: 30 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}

export async function centreOf(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
