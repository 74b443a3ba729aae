import { decodeOwnDrawing } from '../../reader/decode';
import { createJobQueue } from '../../services/readerJobs';
import { rasterise } from '../support/readBack';

const JOB_MS = 20;

const parseFile = (base64) => JSON.parse(Buffer.from(base64, 'base64').toString());

// The phone's own job queue, with a page that takes the fake files at their word. Drawings are
// really read, by ZXing. `beforeJob` can slow or break the page, and `kill` reloads it.
export function createFakeReader() {
  const queue = createJobQueue(() => {});
  const openFiles = new Map();
  let currentPage = null;

  const reader = {
    jobs: [],
    holds: 0,
    beforeJob: null,
    kill: startPage,
    tasks: {
      readDrawing: ({ drawing }) => decodeOwnDrawing(rasterise(drawing)),
      readStill: ({ base64 }) => parseFile(base64).pages[0],
      openFile({ fileId, base64 }) {
        const { pages, refusal = 'unknownKind' } = parseFile(base64);
        openFiles.set(fileId, pages);
        return pages ? { pageCount: pages.length } : { refusal };
      },
      readPage: ({ fileId, index }) => openFiles.get(fileId)[index],
      closeFile: ({ fileId }) => openFiles.delete(fileId),
    },
    run: queue.run,
    hold() {
      reader.holds += 1;
      return () => void (reader.holds -= 1);
    },
  };

  async function startPage() {
    const page = Symbol('page');
    currentPage = page;
    openFiles.clear();
    while (currentPage === page) {
      const { id, job } = await queue.takeJob();
      const outcome = await doJob(job).then(
        (result) => ({ result }),
        (error) => ({ failure: error.message }),
      );
      if (currentPage === page) queue.report({ id, ...outcome });
    }
  }

  async function doJob(job) {
    reader.jobs.push(job.task);
    await new Promise((resolve) => setTimeout(resolve, JOB_MS));
    await reader.beforeJob?.(job);
    return reader.tasks[job.task](job);
  }

  startPage();
  return reader;
}
