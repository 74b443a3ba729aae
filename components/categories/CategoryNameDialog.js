import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { addCategory, renameCategory } from '../../store/changes/categories';
import { findByName } from '../../store/names';
import { allCategories } from '../../store/selectors';
import { TextDialog } from '../forms/TextDialog';

// Renames `category`, or creates one when there is none.
export function CategoryNameDialog({ category, onClose }) {
  const save = useChange();
  const categories = useScrapbook(allCategories);

  function findTwinError(name) {
    const others = categories.filter(({ id }) => id !== category?.id);
    const twin = findByName(others, name);
    return twin && TEXT.categories.exists(twin.name);
  }

  return (
    <TextDialog
      title={category ? TEXT.categories.renameTitle : TEXT.categories.newTitle}
      kind="name"
      initial={category?.name}
      placeholder={TEXT.categories.placeholder}
      findError={findTwinError}
      saveTitle={category ? TEXT.actions.save : TEXT.actions.create}
      onSave={(name) =>
        category ? save(renameCategory, { id: category.id, name }) : save(addCategory, { name })
      }
      onClose={onClose}
    />
  );
}
