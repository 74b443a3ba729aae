import { findFormat } from './formats';
import { GS, readableText } from './payload';

const ANDROID_GS1_PREFIX = ']C1';
const ANDROID_UNREADABLE = 'null';

// Turns an event from the camera into `{ format, payload }` or null.
export function readScan({ type, data, raw }) {
  const format = findFormat(
    ({ cameraType, androidType }) => type === cameraType || type === androidType,
  );
  // Android shortens `data` for display and keeps the whole text in `raw`, which iOS lacks.
  const payload = raw ?? data;
  if (!format || !payload || raw === ANDROID_UNREADABLE) return null;

  // iOS reports UPC-A as an EAN-13 that is one digit short.
  if (format === 'ean13' && payload.length === 12) return { format: 'upca', payload };

  const hasGs1Prefix = format === 'code128' && raw?.startsWith(ANDROID_GS1_PREFIX);
  const code = { format, payload: hasGs1Prefix ? raw.replace(ANDROID_GS1_PREFIX, GS) : payload };
  return readableText(code) ? code : null;
}
