import { formatLabel } from '../../codes/formats';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { TEXT } from '../../locales/en';
import { codesWithSameBytes } from '../../store/selectors';
import { StatusLine } from '../basics/StatusLine';

export function duplicateMessage(scrapbook, code) {
  const twins = codesWithSameBytes(scrapbook, code).filter(({ id }) => id !== code.id);
  const twin = twins.find(({ format }) => format === code.format);
  if (twin) return TEXT.save.duplicate(twin.title);
  return twins[0] && TEXT.save.duplicateInFormat(twins[0].title, formatLabel(twins[0]));
}

export function DuplicateNote({ code }) {
  const message = useScrapbook(duplicateMessage, code);
  return message ? <StatusLine icon="copy-outline" color="accent" text={message} /> : null;
}
