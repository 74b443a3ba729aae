import pdfiumEngine from '@hyzyla/pdfium/pdfium.wasm';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import zxingEngine from 'zxing-wasm/reader/zxing_reader.wasm';
import ReaderPage from '../reader/ReaderPage';
import { createJobQueue } from './readerJobs';

const ENGINES = { zxing: zxingEngine, pdfium: pdfiumEngine };
// Long enough to get from one screen that needs the reader to the next.
const LINGER_MS = 10_000;

const usePage = create(() => ({ holds: 0, restarts: 0 }));
const jobs = createJobQueue(() => usePage.setState(({ restarts }) => ({ restarts: restarts + 1 })));

// iOS does not let the page fetch the files beside it.
async function loadEngine(name) {
  const { localUri } = await Asset.fromModule(ENGINES[name]).downloadAsync();
  return new File(localUri).base64();
}

// The web view runs only while something holds it. Returns the function that lets go.
function hold() {
  const addHolds = (step) => usePage.setState(({ holds }) => ({ holds: holds + step }));
  addHolds(1);
  return () => {
    setTimeout(() => addHolds(-1), LINGER_MS);
  };
}

export const reader = { hold, run: (job) => jobs.run(job).finally(hold()) };

export function ReaderHost({ children }) {
  const isHeld = usePage(({ holds }) => holds > 0);
  const restarts = usePage((page) => page.restarts);

  return (
    <>
      {isHeld && (
        <View aria-hidden style={styles.onePoint}>
          <ReaderPage
            key={restarts}
            loadEngine={loadEngine}
            takeJob={jobs.takeJob}
            report={jobs.report}
          />
        </View>
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  // The system may not run a web view that has no size.
  onePoint: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
