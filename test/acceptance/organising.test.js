import { screen } from '@testing-library/react-native';
import { answerAlert, button, launch, swipeLeft, tap } from '../support/app';
import { readShownCode } from '../support/shownCode';

test('Category swiping', async () => {
  await launch({ categories: { Cards: ['First', 'Second', 'Third'], Travel: ['Flight'] } });
  await tap('Cards, 3 codes');
  await tap('Second, QR');

  await swipeLeft();
  expect(await readShownCode()).toBe('text of Third');

  await swipeLeft();
  expect(await readShownCode()).toBe('text of Third');
});

test('Story order', async () => {
  await launch({
    categories: { Travel: ['C', 'A', 'B'] },
    stories: {
      Trip: [
        ['A', 'Note A'],
        ['B', 'Note B'],
        ['C', 'Note C'],
      ],
    },
  });

  await tap('Trip, 3 scenes');
  await swipeLeft();
  await swipeLeft();

  expect(await readShownCode()).toBe('text of C');
  expect(screen.getByText('Note C')).toBeOnTheScreen();
  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
});

test('Shared code deletion', async () => {
  const phone = await launch({
    categories: { Travel: ['Pass', 'Hotel'] },
    stories: { Out: ['Pass', 'Hotel'], Return: ['Pass'] },
  });
  await tap('Travel, 2 codes');
  await tap('Edit');

  await tap('More for Pass');
  await tap('Delete');
  expect(phone.alert.message).toContain('2 scenes');

  await answerAlert('Delete');
  await tap('Back');
  expect(button('Out, 1 scene')).toBeOnTheScreen();
  expect(button('Return, 0 scenes')).toBeOnTheScreen();
});

test('Category delete with move', async () => {
  await launch({ categories: { Travel: ['Flight', 'Train'], Cards: ['Gym'] } });
  await tap('Edit Categories');

  await tap('Delete Travel');
  await tap('Move 2 codes to another category');
  await tap('Cards, 1 code');

  expect(button('Cards, 3 codes')).toBeOnTheScreen();
  expect(screen.queryByText('Travel')).toBeNull();
});
