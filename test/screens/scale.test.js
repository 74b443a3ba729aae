import { fireEvent, screen } from '@testing-library/react-native';
import { button, launch, swipeLeft, tap, text, wait } from '../support/app';
import { undrawnCodes, watchEncoder } from '../support/encoder';
import { readShownCode } from '../support/shownCode';
import { layOutList } from '../support/lists';

// Each payload starts with its code's number.
const numbersOf = (payloads) => payloads.map((payload) => parseInt(payload, 10));

async function openLarge(route, codes = undrawnCodes(1000)) {
  const encoded = watchEncoder();
  const scenes = codes.slice(0, 200).map((code) => code.title);
  await launch({ route, categories: { Big: codes }, stories: { Long: scenes } });
  return () => numbersOf(encoded());
}

describe('a category of 1,000 codes', () => {
  test('shows a screenful of rows before anything is encoded', async () => {
    const encoded = await openLarge('/category/Big');

    expect(screen.getAllByRole('button', { name: /^Code / })).toHaveLength(13);
    expect(encoded()).toEqual([]);
  });

  test('draws thumbnails for the visible rows only', async () => {
    const encoded = await openLarge('/category/Big');

    // The first cell is the empty heading.
    await layOutList({ visibleCells: 5 });
    await wait(1000);

    expect(encoded()).toEqual([1, 2, 3, 4]);
  });

  test('draws one thumbnail a frame', async () => {
    const encoded = await openLarge('/category/Big');

    await layOutList({ visibleCells: 5 });
    await wait(20);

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

    expect(encoded()).toEqual([8, 7, 9]);
  });

  test('mounts only the nearby pages', async () => {
    await openLarge('/code/Code-500');

    expect(screen.getByTestId('pager').children).toHaveLength(31);
  });

  test('pages on past the pages that were mounted first', async () => {
    await openLarge('/code/Code-500');

    for (let count = 0; count < 20; count += 1) await swipeLeft();

    expect(text('520 / 1,000')).toBeOnTheScreen();
    expect(await readShownCode()).toMatch(/^520 /);
  });

  test('steps back past the pages that were mounted first', async () => {
    await openLarge('/code/Code-500');

    for (let count = 0; count < 20; count += 1) await tap('Previous code');

    expect(await readShownCode()).toMatch(/^480 /);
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

  test('does not freeze to draw a very long neighbour ahead', async () => {
    const encoded = await openLarge('/story/Long', undrawnCodes(200, 400));

    await wait(1000);

    expect(encoded()).toEqual([1]);
  });

  test('draws thumbnails for the scenes in view in its editor', async () => {
    const encoded = await openLarge('/story/Long/edit');

    // The first cell holds the story's name.
    await layOutList({ visibleCells: 4 });
    await wait(1000);

    expect(encoded()).toEqual([1, 2, 3]);
  });
});
