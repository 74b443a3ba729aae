const SCHEME = /^\s*WIFI:/i;
// A field ends at a semicolon, unless a backslash escapes it.
const FIELD = /(?:\\[^]|[^;\\])+/g;
const QUOTED = /^"((?:\\[^]|[^\\])*)"$/;

export const NO_SECURITY = 'nopass';
export const SECURITIES = ['WPA', 'SAE', 'WEP', NO_SECURITY];

const escaped = (value) => value.replace(/[\\;,:"]/g, '\\$&');

export function writeWifi({ name, password, security, isHidden }) {
  const passwordField = security === NO_SECURITY ? '' : `P:${escaped(password)};`;
  return `WIFI:T:${security};S:${escaped(name)};${passwordField}${isHidden ? 'H:true;' : ''};`;
}

function readField(field) {
  const [key, ...rest] = field.split(':');
  const value = rest.join(':').replace(QUOTED, '$1');
  return [key.trim().toUpperCase(), value.replace(/\\([\\;,:"])/g, '$1')];
}

// `{ name, password, security, isHidden, hasOtherFields }`, or null for any other text.
export function readWifi(text) {
  if (!SCHEME.test(text)) return null;
  const fields = text.replace(SCHEME, '').match(FIELD) ?? [];
  const { S = '', P = '', T, H = '', ...others } = Object.fromEntries(fields.map(readField));

  const isOpen = T ? T.toLowerCase() === NO_SECURITY : P === '';
  return {
    name: S,
    password: isOpen ? '' : P,
    security: isOpen ? NO_SECURITY : (T || 'WPA').toUpperCase(),
    isHidden: H.toLowerCase() === 'true',
    hasOtherFields: Object.keys(others).length > 0,
  };
}
