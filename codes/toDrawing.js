// Widths of dark and light in turn, starting with dark.
function runsInRow(modules, start, end) {
  const runs = [0];
  let shade = 1;
  for (let index = start; index < end; index += 1) {
    if (modules[index] === shade) runs[runs.length - 1] += 1;
    else runs.push(1);
    shade = modules[index];
  }
  return runs;
}

// bwip-js gives a bar code as widths, and any other as a grid of modules.
function rowsOf({ sbs: barsAndSpaces, pixs: modules, pixx: columns }) {
  // A space after the last bar belongs to the quiet zone.
  if (barsAndSpaces) {
    return [barsAndSpaces.length % 2 === 0 ? barsAndSpaces.slice(0, -1) : barsAndSpaces];
  }

  return Array.from({ length: modules.length / columns }, (_, row) =>
    runsInRow(modules, row * columns, (row + 1) * columns),
  );
}

// A drawing is one SVG path, measured in modules. It is stroked as thick as a row is high, and
// `width` and `height` include the quiet zone.
export function toDrawing(symbol, { quietZone, rowHeight }) {
  const rows = rowsOf(symbol);
  const width = rows[0].reduce((total, run) => total + run, 2 * quietZone);
  const height = rows.length * rowHeight + 2 * quietZone;
  const path = rows
    .map((runs, row) => {
      const steps = runs.map((run, index) => (index % 2 === 0 ? `h${run}` : `m${run} 0`));
      return `M${quietZone} ${quietZone + (row + 0.5) * rowHeight}${steps.join('')}`;
    })
    .join('');

  return {
    path,
    rowHeight,
    width,
    height,
    get svg() {
      return (
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">` +
        `<rect width="${width}" height="${height}" fill="#fff"/>` +
        `<path d="${path}" stroke="#000" stroke-width="${rowHeight}"/></svg>`
      );
    },
  };
}
