import deburr from 'lodash.deburr';

// Marks, punctuation, invisible characters, Arabic's stretching line, and what passes for an
// apostrophe.
const IGNORED = /[\p{M}\p{P}\p{Default_Ignorable_Code_Point}\u0640\u02bc`]/gu;

// Text as a search compares it: without case, width, marks or punctuation.
export function fold(text) {
  return deburr(text.replaceAll('´', '').normalize('NFKD').replace(IGNORED, '')).toUpperCase();
}
