import { refuse, takeASecond } from '../fakes/fakeStorage';
import {
  answerAlert,
  button,
  currentRoute,
  field,
  launch,
  pickOption,
  pressBack,
  restart,
  swipeBack,
  tap,
  tapQuickly,
  text,
  type,
  wait,
} from '../support/app';
import { scan } from '../support/camera';
import { undrawnCodes } from '../support/encoder';

const TICKET = { format: 'qr', payload: 'ticket' };

async function scanToSave(code, options) {
  const phone = await launch({ route: '/scan', ...options });
  await scan(code);
  return phone;
}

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
  await scan({ format: 'qr', payload: 'second' });
  await tap('Save');

  expect(savedCodes(phone).map(({ categoryId }) => categoryId)).toEqual([
    'Travel',
    'Cards',
    'Cards',
  ]);
});

describe('the title', () => {
  test("of a Wi-Fi code starts as the network's name", async () => {
    await scanToSave({ format: 'qr', payload: 'WIFI:S:Guest;T:WPA;P:hunter2;;' });

    expect(field('Title')).toHaveDisplayValue('Guest');
  });

  test.each([
    ['only spaces', '   ', 'Enter a title.'],
    ['only a direction mark', '\u200e', 'Enter a title.'],
    ['endless accents', `a${'\u0301'.repeat(500_000)}`, /too many accents/],
    ['61 letters', 'a'.repeat(61), '1 character over the limit of 60.'],
  ])('of %s is refused with the reason', async (_, title, reason) => {
    const phone = await scanToSave(TICKET);

    await type('Title', title);
    await tap('Save');

    expect(text(reason)).toBeOnTheScreen();
    expect(savedCodes(phone)).toEqual([]);
  });

  test.each([
    ['  Café   Été ', 'Café Été'],
    ['🇵🇹'.repeat(60), '🇵🇹'.repeat(60)],
  ])('%j is taken as typed, less stray spaces', async (typed, title) => {
    const phone = await scanToSave(TICKET);

    await type('Title', typed);
    await tap('Save');

    expect(savedCodes(phone)).toMatchObject([{ title }]);
  });

  test('is not lost by leaving without a question', async () => {
    await scanToSave(TICKET);
    await type('Title', 'Concert');

    await swipeBack();
    await answerAlert('Keep Editing');

    expect(field('Title')).toHaveDisplayValue('Concert');
  });
});

describe('the category', () => {
  const newest = { title: 'Gym', createdAt: '2027-01-06T00:00:00.000Z' };
  const categories = { Travel: ['Flight'], Cards: [newest], Empty: [] };
  const categoryOfTicket = (phone) => savedCodes(phone).at(-1).categoryId;

  test('starts as the one last saved into', async () => {
    const phone = await scanToSave(TICKET, { categories });

    await tap('Save');

    expect(categoryOfTicket(phone)).toBe('Cards');
  });

  test('starts as the one that the scan began in', async () => {
    const phone = await launch({ route: '/category/Empty', categories });

    await tap('Scan');
    await scan(TICKET);
    await tap('Save');

    expect(categoryOfTicket(phone)).toBe('Empty');
  });

  test('can be picked', async () => {
    const phone = await scanToSave(TICKET, { categories });

    await pickCategory('Travel');
    await tap('Save');

    expect(categoryOfTicket(phone)).toBe('Travel');
  });

  test('can be created on the spot', async () => {
    await scanToSave(TICKET, { categories });

    await pickCategory('new');
    await type('New category', 'Concerts');
    await tap('Save');
    await tap('Close');

    expect(button('Concerts, 1 code')).toBeOnTheScreen();
  });

  test.each([[['new']], [['new', 'Travel', 'new']]])(
    'needs a name after picking %j',
    async (picks) => {
      await scanToSave(TICKET, { categories });

      for (const id of picks) await pickCategory(id);
      await tap('Save');

      expect(text('Enter a name.')).toBeOnTheScreen();
    },
  );

  test('needs no name after a change of mind', async () => {
    const phone = await scanToSave(TICKET, { categories });

    await pickCategory('new');
    await pickCategory('Travel');
    await tap('Save');

    expect(categoryOfTicket(phone)).toBe('Travel');
  });

  test('is the existing one when its name is typed in another case', async () => {
    const phone = await scanToSave(TICKET, { categories });

    await pickCategory('new');
    await type('New category', ' TRAVEL ');
    await tap('Save');

    expect(categoryOfTicket(phone)).toBe('Travel');
  });
});
