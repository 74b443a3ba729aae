// For objects that are never mutated: what is derived from one holds for as long as it lives.
export function oncePerObject(derive) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, derive(object));
    return results.get(object);
  };
}
