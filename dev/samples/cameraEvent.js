import { contentOf } from '../../codes/content';
import { FORMATS } from '../../codes/formats';
import { GS, isBinary, LOST_BYTE, readableText } from '../../codes/payload';

const asUtf8 = (bytes) =>
  new TextDecoder().decode(Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)));

// Without a charset marker, Android takes any bytes for UTF-8.
function androidEvent(code) {
  const { bytes, charsets, isGs1 } = contentOf(code) ?? {};
  const text = code.original && !charsets ? asUtf8(bytes) : readableText(code);
  const gs1Mark = code.format === 'code128' ? ']C1' : GS;
  return {
    type: FORMATS[code.format].cameraType,
    data: 'shortened for display',
    raw: isGs1 ? gs1Mark + text : text,
  };
}

// iOS strips the NULs from a PDF417. It cuts other binary data at the first, or else drops it.
function iosText(code) {
  if (!code.original || !isBinary(code)) return readableText(code);
  const { bytes } = contentOf(code);
  if (code.format === 'pdf417') return bytes.replaceAll('\u0000', '');

  const start = asUtf8(bytes.split('\u0000')[0]);
  return start.includes(LOST_BYTE) ? null : start;
}

function iosEvent(code) {
  const data = iosText(code);
  return data
    ? { type: code.format === 'upca' ? 'ean13' : FORMATS[code.format].cameraType, data }
    : null;
}

// What a phone's camera reports for a code, or null if it reports nothing.
export function cameraEvent(code, platform) {
  return platform === 'ios' ? iosEvent(code) : androidEvent(code);
}
