import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

// Characters as people count them: an emoji or an accented letter is one.
export const countCharacters = countGraphemes;

export function firstCharacters(text, count) {
  return Array.from(splitGraphemes(text)).slice(0, count).join('');
}

export function utf8Bytes(text) {
  return new TextEncoder().encode(text);
}

export function toOneLine(text) {
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f\u200b]+/g, ' ').trim();
}
