import CRC32 from 'crc-32';
import { TINTS } from '../../constants/colors';

// A code's or category's colour: the chosen one, or else one that follows from its name.
export function tintOf({ color, title, name }) {
  return TINTS.includes(color) ? color : TINTS[(CRC32.str(title ?? name) >>> 0) % TINTS.length];
}
