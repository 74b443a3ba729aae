import { button, launch, tap, text } from '../support/app';
import { scan } from '../support/camera';
import { qr } from '../support/importing';

const PASS = {
  format: 'aztec',
  payload: 'M1SAMPLE/TRAVELLER    EQ7K2MD AMSLISXX 0671 131Y014A0052 100',
};
const WIFI = qr(String.raw`WIFI:S:Lab\;Net;T:WPA;P:12\;34;;`);

const show = (code, route = '/code/Card') =>
  launch({
    route,
    categories: { Cards: [{ title: 'Card', ...code }] },
    stories: { Trip: ['Card'] },
  });

test.each(['/code/Card', '/story/Trip'])('%s spells a boarding pass out', async (route) => {
  await show(PASS, route);

  for (const fact of ['Traveller Sample', 'AMS', 'LIS', 'XX 671', /May/, '14A']) {
    expect(text(fact)).toBeOnTheScreen();
  }
});

test.each([
  ['a door code', qr('4821#'), '4821#'],
  ['a long number, in groups', qr('633204817755'), '6332 0481 7755'],
  ["a Wi-Fi network's name", WIFI, 'Lab;Net'],
])('%s is printed under the code', async (_, code, printed) => {
  await show(code);

  expect(text(printed)).toBeOnTheScreen();
});

test.each(['https://example.org', 'otpauth://totp/a?s=b'])(
  '%s is not printed, short as it is',
  async (payload) => {
    await show(qr(payload));

    expect(text(payload)).toBeNull();
  },
);

test('a grouped number is copied ungrouped', async () => {
  const phone = await show(qr('633204817755'));

  await tap('Details');
  await tap('Copy');

  expect(phone.copied.text).toBe('633204817755');
});

test("the player's Details copy a Wi-Fi password, as a secret", async () => {
  const phone = await show(WIFI, '/story/Trip');

  await tap('Details');
  await tap('Copy Password');

  expect(phone.copied).toEqual({ text: '12;34', isSensitive: true });
});

test('Quick Result shows a Wi-Fi password', async () => {
  await launch({ route: '/quick-scan' });

  await scan(WIFI);

  expect(text('12;34')).toBeOnTheScreen();
});

test.each([
  ['Boarding pass · Aztec', PASS],
  ['example.org · QR', qr('https://www.example.org/t/1')],
])('a row says %s', async (detail, code) => {
  await show(code, '/category/Cards');

  expect(button(`Card, ${detail}`)).toBeOnTheScreen();
});
