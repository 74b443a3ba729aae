import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { refuse, takeASecond } from '../fakes/fakeStorage';
import {
  button,
  currentRoute,
  field,
  launch,
  pressBack,
  swipeBack,
  tap,
  text,
  type,
  wait,
} from '../support/app';
import { scan } from '../support/camera';

const SCRAPBOOK = {
  categories: { Travel: ['Flight', 'Train'] },
  stories: { Trip: ['Flight', 'Train'] },
};
const UNTIL_WRITTEN_MS = 2000;

async function openSlowly(route) {
  const phone = await launch({ route, ...SCRAPBOOK });
  phone.storage.beforeWrite = () => takeASecond().then(takeASecond);
  return phone;
}

describe('while a note is being saved', () => {
  beforeEach(async () => {
    await openSlowly('/story/Trip/edit');
    await tap(/^Scene 1/);
    await type('Note', 'Gate 4');
    await tap('Save');
  });

  test.each([
    ['Cancel', () => tap('Cancel')],
    ['a tap outside', () => tap('Dismiss')],
    ['the back button', pressBack],
    ['the back swipe', swipeBack],
  ])('its dialog says so, and stays through %s', async (_, leave) => {
    await leave();

    expect(button('Saving…')).toBeOnTheScreen();
  });

  test('nothing more can be typed, and so lost', () => {
    expect(field('Note').props.readOnly).toBe(true);
  });
});

test('scenes that are being added cannot be "discarded"', async () => {
  const phone = await openSlowly('/story/Trip/edit');
  await tap('Add Scene');
  await tap(/^Train/, 'checkbox');

  await tap('Add 1 scene');
  await pressBack();

  expect(phone.alert).toBeNull();
});

test('going back during a save does not take a screen too many', async () => {
  await openSlowly('/category/Travel');
  await act(() => router.navigate('/scan'));
  await scan({ format: 'qr', payload: 'ticket' });

  await tap('Save');
  await pressBack();
  await wait(UNTIL_WRITTEN_MS);
  await tap('Close');

  expect(currentRoute()).toBe('/category/Travel');
});

test("the keyboard's Done, pressed twice, creates one story", async () => {
  const phone = await openSlowly('/edit-stories');
  await tap('New Story');
  await type('Name', 'Lisbon');

  const { onSubmitEditing } = field('Name').props;
  await act(() => {
    onSubmitEditing();
    onSubmitEditing();
  });
  await wait(3 * UNTIL_WRITTEN_MS);

  expect(phone.storage.stored('stories')).toHaveLength(2);
});

test('"Couldn\'t save" goes when a retry works', async () => {
  const phone = await launch({ route: '/story/Trip/edit', ...SCRAPBOOK });
  await tap(/^Scene 1/);
  await type('Note', 'Gate 4');
  phone.storage.beforeWrite = refuse;
  await tap('Save');

  phone.storage.beforeWrite = null;
  await tap('Save');

  expect(text(/Couldn't save/)).toBeNull();
});
