import { screen } from '@testing-library/react-native';
import { LIGHT } from '../../constants/colors';
import { findCode } from '../../store/selectors';
import {
  answerAlert,
  button,
  currentRoute,
  launch,
  longPress,
  pressBack,
  restart,
  swipeLeft,
  tap,
  text,
  type,
} from '../support/app';
import { bringIn, picture, qr } from '../support/importing';
import { editListOrder } from '../support/lists';
import { readShownCode } from '../support/shownCode';
import { onDisk } from '../support/store';

const SCRAPBOOK = {
  categories: { Cards: ['Gym', 'Shop', 'Zoo'], Travel: [{ title: 'Bus', note: 'PIN 4821' }] },
  stories: { Trip: ['Bus', ['Bus', 'Front door']] },
};

const openAt = (route) => launch({ route, ...SCRAPBOOK });

test.each([
  ['the viewer', '/code/Gym', () => tap('More')],
  ['a long press', '/category/Cards', () => longPress('Gym, QR')],
  ['edit mode', '/category/Cards', () => tap('Edit').then(() => tap('More for Gym'))],
])('More has the same choices from %s', async (_, route, openMenu) => {
  await openAt(route);

  await openMenu();

  const choices = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(choices).toEqual([
    'Dismiss',
    'Rename',
    'Move to…',
    'Add to Story',
    'Pin',
    'Replace Code',
    'Delete',
  ]);
});

describe('in the viewer', () => {
  async function deleteShownCode() {
    await tap('More');
    await tap('Delete');
    await answerAlert('Delete');
  }

  test('deleting a code shows the next', async () => {
    await openAt('/code/Shop');

    await deleteShownCode();

    expect(await readShownCode()).toBe('text of Zoo');
  });

  test("deleting a category's only code goes back", async () => {
    await openAt('/category/Travel');
    await tap('Bus, QR');

    await deleteShownCode();

    expect(currentRoute()).toBe('/category/Travel');
  });

  test('a moved code stays on show', async () => {
    await openAt('/code/Gym');

    await tap('More');
    await tap('Move to…');
    await tap('Travel, 1 code');

    expect(await readShownCode()).toBe('text of Gym');
  });

  test.each([
    ['Cancel', () => tap('Cancel')],
    ['the back button', pressBack],
  ])("%s leads from a new category's name back to the list", async (_, cancel) => {
    await openAt('/code/Gym');
    await tap('More');
    await tap('Move to…');
    await tap('New category…');

    await cancel();

    expect(button('Travel, 1 code')).toBeOnTheScreen();
  });

  test('the code that was swiped to is the one replaced from a picture', async () => {
    const phone = await openAt('/code/Gym');
    await swipeLeft();

    await tap('More');
    await tap('Replace Code');
    await bringIn([picture('IMG_1.png', qr('advert'), qr('new card'))], 'Picture');
    await tap('new card, QR');
    await tap('Replace');

    expect(await readShownCode()).toBe('new card');
    expect(findCode(onDisk(phone.storage), 'Shop').payload).toBe('new card');
  });

  test('a code that cannot be saved replaces nothing', async () => {
    await openAt('/code/Gym');

    await tap('More');
    await tap('Replace Code');
    await bringIn([picture('IMG_1.png', { format: 'code93', payload: 'AB-93' })], 'Picture');

    expect(text('This format can be read but not saved')).toBeOnTheScreen();
  });

  test('a note written in Details shows under the code', async () => {
    await openAt('/code/Gym');

    await tap('Details');
    await tap('Add Note');
    await type('Note', 'Member 204');
    await tap('Save');

    expect(text('Member 204')).toBeOnTheScreen();
  });

  test('a colour chosen in Details is that of the pin', async () => {
    await launch({ categories: { Cards: [{ title: 'Gym', pinned: true, color: 'red' }] } });

    await tap('Gym');
    await tap('Details');
    await tap('Colour');
    await tap('Teal', 'radio');
    await tap('Close');

    expect(button('Gym')).toHaveStyle({ backgroundColor: LIGHT.tealTint });
  });
});

test("the player shows a code's note only where the scene has none", async () => {
  await openAt('/story/Trip');
  expect(text('PIN 4821')).toBeOnTheScreen();

  await swipeLeft();
  expect(text('PIN 4821')).toBeNull();
});

describe('two selected codes', () => {
  beforeEach(async () => {
    await openAt('/category/Cards');
    await tap('Edit');
    await tap('Zoo, QR', 'checkbox');
    await tap('Gym, QR', 'checkbox');
  });

  test('move together', async () => {
    await tap('Move to…');
    await tap('Travel, 1 code');

    expect(editListOrder()).toEqual(['Shop']);
  });

  test('join a story together', async () => {
    await tap('Add to Story');
    await tap('Trip, 2 scenes');
    await restart({ route: '/story/Trip/edit' });

    expect(editListOrder()).toEqual(['Bus', 'Bus', 'Gym', 'Zoo']);
  });

  test('can start a new story', async () => {
    await tap('Add to Story');
    await tap('New story…');
    await type('Name', 'Saturday');
    await tap('Create');
    await tap('Back');

    expect(button('Saturday, 2 scenes')).toBeOnTheScreen();
  });
});
