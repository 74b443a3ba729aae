import { base32nopad } from '@scure/base';
import CRC32 from 'crc-32';
import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';
import { readRecords } from '../parseDocuments';
import { COLLECTIONS } from '../records';

const BACKUP_VERSION = 1;
const MAX_UNPACKED_BYTES = 10 * 1024 * 1024;
// Android's clipboard holds about 1 MB, at up to two bytes a character.
export const MAX_BACKUP_CHARACTERS = 400_000;

const CHECKSUM_LENGTH = 8;
const UNPACKED_AT_A_TIME = 4096;
// Line breaks, quoting, and the invisible characters that apps put into long words.
const NOISE = /[\s>\u00ad\u200b-\u200f\u2060]/g;
const OPENING = /STUBBOOKV(\d+)BEGIN/;
const CLOSING = 'STUBBOOKEND';

// `reason` names one of the messages in `TEXT.restore.refusals`.
export class BackupError extends Error {
  constructor(reason) {
    super(`The backup was refused: ${reason}`);
    this.reason = reason;
  }
}

const checksumOf = (text) =>
  (CRC32.bstr(text) >>> 0).toString(16).toUpperCase().padStart(CHECKSUM_LENGTH, '0');

// `contents` has the four collections. Base 32 is only capitals and digits, which no mail or chat
// app takes for formatting.
export function writeBackup(contents, headline) {
  const json = JSON.stringify(Object.fromEntries(COLLECTIONS.map((key) => [key, contents[key]])));
  const data = base32nopad.encode(deflateSync(strToU8(json), { level: 3 }));
  return [
    // A name in the headline must not pass for the opening line.
    headline.replaceAll('STUBBOOK', 'Stubbook'),
    `STUBBOOK V${BACKUP_VERSION} BEGIN`,
    ...(checksumOf(data) + data).match(/.{1,64}/g),
    'STUBBOOK END',
  ].join('\n');
}

// In steps, since a small text can unpack to gigabytes.
function unpack(packed, maxBytes) {
  const chunks = [];
  let size = 0;
  const inflater = new Inflate((chunk) => {
    chunks.push({ chunk, offset: size });
    size += chunk.length;
    if (size > maxBytes) throw new BackupError('tooLarge');
  });
  for (let start = 0; start < packed.length; start += UNPACKED_AT_A_TIME) {
    const end = start + UNPACKED_AT_A_TIME;
    inflater.push(packed.subarray(start, end), end >= packed.length);
  }

  const bytes = new Uint8Array(size);
  for (const { chunk, offset } of chunks) bytes.set(chunk, offset);
  return bytes;
}

function dataOf(version, rest) {
  if (Number(version) > BACKUP_VERSION) throw new BackupError('newer');
  if (!rest.includes(CLOSING)) throw new BackupError('cutShort');

  const data = rest.slice(CHECKSUM_LENGTH, rest.indexOf(CLOSING));
  if (!rest.startsWith(checksumOf(data))) throw new BackupError('damaged');
  return data;
}

function readContents(bytes) {
  const json = JSON.parse(strFromU8(bytes));
  const collections = COLLECTIONS.map((key) => {
    const { records, unreadable } = readRecords(key, json[key]);
    if (unreadable.length > 0) throw new BackupError('damaged');
    return [key, records];
  });
  return Object.fromEntries(collections);
}

// The contents of each backup in a text, which may hold several and anything around them.
// Throws a BackupError.
export function readBackups(text) {
  const [before, ...pieces] = text.replace(NOISE, '').split(OPENING);
  if (before.includes(CLOSING)) throw new BackupError('cutShort');
  if (pieces.length === 0) throw new BackupError('notABackup');

  const backups = [];
  let room = MAX_UNPACKED_BYTES;
  for (let index = 0; index < pieces.length; index += 2) {
    try {
      const bytes = unpack(base32nopad.decode(dataOf(pieces[index], pieces[index + 1])), room);
      room -= bytes.length;
      backups.push(readContents(bytes));
    } catch (error) {
      throw error instanceof BackupError ? error : new BackupError('damaged');
    }
  }
  return backups;
}

export function holdsBackup(text) {
  return OPENING.test(text.replace(NOISE, ''));
}
