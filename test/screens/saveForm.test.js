import {
  answerAlert,
  button,
  field,
  launch,
  pickOption,
  swipeBack,
  tap,
  text,
  type,
} from '../support/app';
import { scan, scanToSave } from '../support/camera';

const TICKET = { format: 'qr', payload: 'ticket' };

const pickCategory = (id) => pickOption('Category', id);

const savedCodes = (phone) => phone.storage.stored('codes');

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
