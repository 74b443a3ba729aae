import { FORMATS } from '../../codes/formats';
import { meaningOf } from '../../codes/meaning/meaningOf';

const KIND_ICONS = {
  boardingPass: 'airplane-outline',
  data: 'ticket-outline',
  key: 'key-outline',
  link: 'globe-outline',
  railTicket: 'train-outline',
  text: 'text-outline',
  wifi: 'wifi-outline',
};

export const kindIcon = (code) => KIND_ICONS[meaningOf(code).kind];

export function formatIcon({ format }) {
  return FORMATS[format].isLinear || format === 'pdf417' ? 'barcode-outline' : 'qr-code-outline';
}
