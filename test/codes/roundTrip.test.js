import fc from 'fast-check';
import { drawCode } from '../../codes/drawCode';
import { payloadOf, readSvg } from '../support/readBack';

const SEED = 20270107;
const RUNS = 60;

function textOf(first, last, lengths = { minLength: 1, maxLength: 12 }) {
  const range = { min: first.codePointAt(0), max: last.codePointAt(0) };
  return fc.string({
    unit: fc.integer(range).map((point) => String.fromCodePoint(point)),
    ...lengths,
  });
}

// Encoders switch modes between runs of one kind of character, and that is where they go wrong.
const runsOf = (...kinds) =>
  fc.array(fc.oneof(...kinds), { minLength: 1, maxLength: 4 }).map((runs) => runs.join(''));

const ASCII = [
  textOf('0', '9'),
  textOf('A', 'Z'),
  textOf('a', 'z'),
  textOf(' ', '~'),
  textOf('\t', '\r'),
];
const LATIN_1 = [...ASCII, textOf('¡', 'ÿ')];
const anyText = runsOf(...LATIN_1, textOf('А', 'я'), textOf('一', '龥'), textOf('😀', '🙏'));
const digits = (minLength, maxLength) => textOf('0', '9', { minLength, maxLength });
const alone = (payloads) => payloads.map((payload) => [payload]);
// One of the ten has the right check digit, and the bare number is one digit short.
const withEachLastDigit = (numbers) =>
  numbers.map((number) => [number, ...Array.from('0123456789', (last) => number + last)]);

test.each([
  ['qr', 'QRCode', alone(anyText)],
  ['aztec', 'Aztec', alone(anyText)],
  ['pdf417', 'PDF417', alone(anyText)],
  ['datamatrix', 'DataMatrix', alone(anyText)],
  ['code128', 'Code128', alone(runsOf(...LATIN_1))],
  ['code39', 'Code39Std', alone(fc.stringMatching(/^[0-9A-Z .$/+%-]{1,20}$/))],
  ['code39', 'Code39Ext', alone(runsOf(...ASCII).map((text) => `a${text}`))],
  ['itf14', 'ITF', alone(digits(4, 20))],
  ['ean13', 'EAN13', withEachLastDigit(digits(12, 12))],
  ['ean8', 'EAN8', withEachLastDigit(digits(7, 7))],
  ['upca', 'UPCA', withEachLastDigit(digits(11, 11))],
  ['upce', 'UPCE', withEachLastDigit(fc.stringMatching(/^[01]\d{6}$/))],
])('any %s payload reads back exactly as %s, or is refused', async (format, reader, groups) => {
  let drawnCount = 0;

  const readsBackOrIsRefused = fc.asyncProperty(groups, async (payloads) => {
    for (const payload of payloads) {
      const drawing = drawCode({ format, payload });
      if (!drawing) continue;
      drawnCount += 1;
      expect(payloadOf(await readSvg(drawing, { formats: [reader] }), format)).toBe(payload);
    }
  });

  await fc.assert(readsBackOrIsRefused, { seed: SEED, numRuns: RUNS });
  // Refusing everything would also be truthful.
  expect(drawnCount).toBeGreaterThan(RUNS / 3);
});
