import { FORMATS } from '../../codes/formats';
import { SPACE } from '../../constants/sizes';
import { MAX_FONT_SCALE, TYPE } from '../../constants/typography';

const NOTE_HEIGHT = 128;
// Text gives way, and scrolls, before a code gets less than this.
const MIN_CODE_HEIGHT = 160;

const scaled = (height, fontScale) => Math.ceil(height * Math.min(fontScale, MAX_FONT_SCALE));

// Always room for two lines, so that the code stays put from one page to the next.
export function titleHeight(fontScale) {
  return scaled(2 * TYPE.codeTitle.lineHeight, fontScale);
}

// What is left of a page for the code, after its title and whatever goes underneath.
export function codeSpace(page, { code, hasNote, fontScale }) {
  const digitsHeight = scaled(TYPE.payloadMedium.lineHeight, fontScale) + SPACE.tight;
  const below = (FORMATS[code.format].isLinear ? digitsHeight : 0) + (hasNote ? NOTE_HEIGHT : 0);
  const height = page.height - titleHeight(fontScale) - below;
  return { width: page.width, height: Math.max(MIN_CODE_HEIGHT, height) };
}
