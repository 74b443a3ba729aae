import { CAMERA, DARK, LIGHT, PAPER, TINTS } from '../constants/colors';

const WCAG_AA = 4.5;
const SURFACES = ['page', 'card', 'field'];
const GROUNDS_BY_TEXT = {
  text: [...SURFACES, 'accentTint'],
  quiet: [...SURFACES, 'accentTint'],
  accent: [...SURFACES, 'accentTint'],
  danger: ['card', 'dangerTint'],
  caution: ['card', 'cautionTint'],
  ...Object.fromEntries(TINTS.map((tint) => [tint, [...SURFACES, `${tint}Tint`]])),
  onAccent: ['accentFill'],
};

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.entries({ LIGHT, DARK, PAPER, CAMERA }))(
  'text in %s meets WCAG AA',
  (_, colors) => {
    const pairs = Object.entries(GROUNDS_BY_TEXT).flatMap(([text, grounds]) =>
      grounds.map((ground) => ({ text, ground, ratio: contrast(colors[text], colors[ground]) })),
    );

    expect(pairs.filter(({ ratio }) => ratio < WCAG_AA)).toEqual([]);
  },
);
