const ECI = 241;
const BASE_256 = 231;
const LONG_RUN = 250;

function lengthField(length) {
  if (length < LONG_RUN) return [length];
  return [LONG_RUN - 1 + Math.floor(length / LONG_RUN), length % LONG_RUN];
}

// ISO/IEC 16022 scrambles each Base 256 value by its position in the symbol, counted from 1.
function scramble(value, position) {
  return (value + ((149 * position) % 255) + 1) % 256;
}

// Data Matrix codewords that hold these bytes as one Base 256 run, after an optional charset
// marker. Left to choose its own modes for text beyond ASCII, bwip-js sometimes writes an empty
// run, which means "up to the end" and garbles everything after it.
export function dataMatrixCodewords(bytes, charset) {
  const opening = charset ? [ECI, charset + 1, BASE_256] : [BASE_256];
  const run = [...lengthField(bytes.length), ...bytes];
  return [...opening, ...run.map((value, index) => scramble(value, opening.length + index + 1))];
}
