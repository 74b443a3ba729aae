import { refuse, takeASecond } from '../fakes/fakeStorage';
import {
  button,
  currentRoute,
  pickOption,
  pressBack,
  restart,
  tap,
  tapQuickly,
  text,
  type,
  wait,
} from '../support/app';
import { scan, scanToSave } from '../support/camera';
import { undrawnCodes } from '../support/encoder';

const TICKET = { format: 'qr', payload: 'ticket' };

const pickCategory = (id) => pickOption('Category', id);

const savedCodes = (phone) => phone.storage.stored('codes');

describe('saving', () => {
  test('the very first code takes one tap', async () => {
    await scanToSave(TICKET, { documents: {} });

    await tap('Save');
    await restart();

    expect(button('My codes, 1 code')).toBeOnTheScreen();
  });

  test('keeps the payload exactly', async () => {
    const payload = ' a%20b%2525 &?#/\r\n"<svg>😀 ';
    const phone = await scanToSave({ format: 'qr', payload });

    await tap('Save');

    expect(savedCodes(phone)).toMatchObject([{ payload, format: 'qr', source: 'scanned' }]);
  });

  test('keeps a UPC-A as UPC-A', async () => {
    const code = { format: 'upca', payload: '012345678905' };
    const phone = await scanToSave(code);

    await tap('Save');

    expect(savedCodes(phone)).toMatchObject([code]);
  });

  test('with a double tap saves once', async () => {
    const phone = await scanToSave(TICKET);
    phone.storage.beforeWrite = takeASecond;

    await tapQuickly('Save');
    await tap('Saving…');
    await wait(8000);

    expect(savedCodes(phone)).toHaveLength(1);
  });

  test('leads to a viewer whose way back skips the form and the camera', async () => {
    await scanToSave(TICKET);
    await type('Title', 'Edited');
    await tap('Save');

    await pressBack();

    expect(currentRoute()).toBe('/');
  });

  test('that fails says so', async () => {
    const phone = await scanToSave(TICKET);
    phone.storage.beforeWrite = refuse;

    await tap('Save');

    expect(text("Couldn't save — try again")).toBeOnTheScreen();
  });

  test('that fails keeps what was typed for another try', async () => {
    const phone = await scanToSave(TICKET);
    await type('Title', 'Concert');
    phone.storage.beforeWrite = refuse;
    await tap('Save');

    phone.storage.beforeWrite = null;
    await tap('Save');

    expect(savedCodes(phone)).toMatchObject([{ title: 'Concert' }]);
  });

  test('into a full scrapbook names the cause', async () => {
    await scanToSave(TICKET, { categories: { Big: undrawnCodes(880, 2000) } });

    await tap('Save');

    expect(text(/no room for more codes/)).toBeOnTheScreen();
  });
});

describe('a duplicate', () => {
  const savedAs = (format) => ({ categories: { Cards: [{ title: 'Zoo', ...TICKET, format }] } });

  test('names the earlier code', async () => {
    await scanToSave(TICKET, savedAs('qr'));

    expect(text("Already saved as 'Zoo'")).toBeOnTheScreen();
  });

  test('names the other format when that is what differs', async () => {
    await scanToSave(TICKET, savedAs('aztec'));

    expect(text("Already saved as 'Zoo', but as Aztec")).toBeOnTheScreen();
  });

  test('can be saved all the same', async () => {
    const phone = await scanToSave(TICKET, savedAs('qr'));

    await tap('Save');

    expect(savedCodes(phone)).toHaveLength(2);
  });
});

describe("a code that can't be redrawn", () => {
  const WRONG_CHECK_DIGIT = { format: 'ean13', payload: '2001234567890' };

  test('comes with advice to keep the original', async () => {
    await scanToSave(WRONG_CHECK_DIGIT);

    expect(text(/Keep the original/)).toBeOnTheScreen();
  });

  test('is stored all the same', async () => {
    const phone = await scanToSave(WRONG_CHECK_DIGIT);

    await tap('Save');

    expect(savedCodes(phone)).toMatchObject([WRONG_CHECK_DIGIT]);
  });
});

describe('a text of over 2,000 characters', () => {
  const payload = 'a'.repeat(2001);

  test('is refused with that reason', async () => {
    await scanToSave({ format: 'qr', payload });

    expect(text(/over 2,000 characters/)).toBeOnTheScreen();
  });

  test('is still copied whole', async () => {
    const phone = await scanToSave({ format: 'qr', payload });

    await tap('Copy');

    expect(phone.copied.text).toBe(payload);
  });
});

test('Save and Scan Next files a stack of cards in one category', async () => {
  const phone = await scanToSave(TICKET, { categories: { Travel: ['Flight'], Cards: [] } });
  await pickCategory('Cards');

  await tap('Save and Scan Next');
  await wait(1000);
  await scan({ format: 'qr', payload: 'second' });
  await tap('Save');

  expect(savedCodes(phone).map(({ categoryId }) => categoryId)).toEqual([
    'Travel',
    'Cards',
    'Cards',
  ]);
});
