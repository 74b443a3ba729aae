// The list without the item if it has it, and otherwise with it at the end.
export function toggled(list, item) {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}
