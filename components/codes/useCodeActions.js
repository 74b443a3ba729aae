import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useToast } from '../../contexts/ToastContext';
import { useChange } from '../../hooks/useChange';
import { useConfirm } from '../../hooks/useConfirm';
import { TEXT } from '../../locales/en';
import {
  deleteCodes,
  moveCodes,
  pinCode,
  renameCode,
  writeCodeNote,
} from '../../store/changes/codes';
import { addScenes } from '../../store/changes/scenes';
import { countScenesOf, wholeScrapbook } from '../../store/selectors';
import { MoveToSheet } from '../categories/MoveToSheet';
import { NOTE_FIELD, TITLE_FIELD } from '../forms/fields';
import { TextDialog } from '../forms/TextDialog';
import { AddToStorySheet } from '../stories/AddToStorySheet';

// What can be done with saved codes. `open` is that of the screen's overlay. An action on several
// codes, all of one category, is a single change, and calls `onSaved` after it.
export function useCodeActions(open, onSaved) {
  const save = useChange();
  const toast = useToast();
  const scrapbook = useScrapbook(wholeScrapbook);
  const { confirmDelete } = useConfirm();
  const idsOf = (codes) => codes.map(({ id }) => id);

  async function saveAll(change, details) {
    const isSaved = await save(change, details);
    if (isSaved) onSaved?.();
    return isSaved;
  }

  return {
    rename: ({ id, title }) =>
      open(TextDialog, {
        title: TEXT.code.renameTitle,
        field: TITLE_FIELD,
        initial: title,
        onSave: (typed) => save(renameCode, { id, title: typed }),
      }),

    editNote: ({ id, title, note }) =>
      open(TextDialog, {
        title,
        field: NOTE_FIELD,
        initial: note,
        placeholder: TEXT.code.notePlaceholder,
        onSave: (typed) => save(writeCodeNote, { id, note: typed }),
      }),

    async togglePin({ id, pinned }) {
      if (await save(pinCode, { id, pinned: !pinned })) {
        toast.show(pinned ? TEXT.code.unpinned : TEXT.code.pinned);
      }
    },

    move: (codes) =>
      open(MoveToSheet, {
        fromId: codes[0].categoryId,
        onMove: (category) => saveAll(moveCodes, { ids: idsOf(codes), category }),
      }),

    addToStory: (codes) =>
      open(AddToStorySheet, {
        onAdd: (story) => saveAll(addScenes, { story, codeIds: idsOf(codes) }),
      }),

    async askToDelete(codes) {
      const question =
        codes.length === 1
          ? TEXT.actions.confirmDelete(codes[0].title)
          : TEXT.code.deleteMany(codes.length);
      const message = TEXT.code.deleteMessage(codes.length, countScenesOf(scrapbook, codes));
      if (await confirmDelete(question, message)) saveAll(deleteCodes, { ids: idsOf(codes) });
    },
  };
}
