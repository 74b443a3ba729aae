import { screen } from '@testing-library/react-native';
import { takeASecond } from '../fakes/fakeStorage';
import {
  answerAlert,
  button,
  launch,
  swipeBack,
  tap,
  tapQuickly,
  type,
  wait,
} from '../support/app';
import { scan } from '../support/camera';
import { bringIn, picture, qr } from '../support/importing';
import { editListOrder } from '../support/lists';

const categories = { Travel: ['Flight', 'Train'], Stay: ['Hotel'], Empty: [] };
const stories = { Trip: ['Flight', ['Train', 'Coach 4'], 'Hotel'], Other: [] };

const pick = (title) => tap(new RegExp(`^${title}`), 'checkbox');

async function startAdding(story) {
  const phone = await launch({ route: `/story/${story}/edit`, categories, stories });
  await tap('Add Scene');
  return phone;
}

test('groups the codes under the categories that have some', async () => {
  await startAdding('Other');

  const headings = screen.getAllByRole('heading').map(({ children }) => children.join(''));
  expect(headings).toEqual(['Add Scene', 'Travel', 'Stay']);
});

test('adds codes in the order picked', async () => {
  await startAdding('Other');

  await pick('Hotel');
  await pick('Flight');
  await tap('Add 2 scenes');

  expect(editListOrder()).toEqual(['Hotel', 'Flight']);
});

test('renumbers the picks when one is taken back', async () => {
  await startAdding('Other');

  await pick('Hotel');
  await pick('Flight');
  await pick('Hotel');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/FlightQR1$/);
});

test('adds a code that the story already has', async () => {
  await startAdding('Trip');

  await pick('Flight');
  await tap('Add 1 scene');

  expect(editListOrder()).toEqual(['Flight', 'Train', 'Hotel', 'Flight']);
});

test('adds once on a double tap', async () => {
  const phone = await startAdding('Other');
  phone.storage.beforeWrite = takeASecond;

  await pick('Flight');
  await tapQuickly('Add 1 scene');
  await tap('Saving…');
  await wait(3000);

  expect(editListOrder()).toEqual(['Flight']);
});

test('asks before the picks are left behind', async () => {
  await startAdding('Other');
  await pick('Flight');

  await swipeBack();
  await answerAlert('Keep Editing');

  expect(button('Add 1 scene')).toBeOnTheScreen();
});

test('without saved codes offers to scan one, which joins the story', async () => {
  await launch({ route: '/story/Trip/edit', stories: { Trip: [] } });
  await tap('Add Scene');

  await tap('Scan');
  await scan({ format: 'qr', payload: 'Ferry' });
  await tap('Save');

  expect(editListOrder()).toEqual(['Ferry']);
});

test('keeps its picks through a search', async () => {
  await startAdding('Other');
  await pick('Train');

  await type('Search codes', 'hot');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await pick('Hotel');
  await tap('Add 2 scenes');

  expect(editListOrder()).toEqual(['Train', 'Hotel']);
});

test('Add All picks the rest of a category', async () => {
  await startAdding('Other');
  await pick('Train');

  await tap('Add All in Travel');
  await tap('Add 2 scenes');

  expect(editListOrder()).toEqual(['Train', 'Flight']);
});

test('imported codes join the story, after the picks', async () => {
  await startAdding('Other');
  await pick('Train');

  await tap('Scan or import a new code');
  await bringIn([picture('zoo.png', qr('adult'), qr('child'))]);
  await tap('Save 2 Codes');

  expect(editListOrder()).toEqual(['Train', 'Zoo 1', 'Zoo 2']);
});

describe('scanning a stack into a story', () => {
  beforeEach(async () => {
    await startAdding('Other');
    await pick('Train');
    await tap('Scan or import a new code');
    await tap('Scan & Save');
    await scan(qr('First'));
    await tap('Save and Scan Next');
  });

  test('adds the picks only once', async () => {
    await wait(1000);
    await scan(qr('Second'));
    await tap('Save');

    expect(editListOrder()).toEqual(['Train', 'First', 'Second']);
  });

  test('leaves no picks to add again when the camera is closed', async () => {
    await tap('Close');

    expect(button('Pick codes in order')).toBeDisabled();
  });
});
