import { hasVisibleCharacter, utf8Bytes } from '../text/characters';
import { isBinary, MAX_PAYLOAD_LENGTH, payloadLength } from './payload';

export const TYPED_LIMITS = { qr: MAX_PAYLOAD_LENGTH, code128: 80 };

// A QR code at level M holds 2,331 bytes, and the UTF-8 marker takes the last.
const MAX_QR_BYTES = 2330;
const NOT_PRINTABLE_ASCII = /[^ -~]/u;

// Why typed text cannot become a code, or null. It only counts: encoding can take a second.
export function checkTyped(code) {
  const { format, payload } = code;

  const character = format === 'code128' && payload.match(NOT_PRINTABLE_ASCII)?.[0];
  if (character) {
    return { cause: 'foreignCharacter', character, isVisible: hasVisibleCharacter(character) };
  }
  if (payload !== '' && !hasVisibleCharacter(payload)) return { cause: 'blank' };

  const length = payloadLength(payload);
  const limit = TYPED_LIMITS[format];
  if (length > limit) return { cause: 'tooManyCharacters', count: length, limit };

  const bytes = utf8Bytes(payload).length;
  if (bytes > MAX_QR_BYTES) return { cause: 'tooManyBytes', count: bytes, limit: MAX_QR_BYTES };

  return isBinary(code) ? { cause: 'brokenCharacter' } : null;
}
