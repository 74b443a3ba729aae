import { toByteString } from '../../codes/content';
import { codeFromBytes } from '../../codes/readSymbol';

// An invented binary ticket: a European rail header, then bytes that follow from the `seed`.
export function railTicket(length = 412, seed = 1) {
  let state = seed;
  const nextByte = () => {
    state = (state * 48271) % 2147483647;
    return state % 256;
  };
  const header = '#UT019999000010';
  const bytes = header + toByteString(Array.from({ length: length - header.length }, nextByte));
  return codeFromBytes('aztec', bytes, { bytes });
}
