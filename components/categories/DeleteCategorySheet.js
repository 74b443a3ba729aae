import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useChange } from '../../hooks/useChange';
import { useConfirm } from '../../hooks/useConfirm';
import { TEXT } from '../../locales/en';
import { deleteCategoryAndCodes, deleteCategoryMovingCodes } from '../../store/changes/categories';
import { codesIn, countScenesOf } from '../../store/selectors';
import { MenuSheet } from '../frame/MenuSheet';
import { MoveToSheet } from './MoveToSheet';

// Asks what should become of the codes in a category that is being deleted.
export function DeleteCategorySheet({ category, open, onClose }) {
  const { id, name } = category;
  const save = useChange();
  const { confirmDelete } = useConfirm();
  const codes = useScrapbook(codesIn, id);
  const sceneCount = useScrapbook(countScenesOf, codes);
  const question = TEXT.actions.confirmDelete(name);

  const onMove = (target) => save(deleteCategoryMovingCodes, { id, category: target });

  async function askToDeleteAll() {
    const message = TEXT.categories.deleteMessage(codes.length, sceneCount);
    if (await confirmDelete(question, message)) save(deleteCategoryAndCodes, { id });
  }

  const choices = [
    {
      title: TEXT.categories.moveCodes(codes.length),
      icon: 'folder-outline',
      onPress: () => open(MoveToSheet, { fromId: id, onMove }),
    },
    {
      title: TEXT.categories.deleteCodes(codes.length),
      detail: sceneCount > 0 ? TEXT.categories.scenesGo(sceneCount) : null,
      icon: 'trash-outline',
      color: 'danger',
      onPress: askToDeleteAll,
    },
  ];
  return (
    <MenuSheet
      title={question}
      message={TEXT.categories.holds(codes.length)}
      choices={choices}
      onClose={onClose}
    />
  );
}
