import { FORMATS, SAVABLE_FORMATS } from './formats';

export const GS = '\u001d';
export const LOST_BYTE = '\ufffd';
export const MAX_PAYLOAD_LENGTH = 2000;

// What binary data turns into when it is taken for text.
export const TRACES_OF_BINARY = /[\u0000\u0080-\u009f\ufffd\ud800-\udfff]/gu;

export function payloadLength(payload) {
  return Array.from(payload).length;
}

// In the camera's text, GS1 data is marked by a leading GS.
export function startsWithGs1Mark({ format, payload, original, source }) {
  const isCameraText = !original && source !== 'generated';
  return Boolean(isCameraText && FORMATS[format].carriesGs1 && payload.startsWith(GS));
}

// The text that people see and copy: the payload without its GS1 mark.
export function readableText(code) {
  return startsWithGs1Mark(code) ? code.payload.slice(GS.length) : code.payload;
}

export function isRailTicket({ format, payload }) {
  return format === 'aztec' && payload.startsWith('#UT0');
}

// Whether the code holds more than its text can say. iOS cuts a European rail ticket at its first
// NUL, which leaves only the header as a trace.
export function isBinary(code) {
  return isRailTicket(code) || code.payload.search(TRACES_OF_BINARY) >= 0;
}

export function whyUnsavable({ format, payload }) {
  if (!SAVABLE_FORMATS.includes(format)) return 'scanOnly';
  if (payloadLength(payload) > MAX_PAYLOAD_LENGTH) return 'tooLong';
  return null;
}
