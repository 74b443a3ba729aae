import { screen } from '@testing-library/react-native';
import { launch, MEDIUM_PHONE, pressBack, SMALL_PHONE, tap, text } from '../support/app';
import { shownSize } from '../support/shownCode';

const bars = (length) => ({ format: 'code128', payload: 'a'.repeat(length) });

const play = (code, { note = '', display = MEDIUM_PHONE } = {}) =>
  launch({
    route: '/story/Trip',
    display,
    categories: { Cards: [{ title: 'Card', ...code }] },
    stories: { Trip: [['Card', note]] },
  });

test.each([
  ['a Code 128 of 30 characters', bars(30)],
  ['a Code 128 of 65 characters', bars(65)],
  ['a QR code', {}],
])('a note does not shrink %s', async (_, code) => {
  await play(code);
  const withoutNote = shownSize();
  await screen.unmount();

  await play(code, { note: 'Gate 4' });

  expect(shownSize()).toEqual(withoutNote);
});

test('a tap on the code gives it the whole screen', async () => {
  await play(bars(30));
  const before = shownSize();

  await tap(/^Card/, 'img');

  expect(shownSize().height).toBeGreaterThan(before.height);
});

test.each([
  ['another tap', () => tap(/^Card/, 'img')],
  ['its close button', () => tap('Exit full screen')],
  ['the back button', pressBack],
])('the whole screen is given back on %s', async (_, leave) => {
  await play(bars(30));
  await tap(/^Card/, 'img');

  await leave();

  expect(text('1 / 1')).toBeOnTheScreen();
});

test('a code that fits only the whole screen offers that', async () => {
  await play(bars(80), { display: SMALL_PHONE });

  await tap('Show Full Screen');

  expect(shownSize().height).toBe(468);
});

test('a note comes before the text of a code that cannot be redrawn', async () => {
  await play({ format: 'ean13', payload: '2001234567890' }, { note: 'Gate 4' });

  const [first] = screen.getAllByText(/Gate 4|2001234567890/);

  expect(first).toHaveTextContent('Gate 4');
});

describe('on a small phone with text at 200%', () => {
  const NOTE = 'word '.repeat(40).trim();

  beforeEach(() => play({}, { note: NOTE, display: { ...SMALL_PHONE, fontScale: 2 } }));

  test('a code is still an inch across', () => {
    expect(shownSize().width).toBeGreaterThanOrEqual(160);
  });

  test('a note is not cut short', () => {
    expect(text(NOTE).props.numberOfLines).toBeUndefined();
  });
});
