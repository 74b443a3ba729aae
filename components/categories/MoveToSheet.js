import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useToast } from '../../contexts/ToastContext';
import { useSaving } from '../../hooks/useSaving';
import { TEXT } from '../../locales/en';
import { allCategories } from '../../store/selectors';
import { findByName, toOneLine } from '../../text/names';
import { NAME_FIELD } from '../forms/fields';
import { TextDialog } from '../forms/TextDialog';
import { Sheet } from '../frame/Sheet';
import { CardSlice } from '../lists/CardSlice';
import { CreateRow } from '../lists/CreateRow';
import { GroupedList } from '../lists/GroupedList';
import { CategoryRow } from './CategoryRow';

// Picks or names a category other than `fromId`. `onMove` resolves to whether the move was saved.
export function MoveToSheet({ fromId, onMove, onClose }) {
  const categories = useScrapbook(allCategories);
  const toast = useToast();
  const [isNaming, setNaming] = useState(false);
  const { isSaving, run } = useSaving();

  async function moveTo(category) {
    if (!(await run(() => onMove(category)))) return false;
    toast.show(TEXT.code.moved(toOneLine(category.name)));
    onClose();
    return true;
  }

  function findSameCategoryError(name) {
    return findByName(categories, name)?.id === fromId ? TEXT.categories.sameCategory : undefined;
  }

  if (isNaming) {
    return (
      <TextDialog
        title={TEXT.categories.newTitle}
        field={NAME_FIELD}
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
      isSaving={isSaving}
      onClose={onClose}
      list={<GroupedList header={newCategory} sections={[others]} />}
    />
  );
}

const styles = StyleSheet.create({
  newCategory: { marginBottom: SPACE.parts },
});
