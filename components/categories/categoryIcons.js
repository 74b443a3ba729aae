// Each icon, with the words in a name for which it is the preset.
const ICON_WORDS = {
  folder: /folder/i,
  airplane: /travel|flight|trip|holiday|boarding/i,
  train: /train|rail|\bbus|transport/i,
  ticket: /ticket|event|museum|cinema/i,
  card: /card|loyalty|member|wallet/i,
  cart: /shop|store|voucher|product/i,
  wifi: /wi-?fi|network/i,
  home: /home|house/i,
  restaurant: /food|caf[eé]|restaurant/i,
  barbell: /gym|sport|fitness/i,
  'musical-notes': /concert|music|festival/i,
  briefcase: /work|office/i,
};

export const CATEGORY_ICONS = Object.keys(ICON_WORDS);

export function iconOf({ icon, name }) {
  if (CATEGORY_ICONS.includes(icon)) return icon;
  return CATEGORY_ICONS.find((each) => ICON_WORDS[each].test(name)) ?? 'folder';
}
