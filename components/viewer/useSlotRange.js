import { useState } from 'react';

const REACH = 40;

// The pages that get a slot: all of them, up to 81. Even an empty slot takes time to mount, and
// 200 already hold the screen up. So a longer list has a range that moves along while the pager is
// at rest, and at once if brisk swiping reaches its edge.
export function useSlotRange(count, index, isSettled) {
  const [centre, setCentre] = useState(index);
  if (Math.abs(index - centre) >= (isSettled ? REACH / 2 : REACH)) setCentre(index);

  const length = 2 * REACH + 1;
  const start = Math.max(0, Math.min(centre - REACH, count - length));
  return { start, end: start + length };
}
