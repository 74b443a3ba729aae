import { buildScrapbook } from './buildScrapbook';
import { railTicket } from './railTicket';
import { SAMPLE_CODES } from './sampleCodes';

const sample = (format) => SAMPLE_CODES.find((code) => code.format === format);

export const SAMPLE_SCRAPBOOK = buildScrapbook({
  categories: {
    Travel: [
      { title: 'Airport parking', payload: 'https://example.org/parking/P3-77120' },
      { title: 'Flight to Lisbon', ...sample('pdf417'), pinned: true },
      { title: 'Luggage locker', ...sample('datamatrix') },
      { title: 'Tile museum', payload: 'https://example.org/tickets/8F3K-22QD?adults=2' },
      { title: 'Train to Porto', ...sample('aztec') },
      { title: 'Hotel check-in', payload: 'BOOKING 4471-0923 / 2 NIGHTS' },
      { title: 'Night train home', ...railTicket() },
    ],
    Cards: [
      { title: 'Gym card', ...sample('code128'), pinned: true },
      { title: 'Supermarket', ...sample('ean13'), pinned: true },
      { title: 'Library', ...sample('code39'), pinned: true, note: 'PIN 4821' },
      { title: 'Bakery stamps', ...sample('ean8'), pinned: true },
    ],
    Home: [
      { title: 'Guest Wi-Fi', ...sample('qr'), pinned: true },
      { title: 'Water filter', ...sample('upca') },
      { title: 'Printer ink', ...sample('upce') },
      { title: 'Floor tiles', ...sample('itf14') },
    ],
  },
  stories: {
    'Weekend in Portugal': [
      ['Airport parking', 'Car park P3. The shuttle leaves every 10 minutes.'],
      ['Flight to Lisbon', 'Gate D14 closes at 08:40\nSeat 14A'],
      ['Luggage locker', 'Lower level, beside the ticket office'],
      ['Tile museum', 'Entry at 14:30 for two. Use the side door.'],
      ['Luggage locker', 'Collect the bags by 17:30'],
      ['Train to Porto', 'Platform 5 at 18:09\nCoach 4, seat 61'],
      ['Hotel check-in', 'Ask for a room on the garden side'],
    ],
    'Saturday errands': ['Gym card', ['Library', 'Two books are due'], 'Supermarket'],
  },
});
