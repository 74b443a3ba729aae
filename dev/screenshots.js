// Takes the README's pictures from the preview.
import { button, open, test } from '../test/browser/preview';
import { SAMPLE_SCRAPBOOK } from './samples/sampleScrapbook';

const THUMBNAILS_MS = 1000;
const STORY = '/story/Weekend-in-Portugal';
const PICTURES = [
  { name: 'home', route: '/', control: 'Quick Scan', colorScheme: 'light' },
  { name: 'story-editor', route: `${STORY}/edit`, control: 'Play', colorScheme: 'dark' },
  { name: 'story-player', route: STORY, control: 'Next scene', colorScheme: 'light' },
  { name: 'category', route: '/category/Travel', control: 'Edit', colorScheme: 'dark' },
];

test.use({ deviceScaleFactor: 2 });

for (const { name, route, control, colorScheme } of PICTURES) {
  test(name, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await open(page, route, { documents: SAMPLE_SCRAPBOOK });
    await button(page, control).waitFor();
    await page.waitForTimeout(THUMBNAILS_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png`, style: '.tab { opacity: 0 }' });
  });
}
