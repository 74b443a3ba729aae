import { FileError, IMPORT_LIMITS } from '../../codes/importLimits';
import { discardAll, readAsText } from '../../codes/readFiles';
import { useDevice } from '../../contexts/DeviceContext';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useToast } from '../../contexts/ToastContext';
import { useQuietChange } from '../../hooks/useChange';
import { useCopy } from '../../hooks/useCopy';
import { TEXT } from '../../locales/en';
import { storyContents } from '../../store/backup/backupParts';
import { MAX_BACKUP_CHARACTERS, writeBackup } from '../../store/backup/backupText';
import { noteBackup } from '../../store/changes/backups';
import { wholeScrapbook } from '../../store/selectors';
import { BackupPartsSheet } from './BackupPartsSheet';
import { RestoreSheet } from './RestoreSheet';

// `open` is that of the screen's overlay.
export function useBackupActions(open) {
  const { clipboard, files } = useDevice();
  const { copySecret } = useCopy();
  const remember = useQuietChange();
  const toast = useToast();
  const scrapbook = useScrapbook(wholeScrapbook);

  async function readPickedFiles() {
    const picked = await files.pickFiles();
    try {
      return picked.length > 0 ? await readAsText(files, picked) : null;
    } finally {
      discardAll(files, picked);
    }
  }

  async function restoreFrom(read, failure) {
    try {
      const text = await read();
      if (text !== null) open(RestoreSheet, { text });
    } catch (error) {
      console.warn(`Reading a backup failed: ${error.message}`);
      toast.show(
        error instanceof FileError
          ? TEXT.importing.failures.tooLarge({ limits: IMPORT_LIMITS })
          : failure,
      );
    }
  }

  return {
    async copyBackup() {
      const headline = TEXT.backup.headline(
        new Date(),
        scrapbook.codes.length,
        scrapbook.stories.length,
      );
      const text = writeBackup(scrapbook, headline);
      if (text.length > MAX_BACKUP_CHARACTERS) open(BackupPartsSheet, { scrapbook });
      else if (await copySecret(text)) remember(noteBackup);
    },

    async copyStory(story) {
      const contents = storyContents(scrapbook, story);
      const text = writeBackup(
        contents,
        TEXT.backup.storyHeadline(story.name, contents.codes.length),
      );
      if (text.length > MAX_BACKUP_CHARACTERS) toast.show(TEXT.backup.storyTooLarge);
      else await copySecret(text);
    },

    restoreFromClipboard: () => restoreFrom(() => clipboard.read(), TEXT.restore.noClipboard),
    restoreFromFiles: () => restoreFrom(readPickedFiles, TEXT.restore.notText),
  };
}
