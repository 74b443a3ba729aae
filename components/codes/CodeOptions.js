import { useState } from 'react';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useChange } from '../../hooks/useChange';
import { useConfirm } from '../../hooks/useConfirm';
import { TEXT } from '../../locales/en';
import { deleteCode, moveCode, renameCode } from '../../store/changes/codes';
import { countScenesOf } from '../../store/selectors';
import { MoveToSheet } from '../categories/MoveToSheet';
import { TITLE_FIELD } from '../forms/fields';
import { TextDialog } from '../forms/TextDialog';
import { MenuSheet } from '../frame/MenuSheet';

// A menu to rename, move or delete a code, and the step that follows each choice.
export function CodeOptions({ code, onClose }) {
  const { id, title } = code;
  const save = useChange();
  const { confirmDelete } = useConfirm();
  const sceneCount = useScrapbook(countScenesOf, [code]);
  const [step, setStep] = useState('menu');

  async function askToDelete() {
    onClose();
    if (await confirmDelete(TEXT.actions.confirmDelete(title), TEXT.code.deleteMessage(sceneCount)))
      save(deleteCode, { id });
  }

  if (step === 'rename') {
    return (
      <TextDialog
        title={TEXT.code.renameTitle}
        field={TITLE_FIELD}
        initial={title}
        onSave={(text) => save(renameCode, { id, title: text })}
        onClose={onClose}
      />
    );
  }
  if (step === 'move') {
    return (
      <MoveToSheet
        fromId={code.categoryId}
        onMove={(category) => save(moveCode, { id, category })}
        onClose={onClose}
      />
    );
  }

  const choices = [
    { title: TEXT.actions.rename, icon: 'create-outline', onPress: () => setStep('rename') },
    { title: TEXT.code.move, icon: 'folder-outline', onPress: () => setStep('move') },
    { title: TEXT.actions.delete, icon: 'trash-outline', color: 'danger', onPress: askToDelete },
  ];
  return <MenuSheet title={title} choices={choices} onClose={onClose} />;
}
