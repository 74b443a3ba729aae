import { useState } from 'react';

const REACH = 15;
const MARGIN = 3;

// The pager mounts every child, so it is given only the pages around the current one. The window
// moves on a jump out of it, or on `settle` near its edge, but never under a finger.
export function usePagerWindow(pages, index) {
  const [centre, setCentre] = useState(index);
  const drift = Math.abs(index - centre);
  if (drift > REACH) setCentre(index);

  const length = 2 * REACH + 1;
  const start = Math.max(0, Math.min(centre - REACH, pages.length - length));

  function settle() {
    if (drift > REACH - MARGIN) setCentre(index);
  }

  return { start, windowPages: pages.slice(start, start + length), settle };
}
