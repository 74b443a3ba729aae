import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { restyleCategory } from '../../store/changes/categories';
import { findCategory } from '../../store/selectors';
import { Button } from '../basics/Button';
import { tintOf } from '../basics/tintOf';
import { FieldLabel } from '../forms/FieldLabel';
import { SwatchGrid, TintGrid } from '../forms/SwatchGrid';
import { Sheet } from '../frame/Sheet';
import { CATEGORY_ICONS, iconOf } from './categoryIcons';

// Each choice is saved as it is made.
export function CategoryLookSheet({ id, onClose }) {
  const save = useChange();
  const category = useScrapbook(findCategory, id);
  const [tint, chosenIcon] = [tintOf(category), iconOf(category)];
  const icons = CATEGORY_ICONS.map((icon) => ({
    value: icon,
    label: TEXT.looks.icons[icon],
    color: icon === chosenIcon ? tint : 'quiet',
    icon: `${icon}-outline`,
  }));

  return (
    <Sheet
      title={category.name}
      onClose={onClose}
      footer={<Button title={TEXT.actions.done} onPress={onClose} />}
    >
      <FieldLabel label={TEXT.looks.color} />
      <TintGrid value={tint} onChange={(color) => save(restyleCategory, { id, color })} />
      <FieldLabel label={TEXT.looks.icon} />
      <SwatchGrid
        label={TEXT.looks.icon}
        swatches={icons}
        value={chosenIcon}
        onChange={(icon) => save(restyleCategory, { id, icon })}
      />
    </Sheet>
  );
}
