import { refuse } from '../fakes/fakeStorage';
import {
  answerAlert,
  button,
  currentRoute,
  field,
  launch,
  pressBack,
  swipeBack,
  tap,
  text,
  type,
} from '../support/app';
import { readShownCode } from '../support/shownCode';
import { editListOrder } from '../support/lists';

const categories = { Travel: ['Flight', 'Train'], Stay: ['Hotel'], Empty: [] };
const stories = { Trip: ['Flight', ['Train', 'Coach 4'], 'Hotel'], Other: [] };

const open = (route = '/story/Trip/edit') => launch({ route, categories, stories });

describe('the editor', () => {
  test('follows New Story', async () => {
    await open('/');

    await tap('Add');
    await tap('New Story');
    await type('Name', 'Lisbon');
    await tap('Create');

    expect(button('Rename Lisbon')).toBeOnTheScreen();
  });

  test.each([
    ['/edit-stories', 'Trip, 3 scenes'],
    ['/story/Trip', 'Edit Story'],
  ])('is reached from %s', async (route, control) => {
    await open(route);

    await tap(control);

    expect(currentRoute()).toBe('/story/Trip/edit');
  });

  test("shows a scene's number, code title and note", async () => {
    await open();

    expect(button(/^Scene 2/)).toHaveTextContent(/2TrainCoach 4$/);
  });

  test('renames the story', async () => {
    await open();

    await tap('Rename Trip');
    await type('Name', 'Porto');
    await tap('Save');
    await tap('Back');

    expect(button('Porto, 3 scenes')).toBeOnTheScreen();
  });

  test.each([
    ['Move to Top', ['Train', 'Flight', 'Hotel']],
    ['Move to End', ['Flight', 'Hotel', 'Train']],
  ])('has %s for a scene', async (choice, order) => {
    await open();

    await tap('More for Train');
    await tap(choice);

    expect(editListOrder()).toEqual(order);
  });

  test('leads to the player', async () => {
    await open();

    await tap('Play');

    expect(await readShownCode()).toBe('text of Flight');
  });

  test('returns to the player that it came from, not to a second one', async () => {
    await open('/story/Trip');
    await tap('Edit Story');

    await tap('Play');
    await tap('Close');

    expect(currentRoute()).toBe('/');
  });
});

describe('a note', () => {
  async function write(note) {
    const phone = await open();
    await tap(/^Scene 2/);
    await type('Note', note);
    return phone;
  }

  const storedNote = (phone) => phone.storage.stored('scenes')[1].note;

  test.each(['Platform 5\n\nSeat 61', '🚆'.repeat(200), ''])('%j is saved whole', async (note) => {
    const phone = await write(note);

    await tap('Save');

    expect(storedNote(phone)).toBe(note);
  });

  test('is counted as it is typed', async () => {
    await write('Seat 61');

    expect(text('7 / 200')).toBeOnTheScreen();
  });

  test('that is too long is refused, not cut', async () => {
    await write('a'.repeat(205));

    await tap('Save');

    expect(text('5 characters over the limit of 200.')).toBeOnTheScreen();
    expect(field('Note')).toHaveDisplayValue('a'.repeat(205));
  });

  test('stays on screen when saving fails', async () => {
    const phone = await write('Seat 61');
    phone.storage.beforeWrite = refuse;

    await tap('Save');

    expect(text("Couldn't save — try again")).toBeOnTheScreen();
    expect(field('Note')).toHaveDisplayValue('Seat 61');
  });

  test.each([
    ['the back swipe', swipeBack],
    ["Android's back button", pressBack],
    ['a tap outside', () => tap('Dismiss')],
  ])('is not lost to %s without a question', async (_, leave) => {
    await write('Seat 61');

    await leave();
    await answerAlert('Keep Editing');

    expect(field('Note')).toHaveDisplayValue('Seat 61');
  });

  test('can be discarded', async () => {
    await write('Seat 61');

    await pressBack();
    await answerAlert('Discard');

    expect(button('Scene 2: Train. Coach 4')).toBeOnTheScreen();
  });
});

describe('in Edit Stories', () => {
  test('a story can be renamed', async () => {
    await open('/edit-stories');

    await tap('Rename Trip');
    await type('Name', 'Porto');
    await tap('Save');

    expect(editListOrder()).toEqual(['Porto', 'Other']);
  });

  test('a story is deleted only after a confirm', async () => {
    const phone = await open('/edit-stories');

    await tap('Delete Trip');
    expect(editListOrder()).toEqual(['Trip', 'Other']);

    await answerAlert('Delete');
    expect(phone.storage.stored('stories')).toMatchObject([{ name: 'Other', sortIndex: 0 }]);
  });

  test('deleting a story keeps its codes', async () => {
    const phone = await open('/edit-stories');

    await tap('Delete Trip');
    await answerAlert('Delete');

    expect(phone.storage.stored('codes')).toHaveLength(3);
  });
});
