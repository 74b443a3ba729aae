import { fitDrawing } from '../../codes/fitDrawing';
import { HEIGHT } from '../../constants/sizes';
import { TYPE } from '../../constants/typography';

const TEXT_HEIGHT = 88;
const LARGE_TEXT = 1.5;
const AMPLE_MODULE_POINTS = 3;
const MIN_CODE_SHARE = 0.45;

// Every title gets the same room, so that the code stays put from one page to the next.
export function titleSpace(fontScale) {
  const lines = fontScale > LARGE_TEXT ? 1 : 2;
  return { lines, height: Math.ceil(lines * TYPE.codeTitle.lineHeight * fontScale) };
}

// A code's size never depends on the text under it. One whose modules are ample anyway leaves a
// few lines free, and any other takes all the room that it can use.
export function fitOnPage(drawing, page, { fontScale, ...options }) {
  const height = page.height - titleSpace(fontScale).height;
  const aboveText = Math.max(page.height * MIN_CODE_SHARE, height - TEXT_HEIGHT * fontScale);
  const modest = fitDrawing(
    drawing,
    { ...page, height: aboveText },
    { ...options, isSmall: false },
  );
  const isAmple = modest?.moduleSize >= AMPLE_MODULE_POINTS;
  return fitDrawing(drawing, { ...page, height: isAmple ? aboveText : height }, options);
}

// The code passes under the close button or beside it, whichever leaves it larger.
export function fitOnFullScreen(drawing, { width, height }, pixelRatio) {
  const under = fitDrawing(drawing, { width, height: height - HEIGHT.header }, { pixelRatio });
  const beside = fitDrawing(drawing, { width: width - 2 * HEIGHT.header, height }, { pixelRatio });
  if (beside && beside.moduleSize > (under?.moduleSize ?? 0)) return { ...beside, top: 0 };
  return under && { ...under, top: HEIGHT.header };
}
