import fc from 'fast-check';
import { fitDrawing } from '../../codes/fitDrawing';

const SPACE = { width: 390, height: 600 };
const fit = (drawing, options) => fitDrawing(drawing, SPACE, { pixelRatio: 3, ...options });

test('a module is a whole number of pixels on any screen', () => {
  const sizes = fc.integer({ min: 14, max: 700 });
  const options = fc.record({
    pixelRatio: fc.constantFrom(2, 2.625, 2.75, 3),
    isSmall: fc.boolean(),
  });

  const isWhole = fc.property(sizes, options, (width, screen) => {
    const pixels = fit({ width, height: 75 }, screen).moduleSize * screen.pixelRatio;
    expect(pixels).toBeCloseTo(Math.max(1, Math.round(pixels)), 9);
  });

  fc.assert(isWhole, { seed: 1 });
});

test('a code is as large as fits', () => {
  expect(fit({ width: 29, height: 29 })).toEqual({ moduleSize: 40 / 3, isTurned: false });
});

test('a wide code with thin bars turns', () => {
  expect(fit({ width: 300, height: 75 })).toEqual({ moduleSize: 2, isTurned: true });
});

test('a wide code with bars of 1.5 points stays upright', () => {
  const upright = { moduleSize: 1.5, isTurned: false };

  expect(fit({ width: 260, height: 75 }, { pixelRatio: 2 })).toEqual(upright);
});

test('a code stays upright when turning gains nothing', () => {
  expect(fit({ width: 935, height: 75 }).isTurned).toBe(false);
});

test('a code that needs more pixels than there are does not fit', () => {
  expect(fit({ width: 2000, height: 75 })).toBeNull();
});
