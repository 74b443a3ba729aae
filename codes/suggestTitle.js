import { firstCharacters } from '../text/characters';
import { toOneLine } from '../text/names';
import { formatLabel } from './formats';
import { holdsSecret, readableText } from './payload';

const SUGGESTED_LENGTH = 30;
const WIFI_SCHEME = /^\s*WIFI:/i;
// Fields end at a semicolon, unless a backslash escapes it.
const WIFI_FIELD = /(?:\\.|[^;\\])+/g;

function networkName(payload) {
  const fields = payload.replace(WIFI_SCHEME, '').match(WIFI_FIELD) ?? [];
  const field = fields.find((candidate) => /^S:/i.test(candidate)) ?? '';
  return field.slice('S:'.length).replace(/\\(.)/g, '$1');
}

// Titles show in every list, so a password or a one-time-password key must not become one.
function textWithoutSecrets(code) {
  if (WIFI_SCHEME.test(code.payload)) return networkName(code.payload);
  if (holdsSecret(code)) return code.payload.split('?')[0];
  return readableText(code);
}

export function suggestTitle(code) {
  const line = toOneLine(textWithoutSecrets(code));
  return firstCharacters(line, SUGGESTED_LENGTH).trim() || formatLabel(code);
}
