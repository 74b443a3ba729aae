import { shortenMiddle } from '../../text/shorten';

const LONG = 'National Tile Museum, timed entry on Saturday, for Anna';

test('a text that fits is left alone', () => {
  expect(shortenMiddle(LONG, { lines: 2, lineWidthInEms: 20 })).toBe(LONG);
});

test('a text that does not fit keeps its start and its end', () => {
  expect(shortenMiddle(LONG, { lines: 1, lineWidthInEms: 10 })).toMatch(/^National.*….*Anna$/);
});

test('an emoji is never cut in two', () => {
  expect(shortenMiddle('🇵🇹'.repeat(20), { lines: 1, lineWidthInEms: 4 })).toBe('🇵🇹…🇵🇹');
});
