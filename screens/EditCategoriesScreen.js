import { Button } from '../components/basics/Button';
import { EmptyState } from '../components/basics/EmptyState';
import { StatusLine } from '../components/basics/StatusLine';
import { CategoryLookSheet } from '../components/categories/CategoryLookSheet';
import { CategoryNameDialog } from '../components/categories/CategoryNameDialog';
import { CategoryRow } from '../components/categories/CategoryRow';
import { DeleteCategorySheet } from '../components/categories/DeleteCategorySheet';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { EditList } from '../components/lists/EditList';
import { deleteAction, renameAction } from '../components/lists/rowActions';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useChange } from '../hooks/useChange';
import { useConfirm } from '../hooks/useConfirm';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';
import { deleteCategoryAndCodes } from '../store/changes/categories';
import { codesIn, wholeScrapbook } from '../store/selectors';

export function EditCategoriesScreen() {
  const save = useChange();
  const { confirmDelete } = useConfirm();
  const scrapbook = useScrapbook(wholeScrapbook);
  const overlay = useOverlay();

  const rename = (category) => overlay.open(CategoryNameDialog, { category });

  async function askToDelete(category) {
    const { id, name } = category;
    if (codesIn(scrapbook, id).length > 0) overlay.open(DeleteCategorySheet, { category });
    else if (await confirmDelete(TEXT.actions.confirmDelete(name), TEXT.categories.emptyMessage)) {
      save(deleteCategoryAndCodes, { id });
    }
  }

  const footer = (
    <>
      {scrapbook.categories.length > 0 && (
        <StatusLine icon="color-palette-outline" text={TEXT.looks.hint} />
      )}
      <Button
        kind="tinted"
        icon="add"
        title={TEXT.categories.newTitle}
        onPress={() => overlay.open(CategoryNameDialog)}
      />
    </>
  );

  return (
    <Screen header={<Header title={TEXT.categories.editTitle} />} footer={footer} overlay={overlay}>
      {scrapbook.categories.length === 0 ? (
        <EmptyState
          icon="folder-outline"
          title={TEXT.categories.none}
          hint={TEXT.categories.noneHint}
        />
      ) : (
        <EditList
          collection="categories"
          records={scrapbook.categories}
          nameOf={(category) => category.name}
          renderRow={(category) => (
            <CategoryRow
              category={category}
              accessibilityHint={TEXT.looks.hint}
              onPress={() => overlay.open(CategoryLookSheet, { id: category.id })}
            />
          )}
          actionsFor={(category) => [
            renameAction(category.name, () => rename(category)),
            deleteAction(category.name, () => askToDelete(category)),
          ]}
        />
      )}
    </Screen>
  );
}
