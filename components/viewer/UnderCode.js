import { FORMATS } from '../../codes/formats';
import { PayloadText } from '../codes/PayloadText';
import { NoteCard } from './NoteCard';

export function UnderCode({ code, note }) {
  return (
    <>
      <NoteCard note={note} />
      {FORMATS[code.format].isLinear && <PayloadText code={code} type="payloadMedium" isCentered />}
    </>
  );
}
