import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const VISIBLE = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\p{M}\u2800]/u;

// Characters as people count them: an emoji or an accented letter is one.
export const countCharacters = countGraphemes;

export function splitCharacters(text) {
  return Array.from(splitGraphemes(text));
}

export function firstCharacters(text, count) {
  return splitCharacters(text).slice(0, count).join('');
}

export function hasVisibleCharacter(text) {
  return VISIBLE.test(text);
}

export function utf8Bytes(text) {
  return new TextEncoder().encode(text);
}
