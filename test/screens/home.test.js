import { refuse } from '../fakes/fakeStorage';
import { button, launch, restart, tap, text } from '../support/app';
import { readShownCode } from '../support/shownCode';
import { silenceWarnings } from '../support/store';

test('categories and stories show while there are no codes', async () => {
  await launch({ categories: { Cards: [] }, stories: { Trip: [] } });

  expect(button('Cards, 0 codes')).toBeOnTheScreen();
  expect(button('Trip, 0 scenes')).toBeOnTheScreen();
});

describe('a pinned code', () => {
  test('is one tap from launch', async () => {
    await launch({ route: '/code/Gym', categories: { Cards: ['Shop', 'Gym'] } });
    await tap('Pin to Home');

    await restart();
    await tap('Gym');

    expect(await readShownCode()).toBe('text of Gym');
  });

  test('takes the strip with it when it is the last to be unpinned', async () => {
    await launch({ categories: { Cards: [{ title: 'Gym', pinned: true }] } });

    await tap('Gym');
    await tap('Unpin from Home');
    await tap('Close');

    expect(text('Pinned')).toBeNull();
  });
});

test.each([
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

describe('storage that cannot be read', () => {
  const beforeRead = (key) => key === 'codes' && refuse();

  test('shows an error, not an empty scrapbook', async () => {
    await launch({ categories: { Cards: ['Gym'] }, beforeRead });

    expect(text("Couldn't open your scrapbook")).toBeOnTheScreen();
    expect(button('Quick Scan')).toBeNull();
  });

  test('is not written to', async () => {
    const documents = { categories: 'damaged' };
    silenceWarnings();

    const phone = await launch({ documents, beforeRead });

    expect(phone.storage.disk).toEqual(documents);
  });

  test('opens whole on Retry', async () => {
    const phone = await launch({ categories: { Cards: ['Gym'] }, beforeRead });
    phone.storage.beforeRead = null;

    await tap('Retry');

    expect(button('Cards, 1 code')).toBeOnTheScreen();
  });
});

test('data from a newer version is left alone', async () => {
  const documents = { appState: '{"schemaVersion":2}', codes: '{"a new":"shape"}' };
  const phone = await launch({ documents });

  await tap('Retry');

  expect(text('Update Stubbook to open this scrapbook')).toBeOnTheScreen();
  expect(phone.storage.disk).toEqual(documents);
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
