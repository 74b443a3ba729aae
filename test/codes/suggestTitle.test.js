import { numberRepeats, suggestTitle } from '../../codes/suggestTitle';

const A_29 = 'a'.repeat(29);

test.each([
  ['the first 30 characters', `${A_29}bcd`, `${A_29}b`],
  ['one line', ' Gate 4\r\n\tSeat 9 ', 'Gate 4 Seat 9'],
  ['a whole emoji', `${A_29}👨‍👩‍👧!`, `${A_29}👨‍👩‍👧`],
  ['a whole flag', `${A_29}🇵🇹🇪🇸`, `${A_29}🇵🇹`],
  ['the format, for blank text', ' \n ', 'QR'],
  ["a Wi-Fi network's name", 'WIFI:T:WPA;P:hunter2;S:Guest;;', 'Guest'],
  ['a network name without its escapes', String.raw`wifi:S:Tea\;Co\\;P:hunter2;;`, 'Tea;Co\\'],
  ['not the tail of a password', String.raw`WIFI:P:a\;S:secret;S:Guest;;`, 'Guest'],
  ['the format, for a nameless network', 'WIFI:P:hunter2;;', 'QR'],
  [
    'a one-time-password link without its key',
    'otpauth://totp/Me?secret=JBSW',
    'otpauth://totp/Me',
  ],
])('the suggested title is %s', (_, payload, title) => {
  expect(suggestTitle({ format: 'qr', payload })).toBe(title);
});

test.each([
  ['tile_museum-tickets (2).PDF', 'Tile museum tickets'],
  ['Passeio de barco.pdf', 'Passeio de barco'],
  ['美術館.png', '美術館'],
  ['Screenshot 2027-01-08 at 09.15.22.png', 'its text'],
  ['IMG_4471.PNG', 'its text'],
  ['1000004471.jpg', 'its text'],
  ['8C3448C4-4050-4591-9136-33B3B9BD5F9A.png', 'its text'],
])('a code from %s is titled %j', (fileName, title) => {
  expect(suggestTitle({ format: 'qr', payload: 'its text' }, { fileName })).toBe(title);
});

test('titles that repeat get numbers that no other title has', () => {
  expect(numberRepeats(['Zoo', 'Zoo 1', 'Zoo', 'Gym'])).toEqual(['Zoo 2', 'Zoo 1', 'Zoo 3', 'Gym']);
});
