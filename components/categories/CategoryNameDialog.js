import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useToast } from '../../contexts/ToastContext';
import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { addCategory, renameCategory } from '../../store/changes/categories';
import { allCategories } from '../../store/selectors';
import { findByName, toOneLine } from '../../text/names';
import { NAME_FIELD } from '../forms/fields';
import { TextDialog } from '../forms/TextDialog';

// Renames `category`, or creates one when there is none.
export function CategoryNameDialog({ category, onClose }) {
  const save = useChange();
  const toast = useToast();
  const categories = useScrapbook(allCategories);

  function findTwinError(name) {
    const others = categories.filter(({ id }) => id !== category?.id);
    const twin = findByName(others, name);
    return twin && TEXT.categories.exists(twin.name);
  }

  return (
    <TextDialog
      title={category ? TEXT.categories.renameTitle : TEXT.categories.newTitle}
      field={NAME_FIELD}
      initial={category?.name}
      placeholder={TEXT.categories.placeholder}
      findError={findTwinError}
      saveTitle={category ? TEXT.actions.save : TEXT.actions.create}
      onSave={(name) =>
        category ? save(renameCategory, { id: category.id, name }) : save(addCategory, { name })
      }
      onSaved={(name) => !category && toast.show(TEXT.categories.created(toOneLine(name)))}
      onClose={onClose}
    />
  );
}
