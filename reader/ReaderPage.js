'use dom';

import { useEffect, useEffectEvent } from 'react';
import { createReader, fromBase64 } from './createReader';

// Runs in a web view, since Hermes has no WebAssembly. Its props are calls into the app. The page
// asks for each job, because a file passed as a prop would be sent again on every render.
export default function ReaderPage({ loadEngine, takeJob, report }) {
  const work = useEffectEvent(async () => {
    const doJob = createReader((name) => loadEngine(name).then(fromBase64));
    for (;;) {
      const { id, job } = await takeJob();
      try {
        await report({ id, result: await doJob(job) });
      } catch (error) {
        await report({ id, failure: String(error) });
      }
    }
  });

  useEffect(() => {
    work();
  }, []);

  return null;
}
