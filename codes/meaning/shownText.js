import { TEXT } from '../../locales/en';
import { byteCount } from '../content';
import { isBinary, readableText, TRACES_OF_BINARY } from '../payload';
import { meaningOf } from './meaningOf';

const SHORT_LENGTH = 24;
const LONG_NUMBER = /^\d{8,}$/;
const GARBLED_SHARE = 0.1;

// What to show for a binary code, whose text is no use. Null for any other, and for a text that
// has only lost a letter or two.
export function describeData(code) {
  if (!isBinary(code)) return null;
  if (code.original) return TEXT.code.data(byteCount(code));

  const traces = code.payload.match(TRACES_OF_BINARY) ?? [];
  return traces.length > code.payload.length * GARBLED_SHARE ? TEXT.kinds.data : null;
}

// Whether the text is one to read out, such as a door code or a card's number.
export function isShortText(code) {
  const text = readableText(code);
  return meaningOf(code).kind === 'text' && text.length <= SHORT_LENGTH && !text.includes('\n');
}

export function groupDigits(text) {
  return LONG_NUMBER.test(text) ? text.replace(/\d{4}(?=\d\d)/g, '$& ') : text;
}
