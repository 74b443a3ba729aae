import { kindAndFormat } from '../../codes/meaning/meaningOf';
import { suggestTitle } from '../../codes/suggestTitle';
import { TEXT } from '../../locales/en';
import { Sheet } from '../frame/Sheet';
import { CHEVRON, Row } from '../lists/Row';
import { FindsList } from './FindsList';
import { NumberTile } from './NumberTile';

export function ChooseCodeSheet({ pages, failures, onChoose, onClose }) {
  function choose(find) {
    onClose();
    onChoose(find);
  }

  const renderRow = (find) => (
    <Row
      title={suggestTitle(find.code, find)}
      detail={kindAndFormat(find.code)}
      leading={<NumberTile number={find.number} />}
      trailing={CHEVRON}
      onPress={() => choose(find)}
    />
  );

  return (
    <Sheet
      title={TEXT.importing.chooseOne}
      onClose={onClose}
      list={<FindsList pages={pages} failures={failures} renderRow={renderRow} />}
    />
  );
}
