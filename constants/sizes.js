export const RADIUS = { card: 24, list: 20, button: 16, field: 14, tile: 12, badge: 8, round: 999 };

export const HEIGHT = {
  touch: 44,
  field: 48,
  secondButton: 48,
  mainButton: 52,
  header: 56,
  row: 56,
  twoLineRow: 64,
  smallestPreview: 72,
  preview: 232,
};

export const SPACE = { screen: 16, card: 20, parts: 12, tight: 8 };
