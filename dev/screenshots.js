// Takes the README's pictures from the preview.
import { button, open, pickFiles, tap, test } from '../test/browser/preview';
import { SAMPLE_SCRAPBOOK } from './samples/sampleScrapbook';

const THUMBNAILS_MS = 1000;
const STORY = '/story/Weekend-in-Portugal';

async function reviewFourTickets(page) {
  await tap(page, 'Add');
  await pickFiles(page, 'From Pictures', 'test/fixtures/files/family.png');
}

const PICTURES = [
  { name: 'home', route: '/', control: 'Quick Scan', colorScheme: 'light' },
  {
    name: 'review',
    route: '/',
    prepare: reviewFourTickets,
    control: 'Save 4 Codes',
    colorScheme: 'dark',
  },
  {
    name: 'story-player',
    route: STORY,
    prepare: (page) => tap(page, 'Next scene'),
    control: 'Start Over',
    colorScheme: 'light',
  },
  { name: 'story-editor', route: `${STORY}/edit`, control: 'Play', colorScheme: 'dark' },
];

test.use({ deviceScaleFactor: 2 });

for (const { name, route, prepare, control, colorScheme } of PICTURES) {
  test(name, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await open(page, route, { documents: SAMPLE_SCRAPBOOK });
    await prepare?.(page);
    await button(page, control).waitFor();
    await page.waitForTimeout(THUMBNAILS_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png`, style: '.tab { opacity: 0 }' });
  });
}
