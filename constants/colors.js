export const WHITE = '#FFFFFF';
export const BLACK = '#000000';
export const SCRIM = 'rgba(0, 0, 0, 0.4)';
export const GLASS = 'rgba(20, 22, 26, 0.72)';
export const RIPPLE = 'rgba(128, 136, 148, 0.24)';
export const LIFT_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.22)';

// They tell codes and categories apart, and never touch a code or its quiet zone. Like `accent`,
// each is a text colour in the palettes, with a `…Tint` to stand on.
export const TINTS = ['blue', 'orange', 'green', 'pink', 'purple', 'yellow', 'teal', 'red'];

export const LIGHT = {
  isDark: false,
  page: '#F5F6F8',
  card: WHITE,
  field: '#F0F2F5',
  border: '#E3E6EB',
  text: '#0B0D10',
  quiet: '#5B6470',
  accentFill: '#2F6FEB',
  onAccent: WHITE,
  accent: '#2457C5',
  accentTint: '#E6EEFF',
  caution: '#8F5600',
  cautionTint: '#FFF3E0',
  danger: '#C22A2A',
  dangerTint: '#FDECEC',
  quietTint: '#F0F2F5',
  blue: '#1F55C4',
  blueTint: '#DEE9FF',
  orange: '#A34300',
  orangeTint: '#FFE6D3',
  green: '#186A34',
  greenTint: '#D9F3DF',
  pink: '#AD1F6E',
  pinkTint: '#FDE0F0',
  purple: '#6A38C2',
  purpleTint: '#ECE2FF',
  yellow: '#775A00',
  yellowTint: '#FBF0BF',
  teal: '#09686E',
  tealTint: '#D2F2F2',
  red: '#B42323',
  redTint: '#FFE0DE',
};

export const DARK = {
  isDark: true,
  page: '#0B0D10',
  card: '#15181D',
  field: '#1B1F26',
  border: '#232831',
  text: '#F2F4F7',
  quiet: '#9AA3AF',
  accentFill: '#2F6FEB',
  onAccent: WHITE,
  accent: '#8FB3FF',
  accentTint: '#1B2A45',
  caution: '#F5B34A',
  cautionTint: '#2A1E0C',
  danger: '#FF7A7A',
  dangerTint: '#2E1414',
  quietTint: '#232831',
  blue: '#93B6FF',
  blueTint: '#1A2C50',
  orange: '#FFB27D',
  orangeTint: '#42240F',
  green: '#7FDB9B',
  greenTint: '#133520',
  pink: '#FA9FD0',
  pinkTint: '#431932',
  purple: '#C3A8FF',
  purpleTint: '#2F2252',
  yellow: '#EFD268',
  yellowTint: '#38300C',
  teal: '#72D9DB',
  tealTint: '#0E3538',
  red: '#FF9D97',
  redTint: '#471B1A',
};

// These two ignore the system's theme.
export const PAPER = { ...LIGHT, page: WHITE };
export const CAMERA = { ...DARK, page: BLACK };
