import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useChange } from '../../hooks/useChange';
import { useConfirm } from '../../hooks/useConfirm';
import { TEXT } from '../../locales/en';
import { deleteCodes, moveCodes, renameCode } from '../../store/changes/codes';
import { countScenesOf } from '../../store/selectors';
import { MoveToSheet } from '../categories/MoveToSheet';
import { TITLE_FIELD } from '../forms/fields';
import { TextDialog } from '../forms/TextDialog';
import { MenuSheet } from '../frame/MenuSheet';

export function CodeOptions({ code, open, onClose }) {
  const { id, title } = code;
  const save = useChange();
  const { confirmDelete } = useConfirm();
  const sceneCount = useScrapbook(countScenesOf, [code]);

  async function askToDelete() {
    const question = TEXT.actions.confirmDelete(title);
    if (await confirmDelete(question, TEXT.code.deleteMessage(sceneCount)))
      save(deleteCodes, { ids: [id] });
  }
  const rename = () =>
    open(TextDialog, {
      title: TEXT.code.renameTitle,
      field: TITLE_FIELD,
      initial: title,
      onSave: (text) => save(renameCode, { id, title: text }),
    });
  const move = () =>
    open(MoveToSheet, {
      fromId: code.categoryId,
      onMove: (category) => save(moveCodes, { ids: [id], category }),
    });

  const choices = [
    { title: TEXT.actions.rename, icon: 'create-outline', onPress: rename },
    { title: TEXT.code.move, icon: 'folder-outline', onPress: move },
    { title: TEXT.actions.delete, icon: 'trash-outline', color: 'danger', onPress: askToDelete },
  ];
  return <MenuSheet title={title} choices={choices} onClose={onClose} />;
}
