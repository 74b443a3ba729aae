import { fireEvent, screen } from '@testing-library/react-native';
import { button, launch, swipeBriskly, swipeLeft, tap, tapQuickly, wait } from '../support/app';
import { undrawnCodes, watchEncoder } from '../support/encoder';
import { layOutList } from '../support/lists';
import { readShownCode } from '../support/shownCode';

// Each payload starts with its code's number.
const numbersOf = (payloads) => payloads.map((payload) => parseInt(payload, 10));

async function openLarge(route, codes = undrawnCodes(1000)) {
  const encoded = watchEncoder();
  const scenes = codes.slice(0, 200).map((code) => code.title);
  await launch({ route, categories: { Big: codes }, stories: { Long: scenes } });
  return () => numbersOf(encoded());
}

describe('a category of 1,000 codes', () => {
  test('mounts only a small part of its rows', async () => {
    await openLarge('/category/Big');

    expect(screen.getAllByRole('button', { name: /^Code / }).length).toBeLessThan(100);
  });

  test('appears before anything is encoded', async () => {
    const encoded = await openLarge('/category/Big');

    expect(encoded()).toEqual([]);
  });

  test('draws thumbnails for the visible rows only', async () => {
    const encoded = await openLarge('/category/Big');

    await layOutList({ visibleCells: 4 });
    await wait(1000);

    expect(encoded()).toEqual([1, 2, 3, 4]);
  });

  test('lets taps through between two thumbnails', async () => {
    const encoded = await openLarge('/category/Big');

    await layOutList({ visibleCells: 5 });
    while (encoded().length === 0) await wait(1);

    expect(encoded()).toEqual([1]);
  });

  test('draws no thumbnail that would be too dense to make out', async () => {
    const encoded = await openLarge('/category/Big', undrawnCodes(1000, 200));

    await layOutList({ visibleCells: 5 });
    await wait(1000);

    expect(encoded()).toEqual([]);
  });

  test('drops waiting thumbnails for the opened code and its two neighbours', async () => {
    const encoded = await openLarge('/category/Big');
    await layOutList({ visibleCells: 12 });

    await fireEvent.press(button('Code 8, QR'));
    await wait(1000);

    expect(encoded().sort()).toEqual([7, 8, 9]);
  });

  test('fills only the shown page and its neighbours', async () => {
    await openLarge('/code/Code-500');
    await wait(200);

    const titles = screen.getAllByText(/^Code \d+$/, { includeHiddenElements: true });

    expect(titles.map(({ children }) => children[0])).toEqual(['Code 499', 'Code 500', 'Code 501']);
  });
});

describe.each([60, 200])('among %i scenes, every swipe moves one page', (sceneCount) => {
  beforeEach(() => openLarge('/story/Long', undrawnCodes(sceneCount, 10)));

  test('after many taps on Next', async () => {
    for (let count = 0; count < 31; count += 1) await tapQuickly('Next scene');

    await swipeLeft();

    expect(await readShownCode()).toMatch(/^33 /);
  });

  test('however briskly they follow each other', async () => {
    for (let count = 0; count < sceneCount - 2; count += 1) await swipeBriskly();

    expect(parseInt(await readShownCode(), 10)).toBe(sceneCount - 1);
  });
});

describe('a story of 200 scenes', () => {
  test('shows its first scene before the next is drawn', async () => {
    const encoded = await openLarge('/story/Long');
    expect(encoded()).toEqual([1]);

    await wait(1000);
    expect(encoded()).toEqual([1, 2]);
  });

  test('encodes nothing on a swipe', async () => {
    const encoded = await openLarge('/story/Long');
    await wait(1000);

    await swipeLeft();

    expect(await readShownCode()).toMatch(/^2 /);
    expect(encoded()).toEqual([1, 2]);
  });

  test('encodes nothing on reopening', async () => {
    const encoded = await openLarge('/story/Long');
    await wait(1000);

    await tap('Close');
    await tap('Long, 200 scenes');
    await wait(1000);

    expect(encoded()).toEqual([1, 2]);
  });

  test('draws a neighbour of 1,000 bytes ahead', async () => {
    const encoded = await openLarge('/story/Long', undrawnCodes(200, 1000));

    await wait(1000);

    expect(encoded()).toEqual([1, 2]);
  });

  test('draws nothing ahead while a swipe is under way', async () => {
    const encoded = await openLarge('/story/Long');
    await wait(1000);

    await swipeBriskly();
    await wait(1000);

    expect(encoded()).toEqual([1, 2]);
  });

  test('does not freeze to draw a very long neighbour ahead', async () => {
    const encoded = await openLarge('/story/Long', undrawnCodes(200, 1500));

    await wait(1000);

    expect(encoded()).toEqual([1]);
  });

  test('draws thumbnails for the scenes in view in its editor', async () => {
    const encoded = await openLarge('/story/Long/edit');

    await layOutList({ visibleCells: 3 });
    await wait(1000);

    expect(encoded()).toEqual([1, 2, 3]);
  });
});
