import bwipjs from 'bwip-js/generic';
import { randomUUID } from 'node:crypto';

// Returns a function that lists the texts encoded since.
export function watchEncoder() {
  const raw = jest.spyOn(bwipjs, 'raw').mockClear();
  return () => raw.mock.calls.map(([{ text }]) => text);
}

// Codes titled "Code 1" and up, with payloads that no earlier test has left in the drawing cache.
export function undrawnCodes(count, length = 50) {
  const batch = randomUUID();
  return Array.from({ length: count }, (_, index) => ({
    title: `Code ${index + 1}`,
    payload: `${index + 1} ${batch}`.padEnd(length, 'x'),
  }));
}
