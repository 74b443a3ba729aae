import { TEXT } from '../../locales/en';
import { countCharacters, hasVisibleCharacter } from '../../text/characters';
import { LIMITS, maxStoredLength, toOneLine } from '../../text/names';

// The rules of each text that the owner types. `clean` gives what will be stored.
export const NAME_FIELD = {
  name: 'name',
  label: TEXT.fields.name,
  limit: LIMITS.name,
  missingError: TEXT.fields.noName,
  clean: toOneLine,
};

export const TITLE_FIELD = {
  name: 'title',
  label: TEXT.fields.title,
  limit: LIMITS.title,
  missingError: TEXT.fields.noTitle,
  clean: toOneLine,
};

export const NOTE_FIELD = {
  name: 'note',
  label: TEXT.fields.note,
  limit: LIMITS.note,
  isMultiline: true,
  clean: (text) => text.trim(),
};

export function findFieldError({ limit, missingError, clean }, typed) {
  const text = clean(typed);
  const length = countCharacters(text);
  if (length > limit) return TEXT.fields.tooLong(length - limit, limit);
  if (text.length > maxStoredLength(limit)) return TEXT.fields.tooManyMarks;
  return hasVisibleCharacter(text) ? undefined : missingError;
}
