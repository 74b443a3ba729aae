import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { toOneLine } from '../../codes/text';
import { SPACE } from '../../constants/sizes';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useToast } from '../../contexts/ToastContext';
import { useSubmitOnce } from '../../hooks/useSubmitOnce';
import { TEXT } from '../../locales/en';
import { findByName } from '../../store/names';
import { allCategories } from '../../store/selectors';
import { TextDialog } from '../forms/TextDialog';
import { Sheet } from '../frame/Sheet';
import { CardSlice } from '../lists/CardSlice';
import { CreateRow } from '../lists/CreateRow';
import { GroupedList } from '../lists/GroupedList';
import { CategoryRow } from './CategoryRow';

// Picks or names a category other than `fromId`. `onMove` resolves to whether the move was saved.
export function MoveToSheet({ fromId, onMove, onClose }) {
  const categories = useScrapbook(allCategories);
  const showToast = useToast();
  const [isNaming, setNaming] = useState(false);

  const moveTo = useSubmitOnce(async (category) => {
    if (!(await onMove(category))) return false;
    showToast({ message: TEXT.code.moved(toOneLine(category.name)) });
    onClose();
    return true;
  });

  function findSameCategoryError(name) {
    return findByName(categories, name)?.id === fromId ? TEXT.categories.sameCategory : undefined;
  }

  if (isNaming) {
    return (
      <TextDialog
        title={TEXT.categories.newTitle}
        kind="name"
        placeholder={TEXT.categories.placeholder}
        findError={findSameCategoryError}
        saveTitle={TEXT.actions.create}
        onSave={(name) => moveTo(findByName(categories, name) ?? { name })}
        onClose={() => setNaming(false)}
      />
    );
  }

  const newCategory = (
    <CardSlice style={styles.newCategory}>
      <CreateRow title={TEXT.save.newCategoryChoice} onPress={() => setNaming(true)} />
    </CardSlice>
  );
  const others = {
    data: categories.filter(({ id }) => id !== fromId),
    renderRow: (category) => <CategoryRow category={category} onPress={() => moveTo(category)} />,
  };

  return (
    <Sheet
      title={TEXT.code.moveTitle}
      onClose={onClose}
      list={<GroupedList header={newCategory} sections={[others]} />}
    />
  );
}

const styles = StyleSheet.create({
  newCategory: { marginBottom: SPACE.parts },
});
