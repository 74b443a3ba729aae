import { useScrapbook } from '../../contexts/ScrapbookContext';
import { TEXT } from '../../locales/en';
import { codesIn } from '../../store/selectors';
import { IconTile } from '../basics/IconTile';
import { Row } from '../lists/Row';

export function CategoryRow({ category, ...props }) {
  const codes = useScrapbook(codesIn, category.id);
  return (
    <Row
      title={category.name}
      detail={TEXT.codes(codes.length)}
      leading={<IconTile icon="folder-outline" />}
      {...props}
    />
  );
}
