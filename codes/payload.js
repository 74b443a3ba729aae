import { utf8Bytes } from '../text/characters';
import { FORMATS, SAVABLE_FORMATS } from './formats';

export const GS = '\u001d';
export const MAX_PAYLOAD_LENGTH = 2000;

// The camera gives text, never bytes. These characters are what binary data turns into.
const TRACES_OF_BINARY = /[\u0000\u0080-\u009f\ufffd\ud800-\udfff]/u;
const SECRET_SCHEMES = /^\s*(wifi|otpauth|otpauth-migration):/i;

export function payloadLength(payload) {
  return Array.from(payload).length;
}

export function byteCount({ payload }) {
  return utf8Bytes(payload).length;
}

export function isGs1({ format, payload }) {
  return Boolean(FORMATS[format].carriesGs1) && payload.startsWith(GS);
}

// The text that people see and copy: the payload without its GS1 mark.
export function readableText(code) {
  return isGs1(code) ? code.payload.slice(GS.length) : code.payload;
}

export function wasBinary({ format, payload }) {
  // iOS cuts a European rail ticket at its first NUL, which leaves only this header as a trace.
  const isRailTicket = format === 'aztec' && payload.startsWith('#UT0');
  return isRailTicket || TRACES_OF_BINARY.test(payload);
}

export function holdsSecret({ payload }) {
  return SECRET_SCHEMES.test(payload);
}

export function whyUnsavable({ format, payload }) {
  if (!SAVABLE_FORMATS.includes(format)) return 'scanOnly';
  if (payloadLength(payload) > MAX_PAYLOAD_LENGTH) return 'tooLong';
  return null;
}
