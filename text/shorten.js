import { splitCharacters } from './characters';

// Widths in ems, a little over those of Inter Medium.
const WIDTHS = [
  [/^[ijlI.,:;'!|·’ ]/, 0.29],
  [/^[frt1()-]/, 0.43],
  [/^[mwMW@…]/, 0.95],
  [/^[a-z]/, 0.59],
  [/^[\u0000-\u10ff]/, 0.69],
];
const EMOJI_WIDTH = 1.25;
const LONGEST_ENDING = 14;

const widthOf = (character) => WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? EMOJI_WIDTH;

function countLines(characters, lineWidth) {
  let lines = 1;
  let used = 0;
  let word = 0;
  for (const character of characters) {
    const width = widthOf(character);
    used += width;
    word = character === ' ' ? 0 : word + width;
    if (used <= lineWidth || character === ' ') continue;

    // The word moves to the next line, unless it is too long for any.
    lines += 1;
    word = word > lineWidth ? width : word;
    used = word;
  }
  return lines;
}

// Takes out the middle of a text until it fits. Its end is often all that tells two titles apart,
// and the phone's own middle ellipsis works only on a single line.
export function shortenMiddle(text, { lines, lineWidthInEms }) {
  const characters = splitCharacters(text);
  if (countLines(characters, lineWidthInEms) <= lines) return text;

  const keeping = (count) => {
    const endLength = Math.min(LONGEST_ENDING, Math.ceil(count / 2));
    // The ending starts at a word, where it has more than one.
    const space = characters.indexOf(' ', characters.length - endLength - 1);
    const ending = characters.slice(space < 0 ? -endLength : space);
    return [...characters.slice(0, Math.max(0, count - ending.length)), '…', ...ending];
  };
  let count = Math.min(characters.length - 1, Math.ceil(2 * lines * lineWidthInEms));
  while (count > 1 && countLines(keeping(count), lineWidthInEms) > lines) count -= 1;
  return keeping(count).join('');
}
