import { formatLabel } from '../../codes/formats';
import { readableText } from '../../codes/payload';
import { TEXT } from '../../locales/en';
import { toOneLine } from '../../text/names';
import { CodeRow } from '../codes/CodeRow';
import { Sheet } from '../frame/Sheet';
import { GroupedList } from '../lists/GroupedList';

export function ChooseCodeSheet({ codes, onChoose, onClose }) {
  const data = codes.map((code, index) => ({
    ...code,
    id: String(index),
    title: toOneLine(readableText(code)) || formatLabel(code),
  }));

  function choose(code) {
    onClose();
    onChoose(code);
  }

  const renderRow = (row, index) => <CodeRow code={row} onPress={() => choose(codes[index])} />;

  return (
    <Sheet
      title={TEXT.scan.chooseCode(codes.length)}
      onClose={onClose}
      list={<GroupedList sections={[{ data, renderRow }]} />}
    />
  );
}
