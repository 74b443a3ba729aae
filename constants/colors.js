export const WHITE = '#FFFFFF';
export const SCRIM = 'rgba(0, 0, 0, 0.4)';
export const GLASS = 'rgba(20, 22, 26, 0.72)';
export const RIPPLE = 'rgba(128, 136, 148, 0.24)';
export const LIFT_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.22)';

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
};

// These two ignore the system's theme.
export const PAPER = { ...LIGHT, page: WHITE };
export const CAMERA = { ...DARK, page: '#000000' };
