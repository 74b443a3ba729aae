import weakMemoize from '@emotion/weak-memoize';
import { TEXT } from '../../locales/en';
import { formatLabel } from '../formats';
import { isBinary, isRailTicket, readableText } from '../payload';
import { readBoardingPass } from './boardingPass';
import { readWifi } from './wifi';

const ONE_TIME_PASSWORD = /^\s*otpauth(-migration)?:/i;
// The host comes after any user name, which is how a link would pose as another site.
const WEB_LINK = /^\s*(?:https?:\/\/(?:[^\s/\\?#]*@)?|(?=www\.))(?:www\.)?([^\s/\\?#:@]+)\S*\s*$/i;
const OTHER_LINK = /^\s*([a-z][a-z\d+.-]*:\/\/|(mailto|tel|sms|smsto|geo):)/i;

// What a code says, as its `kind` and the fields of that kind. Nothing of this is ever stored.
export const meaningOf = weakMemoize((code) => {
  const text = readableText(code);
  const wifi = readWifi(text);
  if (wifi) return { kind: 'wifi', isSecret: true, ...wifi };
  if (isBinary(code)) return { kind: isRailTicket(code) ? 'railTicket' : 'data' };
  if (ONE_TIME_PASSWORD.test(text)) return { kind: 'key', isSecret: true };

  const pass = readBoardingPass(text);
  if (pass) return { kind: 'boardingPass', ...pass };

  const host = text.match(WEB_LINK)?.[1].toLowerCase();
  return host || OTHER_LINK.test(text) ? { kind: 'link', host } : { kind: 'text' };
});

// As in "Boarding pass · Aztec".
export function kindAndFormat(code) {
  const { kind, host } = meaningOf(code);
  return TEXT.joined(host ?? (kind !== 'text' && TEXT.kinds[kind]), formatLabel(code));
}
