import { FORMATS } from '../../codes/formats';
import { SPACE } from '../../constants/sizes';
import { MAX_FONT_SCALE, TYPE } from '../../constants/typography';

const NOTE_HEIGHT = 128;
const LARGE_TEXT = 1.5;
const MONOSPACE_ASPECT = 0.6;
// Text gives way, and scrolls, before a code gets less of the page than this.
const MIN_CODE_SHARE = 0.45;

const scaled = (height, fontScale) => Math.ceil(height * Math.min(fontScale, MAX_FONT_SCALE));

// Every title gets the same room, so that the code stays put from one page to the next.
export function titleSpace(fontScale) {
  const lines = fontScale > LARGE_TEXT ? 1 : 2;
  return { lines, height: scaled(lines * TYPE.codeTitle.lineHeight, fontScale) };
}

function barTextHeight({ payload }, page, fontScale) {
  const { fontSize, lineHeight } = TYPE.payloadMedium;
  const length = scaled(payload.length * fontSize * MONOSPACE_ASPECT, fontScale);
  const lines = Math.ceil(length / (page.width - 2 * SPACE.screen));
  return scaled(lines * lineHeight, fontScale) + SPACE.tight;
}

// What is left of a page for the code, after its title and whatever goes underneath.
export function codeSpace(page, { code, hasNote, fontScale }) {
  const below =
    (FORMATS[code.format].isLinear ? barTextHeight(code, page, fontScale) : 0) +
    (hasNote ? scaled(NOTE_HEIGHT, fontScale) : 0);
  const height = page.height - titleSpace(fontScale).height - below;
  return { width: page.width, height: Math.max(Math.round(page.height * MIN_CODE_SHARE), height) };
}
