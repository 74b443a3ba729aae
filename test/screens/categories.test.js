import { screen } from '@testing-library/react-native';
import { idOf } from '../../dev/samples/buildScrapbook';
import { refuse } from '../fakes/fakeStorage';
import { answerAlert, button, launch, swipeBack, tap, text, type } from '../support/app';
import { scan } from '../support/camera';
import { editListOrder } from '../support/lists';

const categories = { Travel: ['Flight', 'Train'], Cartões: ['Gym'], Empty: [] };
const stories = { Trip: ['Flight', 'Gym'] };

const titlesIn = (phone, categoryId) =>
  phone.storage
    .stored('codes')
    .filter((code) => code.categoryId === categoryId)
    .sort((a, b) => a.sortIndex - b.sortIndex)
    .map((code) => code.title);

test('an empty category says so', async () => {
  await launch({ route: '/category/Empty', categories });

  expect(text('No codes in this category.')).toBeOnTheScreen();
});

describe('a new category', () => {
  async function create(name) {
    await launch({ categories });
    await tap('Add');
    await tap('New Category');
    await type('Name', name);
    await tap('Create');
  }

  test('appears on Home', async () => {
    await create('Concerts 🎵');

    expect(button('Concerts 🎵, 0 codes')).toBeOnTheScreen();
  });

  test('is reported, since it may be off screen', async () => {
    await create('Concerts');

    expect(text(/^“Concerts” added/)).toBeOnTheScreen();
  });

  test.each([' CARTÕES ', 'carto\u0303es'])('named %j is refused as a twin', async (name) => {
    await create(name);

    expect(text('You already have “Cartões”.')).toBeOnTheScreen();
  });

  test('of over 40 characters is refused', async () => {
    await create('a'.repeat(42));

    expect(text('2 characters over the limit of 40.')).toBeOnTheScreen();
  });
});

describe('in Edit Categories', () => {
  const open = () => launch({ route: '/edit-categories', categories, stories });

  test('a category can be renamed, if only in case', async () => {
    await open();

    await tap('Rename Travel');
    await type('Name', 'TRAVEL');
    await tap('Save');

    expect(button('TRAVEL, 2 codes')).toBeOnTheScreen();
  });

  test("a category's icon is preset from its name", async () => {
    await open();

    await tap('Travel, 2 codes');

    expect(screen.getByRole('radio', { name: 'Plane' })).toBeChecked();
  });

  test("a category's colour and icon can be changed", async () => {
    const phone = await open();

    await tap('Travel, 2 codes');
    await tap('Teal', 'radio');
    await tap('Train', 'radio');

    expect(phone.storage.stored('categories')[0]).toMatchObject({ color: 'teal', icon: 'train' });
  });

  test('an empty category is deleted after a confirm', async () => {
    await open();

    await tap('Delete Empty');
    await answerAlert('Delete');

    expect(editListOrder()).toEqual(['Travel', 'Cartões']);
  });

  test('deleting the codes too says how many codes and scenes go', async () => {
    const phone = await open();

    await tap('Delete Travel');
    await tap('Delete 2 codes too');

    expect(phone.alert.message).toMatch(/^2 codes and 1 scene will be deleted/);
  });

  test('deleting the codes too leaves the other codes and their scenes', async () => {
    const phone = await open();

    await tap('Delete Travel');
    await tap('Delete 2 codes too');
    await answerAlert('Delete');

    expect(phone.storage.stored('codes')).toMatchObject([{ id: 'Gym' }]);
    expect(phone.storage.stored('scenes')).toMatchObject([{ codeId: 'Gym', sortIndex: 0 }]);
  });

  test('moved codes keep their order, after those already there', async () => {
    const phone = await open();

    await tap('Delete Travel');
    await tap('Move 2 codes to another category');
    await tap('Cartões, 1 code');

    expect(titlesIn(phone, idOf('Cartões'))).toEqual(['Gym', 'Flight', 'Train']);
  });

  async function emptyTravelInto(name) {
    await open();
    await tap('Delete Travel');
    await tap('Move 2 codes to another category');
    await tap('New category…');
    await type('Name', name);
    await tap('Create');
  }

  test('the codes can move to a category created on the spot', async () => {
    await emptyTravelInto('Archive');

    expect(editListOrder()).toEqual(['Cartões', 'Empty', 'Archive']);
    expect(button('Archive, 2 codes')).toBeOnTheScreen();
  });

  test('the codes cannot move to the category that is being deleted', async () => {
    await emptyTravelInto('travel');

    expect(text('Choose a different category.')).toBeOnTheScreen();
  });
});

describe("in a category's edit mode", () => {
  async function openOptions(title) {
    const phone = await launch({ route: '/category/Travel', categories, stories });
    await tap('Edit');
    await tap(`More for ${title}`);
    return phone;
  }

  test('a code can be renamed', async () => {
    const phone = await openOptions('Flight');

    await tap('Rename');
    await type('Title', 'Flight home');
    await tap('Save');

    expect(titlesIn(phone, 'Travel')).toEqual(['Flight home', 'Train']);
  });

  test('a code moves to the end of another category', async () => {
    const phone = await openOptions('Flight');

    await tap('Move to…');
    await tap('Cartões, 1 code');

    expect(titlesIn(phone, idOf('Cartões'))).toEqual(['Gym', 'Flight']);
  });

  test.each([
    ['Flight', 'removes 1 scene from'],
    ['Train', "isn't in any story"],
  ])('deleting %s warns that it %s', async (title, warning) => {
    const phone = await openOptions(title);

    await tap('Delete');

    expect(phone.alert.message).toContain(warning);
  });

  test('editing ends with the last code', async () => {
    await launch({ route: `/category/${idOf('Cartões')}`, categories });
    await tap('Edit');
    await tap('More for Gym');
    await tap('Delete');
    await answerAlert('Delete');

    await tap('Scan');
    await scan({ format: 'qr', payload: 'ticket' });
    await tap('Save');
    await tap('Close');

    expect(button('Edit')).toBeOnTheScreen();
  });

  test('the back swipe closes a sheet and leaves the screen', async () => {
    await openOptions('Flight');

    await swipeBack();

    expect(button('More for Flight')).toBeOnTheScreen();
  });

  test('cancelling a deletion keeps the code', async () => {
    await openOptions('Flight');

    await tap('Delete');
    await answerAlert('Cancel');

    expect(editListOrder()).toEqual(['Flight', 'Train']);
  });

  test('a deletion that fails says so and keeps the code', async () => {
    const phone = await openOptions('Flight');
    phone.storage.beforeWrite = (key) => key === 'appState' && refuse();

    await tap('Delete');
    await answerAlert('Delete');

    expect(text("Couldn't save — try again")).toBeOnTheScreen();
    expect(editListOrder()).toEqual(['Flight', 'Train']);
  });
});
