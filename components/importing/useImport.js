import { useEffect, useEffectEvent, useState } from 'react';
import { IMPORT_LIMITS } from '../../codes/importLimits';
import { discardAll, readAsText, readFiles } from '../../codes/readFiles';
import { useDevice } from '../../contexts/DeviceContext';
import { useReader } from '../../hooks/useReader';
import { holdsBackup } from '../../store/backup/backupText';

// Files in which the reader recognised nothing may be a backup's text.
async function findBackupText(files, picked, { failures }) {
  const unknown = failures.filter(({ reason }) => reason === 'unknownKind');
  if (unknown.length < picked.length) return null;
  const text = await readAsText(files, picked).catch(() => '');
  return holdsBackup(text) ? text : null;
}

// Opens the system's picker, and reads what is picked until that is done or `isCancelled`. Returns
// the progress. `onDone` gets what `readFiles` found, which is nothing at all if nothing is picked.
export function useImport(source, { isCancelled, onDone }) {
  const { files } = useDevice();
  const reader = useReader();
  const [progress, setProgress] = useState(null);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    if (isCancelled) return;
    const cancelling = new AbortController();
    const { signal } = cancelling;

    async function pickAndRead() {
      const picked = await (source === 'pictures' ? files.pickPictures() : files.pickFiles());
      try {
        if (picked.length > IMPORT_LIMITS.files) {
          return { pages: [], failures: [{ reason: 'tooManyFiles' }] };
        }
        const found = await readFiles(picked, { files, reader, signal, onProgress: setProgress });
        return { ...found, backupText: await findBackupText(files, picked, found) };
      } finally {
        discardAll(files, picked);
      }
    }

    pickAndRead()
      .catch((error) => {
        console.warn(`Picking failed: ${error.message}`);
        return { pages: [], failures: [{ reason: 'noPicker' }] };
      })
      .then((found) => !signal.aborted && finish(found));
    return () => cancelling.abort();
  }, [source, files, reader, isCancelled]);

  return progress;
}
