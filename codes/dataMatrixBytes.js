const FNC1 = 232;
const ECI = 241;
const BASE_256 = 231;
const LONG_RUN = 250;

function markerCodewords(eci) {
  if (eci < 127) return [ECI, eci + 1];
  if (eci < 16383) return [ECI, Math.floor((eci - 127) / 254) + 128, ((eci - 127) % 254) + 1];
  const rest = eci - 16383;
  return [
    ECI,
    Math.floor(rest / 64516) + 192,
    (Math.floor(rest / 254) % 254) + 1,
    (rest % 254) + 1,
  ];
}

function lengthField(length) {
  if (length < LONG_RUN) return [length];
  return [LONG_RUN - 1 + Math.floor(length / LONG_RUN), length % LONG_RUN];
}

// ISO/IEC 16022 scrambles each Base 256 value by its position in the symbol, counted from 1.
function scramble(value, position) {
  return (value + ((149 * position) % 255) + 1) % 256;
}

// Data Matrix codewords that hold each run of bytes in Base 256, after its charset marker if it
// has one. Left to choose its own modes for bytes beyond ASCII, bwip-js sometimes writes an empty
// run, which means "up to the end" and garbles everything after it.
export function dataMatrixCodewords(runs, isGs1) {
  const codewords = isGs1 ? [FNC1] : [];
  for (const { eci, bytes } of runs) {
    if (eci !== undefined) codewords.push(...markerCodewords(eci));
    if (bytes === '') continue;

    codewords.push(BASE_256);
    const values = [
      ...lengthField(bytes.length),
      ...Array.from(bytes, (byte) => byte.charCodeAt(0)),
    ];
    for (const value of values) codewords.push(scramble(value, codewords.length + 1));
  }
  return codewords;
}
