import { screen } from '@testing-library/react-native';
import { launch, tap, text, type } from '../support/app';
import { readShownCode } from '../support/shownCode';

const categories = {
  Cafés: ['Crème (50%)', { title: 'Łódź tram', payload: 'ticket [a-z]\\' }],
  Travel: ['Straße', 'Билет 🎫', { title: 'Hotel', payload: 'BOOKING-4471' }],
};

async function searchFor(query) {
  await launch({ categories });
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
