import { IconTile } from '../basics/IconTile';
import { Row } from './Row';

export function CreateRow({ title, onPress }) {
  const plus = <IconTile icon="add" color="quiet" />;
  return <Row title={title} color="quiet" leading={plus} onPress={onPress} />;
}
