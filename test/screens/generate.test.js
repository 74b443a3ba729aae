import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  answerAlert,
  button,
  currentRoute,
  field,
  launch,
  pressBack,
  tap,
  text,
  type,
  wait,
} from '../support/app';
import { watchEncoder } from '../support/encoder';
import { readShownCode } from '../support/shownCode';

async function generate(payload, format = 'QR') {
  const phone = await launch({ route: '/generate' });
  await tap(format, 'radio');
  await type('Text', payload);
  return phone;
}

test('Save waits for some text', async () => {
  await launch({ route: '/generate' });

  expect(button('Save')).toBeDisabled();
});

test('what is typed is exactly what is encoded', async () => {
  const payload = '  "Café" --\n^1 😀 ';
  await generate(payload);

  await wait(300);

  expect(await readShownCode()).toBe(payload);
});

test('the keyboard may not rewrite or cut the text', async () => {
  await launch({ route: '/generate' });

  expect(field('Text').props.maxLength).toBeUndefined();
  expect(field('Text').props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
  });
});

test.each([
  ['QR', 'default'],
  ['Code 128', Platform.OS === 'ios' ? 'ascii-capable' : 'default'],
])('%s is typed on the %s keyboard', async (format, keyboardType) => {
  await generate('', format);

  expect(field('Text').props.keyboardType).toBe(keyboardType);
});

test('only the text that typing pauses on is encoded', async () => {
  const encoded = watchEncoder();
  await generate('t');

  await type('Text', 'ty');
  await type('Text', 'typed');
  await wait(300);

  expect(encoded()).toEqual(['typed']);
});

test('Save takes the current text, not that of the preview', async () => {
  const phone = await generate('old');
  await wait(300);

  await type('Text', 'new ');
  await tap('Save');
  await tap('Save');

  expect(phone.storage.stored('codes')).toMatchObject([{ payload: 'new ', source: 'generated' }]);
});

test.each([
  ['a letter that Code 128 lacks', 'Code 128', 'café', 'Remove “é”, or choose QR.'],
  [
    'a space that only looks plain',
    'Code 128',
    'a\u00a0b',
    'Remove a non-breaking space, or choose QR.',
  ],
  ['a rare invisible character', 'Code 128', 'a\u2060b', /an invisible character \(U\+2060\)/],
  ['only white space', 'QR', ' \n\t', /other than blank space/],
  ['a line break in Code 128', 'Code 128', 'a\nb', 'Remove a line break, or choose QR.'],
  [
    '81 characters of Code 128',
    'Code 128',
    'a'.repeat(81),
    /up to 80 characters. This text has 81/,
  ],
  ['2,001 characters of QR', 'QR', 'a'.repeat(2001), /up to 2,000 characters. This text has 2,001/],
  ['too many bytes', 'QR', '座'.repeat(777), /takes 2,331 bytes and a QR code holds 2,330/],
  ['a damaged character', 'QR', 'a\ufffd', /damaged or control character/],
])('%s is refused by name, without encoding', async (_, format, payload, reason) => {
  const encoded = watchEncoder();

  await generate(payload, format);
  await wait(300);

  expect(text(reason)).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
  expect(encoded()).toEqual([]);
});

describe('a Code 128 whose bars would be under a point', () => {
  beforeEach(async () => {
    await generate('a'.repeat(80), 'Code 128');
    await wait(300);
  });

  test('can be switched to QR as suggested', async () => {
    await tap('Use QR instead');

    expect(screen.getByRole('radio', { name: 'QR' })).toBeChecked();
  });

  test('can still be saved', () => {
    expect(button('Save')).toBeEnabled();
  });
});

test('a Code 128 that is wide enough once turned gets no suggestion', async () => {
  await generate('a'.repeat(40), 'Code 128');

  await wait(300);

  expect(button('Use QR instead')).toBeNull();
});

test('leaving with typed text asks first', async () => {
  await generate('hello');

  await tap('Back');
  expect(currentRoute()).toBe('/generate');

  await answerAlert('Discard');
  expect(currentRoute()).toBe('/');
});

test('the way back from the saved code skips the generator, without a question', async () => {
  const phone = await generate('hello');
  await tap('Save');
  await tap('Save');

  await pressBack();

  expect(currentRoute()).toBe('/');
  expect(phone.alert).toBeNull();
});

test.each([
  ['EAN-13', '2001234567893'],
  ['EAN-13', '0012345678905'],
  ['EAN-8', '20012342'],
  ['UPC-A', '012345678905'],
])('a valid %s such as %s can be saved as one', async (format, digits) => {
  await generate(digits, 'Code 128');

  await tap(`Use ${format}`);
  await tap('Save');
  await tap('Save');

  expect(screen.getByRole('img', { name: `${digits}, ${format} code` })).toBeOnTheScreen();
});

test('thirteen digits with a wrong check digit get a hint that does not stop the save', async () => {
  await generate('2001234567890', 'Code 128');

  expect(text(/check the digits/)).toBeOnTheScreen();
  expect(button('Save')).toBeEnabled();
});

test('an open, hidden Wi-Fi network needs no password', async () => {
  await launch({ route: '/generate' });
  await tap(/Wi-Fi/, 'radio');

  await type('Network name', 'Café; 2');
  await tap('None', 'radio');
  await tap('Hidden network', 'checkbox');

  expect(await readShownCode()).toBe(String.raw`WIFI:T:nopass;S:Café\; 2;H:true;;`);
});
