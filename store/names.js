import { toOneLine } from '../codes/text';

export const LIMITS = { name: 40, title: 60, note: 200 };

// Upper case, because it spells ß and the two Greek sigmas only one way.
const comparable = (name) => toOneLine(name).toUpperCase().normalize('NFC');

export function findByName(records, name) {
  const wanted = comparable(name);
  return records.find((record) => comparable(record.name) === wanted);
}
