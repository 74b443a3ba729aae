const LATIN_1 = /^[\u0000-\u00ff]*$/;
const LIKE_UTF_8 = /[\xc0-\xf7][\xa0-\xbf]/;
const LIKE_SHIFT_JIS = /[\xa1-\xdf]{2}|([\xe0-\xef][\x40-\xfc]){3}/;
const SYMBOLS = /[\xa0-\xbf\xd7\xf7]/g;
const SUSPICIOUS_SYMBOL_SHARE = 0.1;

export function fitsLatin1(text) {
  return LATIN_1.test(text);
}

// A reader guesses the charset of unmarked bytes. It gets "Zürich" right, but takes "Ã©" for
// UTF-8, and "£5" or "AÇÃO" for Japanese.
export function misleadsReaders(latin1Text) {
  const symbols = latin1Text.match(SYMBOLS) ?? [];
  return (
    LIKE_UTF_8.test(latin1Text) ||
    LIKE_SHIFT_JIS.test(latin1Text) ||
    symbols.length / latin1Text.length >= SUSPICIOUS_SYMBOL_SHARE
  );
}
