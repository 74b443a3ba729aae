export const THINNEST_RELIABLE_POINTS = 1;
const TURN_BELOW_POINTS = 1.5;
const SMALL_SHARE = 0.6;

// How to show a drawing in a space, in points. Each module is a whole number of device pixels,
// since readers fail on bars that fall between them. Null when even one pixel is too much.
export function fitDrawing(drawing, space, { pixelRatio, mayTurn = true, isSmall = false }) {
  const pixelsAcross = (width, height) =>
    Math.floor(Math.min((space.width * pixelRatio) / width, (space.height * pixelRatio) / height));
  const upright = pixelsAcross(drawing.width, drawing.height);
  const turned = pixelsAcross(drawing.height, drawing.width);

  const isTurned = mayTurn && upright / pixelRatio < TURN_BELOW_POINTS && turned > upright;
  const largest = isTurned ? turned : upright;
  if (largest < 1) return null;

  const pixels = isSmall ? Math.round(largest * SMALL_SHARE) : largest;
  return { moduleSize: pixels / pixelRatio, isTurned };
}

// For pictures that are only looked at, never scanned.
export function squeezeDrawing(drawing, space) {
  const moduleSize = Math.min(space.width / drawing.width, space.height / drawing.height);
  return { moduleSize, isTurned: false };
}
