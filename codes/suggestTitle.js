import { TEXT } from '../locales/en';
import { firstCharacters, hasVisibleCharacter } from '../text/characters';
import { LIMITS, maxStoredLength, toOneLine } from '../text/names';
import { formatLabel } from './formats';
import { meaningOf } from './meaning/meaningOf';
import { readableText } from './payload';

const SUGGESTED_LENGTH = 30;
const ROOM_FOR_A_NUMBER = 4;
// How phones, cameras, browsers and messengers name files.
const AUTOMATIC_NAME =
  /^(screen ?shot|bildschirm|captura|capture|schermafbeelding|whatsapp|signal )|^(img|image|photo|pxl|dsc|scan|document|download|file|pass|untitled)(?![ ]*\p{L})|^[\da-f ]{16,}$/iu;

function asTitle(text = '', length = LIMITS.title - ROOM_FOR_A_NUMBER) {
  const line = toOneLine(text).slice(0, maxStoredLength(length));
  const title = firstCharacters(line, length).trim();
  return hasVisibleCharacter(title) ? title : null;
}

function boardingPassTitle(code) {
  const { kind, shortName, legs } = meaningOf(code);
  if (kind !== 'boardingPass') return null;

  const [{ from }] = legs;
  const { to } = legs.findLast((leg) => leg.to !== from) ?? legs[0];
  return TEXT.joined(shortName, TEXT.boardingPass.route(from, to));
}

// Titles show in every list, so a password or a one-time-password key must not become one.
function textWithoutSecrets(code) {
  const { kind, name } = meaningOf(code);
  if (kind === 'railTicket') return TEXT.kinds.railTicket;
  if (kind === 'data') return TEXT.code.unnamed(formatLabel(code));
  if (kind === 'wifi') return name;
  return kind === 'key' ? code.payload.split('?')[0] : readableText(code);
}

function titleFromFileName(fileName = '') {
  const name = toOneLine(fileName.replace(/\.\w+$/, '').replace(/\(\d+\)$|[_-]/g, ' '));
  const letterCount = name.match(/\p{L}/gu)?.length ?? 0;
  const digitCount = name.match(/\d/g)?.length ?? 0;
  if (letterCount < 2 || digitCount > 2 * letterCount || AUTOMATIC_NAME.test(name)) return null;
  return asTitle(name.replace(/^./u, (first) => first.toUpperCase()));
}

// `description` is that of the Wallet pass that held the code.
export function suggestTitle(code, { description, fileName } = {}) {
  return (
    boardingPassTitle(code) ??
    asTitle(description) ??
    titleFromFileName(fileName) ??
    asTitle(textWithoutSecrets(code), SUGGESTED_LENGTH) ??
    formatLabel(code)
  );
}

// Numbers the titles that repeat, so that all of them differ.
export function numberRepeats(titles) {
  const taken = new Set(titles);
  return titles.map((title) => {
    if (titles.indexOf(title) === titles.lastIndexOf(title)) return title;
    let number = 1;
    while (taken.has(`${title} ${number}`)) number += 1;
    taken.add(`${title} ${number}`);
    return `${title} ${number}`;
  });
}
