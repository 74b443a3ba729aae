import { screen } from '@testing-library/react-native';
import { launch, tap, text, type } from '../support/app';
import { readShownCode } from '../support/shownCode';

const categories = {
  Cafés: ['Crème (50%)', { title: 'Łódź tram', payload: 'ticket [a-z]\\' }],
  Travel: ['Straße', 'Билет 🎫', { title: 'Hotel', payload: 'BOOKING-4471' }],
  Cards: [
    'Sainsbury’s',
    { title: 'Co-op', format: 'ean13', payload: '2001234567893' },
    'ＪＲパス',
    'أحمد',
    'שָׁלוֹם',
    { title: 'Gym card', note: 'Locker 9' },
    'Cardiff bus',
  ],
};
const stories = { 'Été à Paris': [['Straße', 'Platform 5']] };

async function searchFor(query) {
  await launch({ categories, stories });
  await tap('Search');
  await type('Search codes', query);
}

const results = () =>
  screen
    .queryAllByRole('button', { name: / · / })
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);

test.each([
  ['CREME', ['Crème (50%)']],
  ['hôtel', ['Hotel']],
  ['lodz', ['Łódź tram']],
  ['strasse', ['Straße']],
  ['билет', ['Билет 🎫']],
  ['🎫', ['Билет 🎫']],
  ['booking-44', ['Hotel']],
  ['cafes', ['Crème (50%)', 'Łódź tram']],
  [' hotel  travel ', ['Hotel']],
  ['(50%', ['Crème (50%)']],
  ['[a-z]\\', ['Łódź tram']],
  ['sainsburys', ['Sainsbury’s']],
  ["sainsbury's", ['Sainsbury’s']],
  ['coop', ['Co-op']],
  ['jr', ['ＪＲパス']],
  ['احمد', ['أحمد']],
  ['שלום', ['שָׁלוֹם']],
  ['2001-2345', ['Co-op']],
  ['locker', ['Gym card']],
  ['platform', ['Straße']],
])('searching for %j finds %j', async (query, titles) => {
  await searchFor(query);

  expect(results()).toEqual(titles);
});

test('a search without results says so', async () => {
  await searchFor('.*');

  expect(text('No codes match')).toBeOnTheScreen();
});

test('a search can be cleared', async () => {
  await searchFor('hotel');

  await tap('Clear search');

  expect(text('Find a code')).toBeOnTheScreen();
});

test('a result opens the Code Viewer', async () => {
  await searchFor('hotel');

  await tap(/^Hotel/);

  expect(await readShownCode()).toBe('BOOKING-4471');
});

test('titles that start with the query come first, then those that hold it', async () => {
  await searchFor('card');

  expect(results().slice(0, 3)).toEqual(['Cardiff bus', 'Gym card', 'Sainsbury’s']);
});

test('a story is found by its name', async () => {
  await searchFor('ete');

  await tap('Été à Paris, 1 scene');

  expect(text('Platform 5')).toBeOnTheScreen();
});
