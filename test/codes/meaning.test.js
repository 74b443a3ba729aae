import fc from 'fast-check';
import { nearestDate, readBoardingPass } from '../../codes/meaning/boardingPass';
import { kindAndFormat } from '../../codes/meaning/meaningOf';
import { readWifi, writeWifi } from '../../codes/meaning/wifi';
import { suggestTitle } from '../../codes/suggestTitle';

const ONE_LEG = 'M1SAMPLE/TRAVELLER MR EQ7K2MD AMSLISXX 0671 131Y014A0052 100';
const TWO_LEGS =
  'M2SAMPLE/TRAVELLER    EQ7K2MD AMSLISXX 0671 131Y014A0052 104>500Q7K2MD LISFNCXX   12  32Y  3C0007 100';

describe('a boarding pass', () => {
  test('is titled without its booking reference', () => {
    expect(suggestTitle({ format: 'aztec', payload: ONE_LEG })).toBe('Traveller · AMS → LIS');
  });

  test('has each of its legs read, also with spaces for zeros', () => {
    expect(readBoardingPass(TWO_LEGS).legs).toEqual([
      { from: 'AMS', to: 'LIS', flight: 'XX 671', dayOfYear: 131, seat: '14A' },
      { from: 'LIS', to: 'FNC', flight: 'XX 12', dayOfYear: 32, seat: '3C' },
    ]);
  });

  test.each([
    'M1 motorway toll pass, valid for one car and trailer until the end of May',
    ONE_LEG.replace('M1', 'M2'),
    ONE_LEG.slice(0, 50),
  ])('is not what %j is', (text) => {
    expect(readBoardingPass(text)).toBeNull();
  });

  test.each([
    [2, new Date(2026, 11, 30), new Date(2027, 0, 2)],
    [364, new Date(2027, 0, 8), new Date(2026, 11, 30)],
    [60, new Date(2028, 1, 1), new Date(2028, 1, 29)],
    [366, new Date(2028, 11, 1), new Date(2028, 11, 31)],
  ])('for day %i takes the nearest such day', (day, today, date) => {
    expect(nearestDate(day, today)).toEqual(date);
  });
});

test.each([
  [String.raw`WIFI:S:Lab\;Net;T:WPA;P:12\;34;;`, { name: 'Lab;Net', password: '12;34' }],
  ['WIFI:P:a:b;H:true;S:"abc123";;', { name: 'abc123', password: 'a:b', isHidden: true }],
  [String.raw`WIFI:S:\"quoted\";T:nopass;;`, { name: '"quoted"', security: 'nopass' }],
])('%s is the network %j', (text, network) => {
  expect(readWifi(text)).toMatchObject(network);
});

test('any Wi-Fi name and password read back as typed', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'\\;,:" \naPS😀'), minLength: 1 });
  const readsBack = fc.property(awkward, awkward, (name, password) => {
    const network = { name, password, security: 'WPA', isHidden: false };

    expect(readWifi(writeWifi(network))).toMatchObject(network);
  });

  fc.assert(readsBack, { seed: 20270108, numRuns: 500 });
});

test('a link cannot pose as another site', () => {
  const code = { format: 'qr', payload: 'https://example.org@example.net/pay' };

  expect(kindAndFormat(code)).toBe('example.net · QR');
});
