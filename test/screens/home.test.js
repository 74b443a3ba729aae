import { screen } from '@testing-library/react-native';
import { button, launch, longPress, restart, tap, text } from '../support/app';
import { readShownCode } from '../support/shownCode';

test('categories and stories show while there are no codes', async () => {
  await launch({ categories: { Cards: [] }, stories: { Trip: [] } });

  expect(button('Cards, 0 codes')).toBeOnTheScreen();
  expect(button('Trip, 0 scenes')).toBeOnTheScreen();
});

describe('a pinned code', () => {
  test('is one tap from launch', async () => {
    await launch({ route: '/code/Gym', categories: { Cards: ['Shop', 'Gym'] } });
    await tap('More');
    await tap('Pin');

    await restart();
    await tap('Gym');

    expect(await readShownCode()).toBe('text of Gym');
  });

  test('takes the grid with it when it is the last to be unpinned', async () => {
    await launch({ categories: { Cards: [{ title: 'Gym', pinned: true }] } });

    await longPress('Gym');
    await tap('Unpin');

    expect(text('Pinned')).toBeNull();
  });
});

describe('twelve pins', () => {
  const pins = () =>
    screen.getAllByRole('button', { name: /^Ticket/ }).map(({ props }) => props.accessibilityLabel);
  const titles = Array.from({ length: 12 }, (_, index) => `Ticket ${index + 1}`);

  beforeEach(() =>
    launch({ categories: { Cards: titles.map((title) => ({ title, pinned: true })).reverse() } }),
  );

  test('show the first nine, in the order of their numbers', () => {
    expect(pins()).toEqual(titles.slice(0, 9));
  });

  test('are all there after Show All', async () => {
    await tap('Show All');

    expect(pins()).toEqual(titles);
  });
});

test.each([
  '/review',
  '/save',
  '/code/gone',
  '/category/gone',
  '/story/gone',
  '/story/gone/edit',
  '/story/gone/add-scenes',
  '/no/such/route',
])('a link to %s leads Home', async (route) => {
  await launch({ route });

  expect(button('Quick Scan')).toBeOnTheScreen();
});

test('a crash shows an error screen that can retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await launch({ categories: { Cards: [{ title: 'Gym', pinned: true }] } });
  const { Pager } = phone;
  phone.Pager = () => {
    throw new Error('The pager broke');
  };

  await tap('Gym');
  expect(text('Something went wrong')).toBeOnTheScreen();

  phone.Pager = Pager;
  await tap('Retry');
  expect(text('Gym')).toBeOnTheScreen();
});
