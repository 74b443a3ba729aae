import { button, currentRoute, launch, tap, tapQuickly, text, type } from '../support/app';
import { editListOrder } from '../support/lists';
import { readShownCode } from '../support/shownCode';

const SCRAPBOOK = {
  categories: { Travel: ['Flight', 'Train'], Cards: ['Gym', 'Shop'] },
  stories: { Trip: ['Flight', 'Train', 'Gym', 'Shop'] },
};

const openAt = (route) => launch({ route, ...SCRAPBOOK });

describe('the second half of a double tap', () => {
  test('does not choose where a deleted category goes', async () => {
    await openAt('/edit-categories');
    await tap('Delete Travel');

    await tapQuickly('Move 2 codes to another category');
    await tap('Cards, 2 codes');

    expect(text('Move to')).toBeOnTheScreen();
  });

  test('does not choose where a code goes', async () => {
    await openAt('/category/Travel');
    await tap('Edit');
    await tap('More for Flight');

    await tapQuickly('Move to…');
    await tap('Cards, 2 codes');

    expect(text('Move to')).toBeOnTheScreen();
  });

  test('does not skip the Save form', async () => {
    await openAt('/generate');
    await type('Text', 'hello');

    await tapQuickly('Save');
    await tap('Save');

    expect(currentRoute()).toBe('/save');
  });

  test('does not delete the scene that moves up', async () => {
    await openAt('/story/Trip/edit');

    await tapQuickly('Delete Flight');
    await tap('Delete Train');

    expect(editListOrder()).toEqual(['Train', 'Gym', 'Shop']);
  });

  test('does not delete the scene under a dialog', async () => {
    await openAt('/story/Trip/edit');
    await tap(/^Scene 1/);

    await tapQuickly('Save');
    await tap('Delete Gym');

    expect(editListOrder()).toHaveLength(4);
  });

  test('does not close the sheet that the first half opened', async () => {
    await openAt('/');

    await tapQuickly('Add');
    await tap('Dismiss');

    expect(button('New Story')).toBeOnTheScreen();
  });

  test('finds no alert to answer', async () => {
    const phone = await openAt('/edit-stories');

    await tapQuickly('Delete Trip');

    expect(phone.alert).toBeNull();
  });

  test('does not take a pick back', async () => {
    await openAt('/story/Trip/add-scenes');

    await tapQuickly(/^Gym/, 'checkbox');
    await tap(/^Gym/, 'checkbox');

    expect(button('Add 1 scene')).toBeOnTheScreen();
  });
});

test('quick taps on Next all count', async () => {
  await openAt('/story/Trip');

  await tapQuickly('Next scene');
  await tapQuickly('Next scene');
  await tap('Next scene');

  expect(await readShownCode()).toBe('text of Shop');
});
