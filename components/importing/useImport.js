import { useEffect, useEffectEvent, useState } from 'react';
import { IMPORT_LIMITS } from '../../codes/importLimits';
import { readFiles } from '../../codes/readFiles';
import { useDevice } from '../../contexts/DeviceContext';
import { useReader } from '../../hooks/useReader';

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
        if (picked.length > IMPORT_LIMITS.files)
          return { pages: [], failures: [{ reason: 'tooManyFiles' }] };
        return await readFiles(picked, { files, reader, signal, onProgress: setProgress });
      } finally {
        for (const { uri } of picked) files.discard(uri).catch(console.warn);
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
