import { byId } from './lists';
import { COLLECTIONS } from './records';

const CHILDREN_FIRST = [...COLLECTIONS, 'appState'].reverse();

function onlyIn(records, others) {
  if (records === others) return [];
  const known = byId(others);
  return records.filter((record) => !known.has(record.id));
}

export function removesRecords(before, after) {
  return COLLECTIONS.some((key) => onlyIn(before[key], after[key]).length > 0);
}

// Storage has no transaction across keys, so the writes are ordered to be safe if they stop
// anywhere: a record is added before anything refers to it, and removed once nothing does.
// A document that both gains and loses records is written twice.
export function planWrites(before, after) {
  const current = { ...before };
  const writes = [];

  function write(key, value) {
    writes.push({ key, value, previous: current[key] });
    current[key] = value;
  }

  for (const key of COLLECTIONS) {
    const added = onlyIn(after[key], before[key]);
    if (added.length === 0) continue;

    const alsoLoses = onlyIn(before[key], after[key]).length > 0;
    const atTheEnd = (record, index) => ({ ...record, sortIndex: before[key].length + index });
    write(key, alsoLoses ? [...before[key], ...added.map(atTheEnd)] : after[key]);
  }
  for (const key of CHILDREN_FIRST) {
    if (current[key] !== after[key]) write(key, after[key]);
  }
  return writes;
}
