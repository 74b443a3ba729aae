import { useScrapbook } from '../../contexts/ScrapbookContext';
import { TEXT } from '../../locales/en';
import { codesIn } from '../../store/selectors';
import { IconTile } from '../basics/IconTile';
import { tintOf } from '../basics/tintOf';
import { Row } from '../lists/Row';
import { iconOf } from './categoryIcons';

export function CategoryRow({ category, ...props }) {
  const codes = useScrapbook(codesIn, category.id);
  return (
    <Row
      title={category.name}
      detail={TEXT.codes(codes.length)}
      leading={<IconTile icon={`${iconOf(category)}-outline`} color={tintOf(category)} />}
      {...props}
    />
  );
}
