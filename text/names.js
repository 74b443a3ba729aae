// In characters as people count them.
export const LIMITS = { name: 40, title: 60, note: 200 };

// The longest emoji takes 15 UTF-16 units. A letter can carry accents without end.
const UNITS_PER_CHARACTER = 16;

export const maxStoredLength = (limit) => limit * UNITS_PER_CHARACTER;

export function oversizeFields(record) {
  return Object.keys(LIMITS).filter(
    (field) => record[field]?.length > maxStoredLength(LIMITS[field]),
  );
}

export function toOneLine(text) {
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f\u200b]+/g, ' ').trim();
}

// Upper case, because it spells ß and the two Greek sigmas only one way.
const comparableName = (name) => toOneLine(name).toUpperCase().normalize('NFC');

export function findByName(records, name) {
  const wanted = comparableName(name);
  return records.find((record) => comparableName(record.name) === wanted);
}
