import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useToast } from '../../contexts/ToastContext';
import { TEXT } from '../../locales/en';
import { allCategories } from '../../store/selectors';
import { findByName } from '../../text/names';
import { ChooseOrNameSheet } from '../frame/ChooseOrNameSheet';
import { CategoryRow } from './CategoryRow';

// Picks or names a category other than `fromId`. `onMove` resolves to whether the move was saved.
export function MoveToSheet({ fromId, onMove, onClose }) {
  const categories = useScrapbook(allCategories);
  const toast = useToast();

  async function moveTo(category) {
    const isSaved = await onMove(category);
    if (isSaved) toast.show(TEXT.code.moved(category.name));
    return isSaved;
  }

  const naming = {
    choice: TEXT.save.newCategoryChoice,
    title: TEXT.categories.newTitle,
    placeholder: TEXT.categories.placeholder,
    findError: (name) =>
      findByName(categories, name)?.id === fromId ? TEXT.categories.sameCategory : undefined,
  };

  return (
    <ChooseOrNameSheet
      title={TEXT.code.moveTitle}
      records={categories.filter(({ id }) => id !== fromId)}
      renderRow={(category, onPress) => <CategoryRow category={category} onPress={onPress} />}
      naming={naming}
      onChoose={moveTo}
      onClose={onClose}
    />
  );
}
