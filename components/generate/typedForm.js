import { productFormatOf } from '../../codes/checkDigit';
import { FORMATS } from '../../codes/formats';
import { meaningOf } from '../../codes/meaning/meaningOf';
import { NO_SECURITY, SECURITIES, writeWifi } from '../../codes/meaning/wifi';
import { isBinary, readableText } from '../../codes/payload';

// What is entered in Type & Generate. `usesProductFormat` applies while the text is such a number.
const BLANK = {
  format: 'qr',
  isWifi: false,
  text: '',
  usesProductFormat: false,
  wifi: { name: '', password: '', security: 'WPA', isHidden: false },
};

// The form, filled in from the code that is being replaced, if any.
export function startingForm(code) {
  if (!code || isBinary(code)) return BLANK;

  const { kind, name, password, security, isHidden, hasOtherFields } = meaningOf(code);
  if (kind === 'wifi' && !hasOtherFields && SECURITIES.includes(security)) {
    return { ...BLANK, isWifi: true, wifi: { name, password, security, isHidden } };
  }

  const text = readableText(code);
  const format = FORMATS[code.format].isLinear ? 'code128' : 'qr';
  return { ...BLANK, format, text, usesProductFormat: productFormatOf(text) === code.format };
}

export const showsWifi = ({ format, isWifi }) => format === 'qr' && isWifi;

// Its payload is empty until the form has all that it needs.
export function codeOfForm(form) {
  const { format, text, wifi, usesProductFormat } = form;
  const source = 'generated';
  if (showsWifi(form)) {
    const isComplete = wifi.name !== '' && (wifi.security === NO_SECURITY || wifi.password !== '');
    return { format, payload: isComplete ? writeWifi(wifi) : '', source };
  }

  const productFormat = format === 'code128' && usesProductFormat && productFormatOf(text);
  return { format: productFormat || format, payload: text, source };
}
