import { FORMATS } from '../codes/formats';

export function boxAround(corners) {
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

function isInside(box, outer) {
  return (
    box.left >= outer.left &&
    box.top >= outer.top &&
    box.left + box.width <= outer.left + outer.width &&
    box.top + box.height <= outer.top + outer.height
  );
}

// A few rows of a dense code can happen to read as a short bar code.
export function withoutMirages(finds) {
  const grids = finds.filter(({ code }) => code && !FORMATS[code.format].isLinear);
  return finds.filter(
    (find) => grids.includes(find) || !grids.some(({ box }) => isInside(find.box, box)),
  );
}

// Top to bottom, and left to right among codes that stand about level.
export function inReadingOrder(finds) {
  const rows = [];
  for (const find of [...finds].sort((a, b) => a.box.top - b.box.top)) {
    const first = rows.at(-1)?.[0].box;
    if (first && find.box.top <= first.top + first.height / 2) rows.at(-1).push(find);
    else rows.push([find]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.box.left - b.box.left));
}
