import { screen } from '@testing-library/react-native';
import {
  button,
  currentRoute,
  launch,
  pressBack,
  setAppState,
  swipeLeft,
  swipeRight,
  tap,
  text,
  wait,
} from '../support/app';
import { undrawnCodes, watchEncoder } from '../support/encoder';
import { readShownCode, shownSize } from '../support/shownCode';

// The Code Viewer and the Story Player show a code in the same way.
describe.each([
  ['the Code Viewer', '/code/Card'],
  ['the Story Player', '/story/Trip'],
])('%s', (_, route) => {
  const show = (code) =>
    launch({
      route,
      categories: { Cards: [{ title: 'Card', ...code }] },
      stories: { Trip: ['Card'] },
    });

  test('keeps the screen bright and awake', async () => {
    const phone = await show();

    expect(phone).toMatchObject({ isBright: true, isAwake: true });
  });

  test.each([
    ['Close', () => tap('Close')],
    ['the back button', pressBack],
    ['the app switcher', () => setAppState('inactive')],
    ['the background', () => setAppState('background')],
  ])('restores the screen on leaving by %s', async (way, leave) => {
    const phone = await show();

    await leave();

    expect(phone).toMatchObject({ isBright: false, isAwake: false });
  });

  test('brightens again on return from the background', async () => {
    const phone = await show();

    await setAppState('background');
    await setAppState('active');

    expect(phone.isBright).toBe(true);
  });

  test("shows a bar code's text underneath, without its GS1 mark", async () => {
    await show({ format: 'code128', payload: '\u001d10AB12' });

    expect(text('10AB12')).toBeOnTheScreen();
  });

  test("keeps a QR code's text to itself", async () => {
    await show({ payload: 'WIFI:S:Guest;P:hunter2;;' });

    expect(text(/hunter2/)).toBeNull();
  });

  test('turns a long bar code', async () => {
    await show({ format: 'code128', payload: 'a'.repeat(30) });

    expect(shownSize().height).toBeGreaterThan(shownSize().width);
  });

  test('switches to a smaller size and back', async () => {
    await show();
    const full = shownSize().width;

    await tap('Show smaller');
    expect(shownSize().width).toBeLessThan(full * 0.7);

    await tap('Show full size');
    expect(shownSize().width).toBe(full);
  });

  test("shows the text of a code that it can't redraw", async () => {
    await show({ format: 'ean13', payload: '2001234567890' });

    expect(text("Can't redraw")).toBeOnTheScreen();
    expect(text('2001234567890')).toHaveStyle({ fontSize: 30 });
    expect(screen.queryByRole('img')).toBeNull();
  });

  test('says so rather than squeeze a code that has more bars than the screen has pixels', async () => {
    await show({ format: 'code128', payload: 'a'.repeat(290) });

    expect(text(/too long for this screen/)).toBeOnTheScreen();
  });

  test('appears before a very long code is encoded', async () => {
    const [{ payload }] = undrawnCodes(1, 900);
    const encoded = watchEncoder();

    await show({ payload });
    expect(text('Card')).toBeOnTheScreen();
    expect(encoded()).toEqual([]);

    await wait(100);
    expect(await readShownCode()).toBe(payload);
  });
});

describe('the Code Viewer', () => {
  const open = (id) =>
    launch({ route: `/code/${id}`, categories: { Cards: ['Gym', 'Shop'], Travel: ['Flight'] } });

  test('pages backwards too', async () => {
    await open('Shop');

    await swipeRight();

    expect(await readShownCode()).toBe('text of Gym');
  });

  test('pages without a swipe', async () => {
    await open('Gym');

    await tap('Next code');

    expect(await readShownCode()).toBe('text of Shop');
  });

  test('gives the text, format and date of the code that was swiped to', async () => {
    await open('Gym');

    await swipeLeft();
    await tap('Details');

    expect(text('text of Shop')).toBeOnTheScreen();
    expect(text('QR')).toBeOnTheScreen();
    expect(text(/^Scanned on .*2027/)).toBeOnTheScreen();
  });

  test('copies from the details', async () => {
    const phone = await open('Gym');

    await tap('Details');
    await tap('Copy');

    expect(phone.copied.text).toBe('text of Gym');
  });

  test("stays open when Android's back button closes the details", async () => {
    await open('Gym');
    await tap('Details');

    await pressBack();

    expect(button('Copy')).toBeNull();
    expect(currentRoute()).toBe('/code/Gym');
  });
});
