import { FORMATS } from '../../codes/formats';

export function formatIcon({ format }) {
  return FORMATS[format].isLinear || format === 'pdf417' ? 'barcode-outline' : 'qr-code-outline';
}
