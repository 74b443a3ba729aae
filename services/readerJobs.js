const TIME_LIMIT_MS = 30_000;
const ATTEMPTS = 2;

// The jobs that wait for the reader's page. The app calls `run`, and the page `takeJob` and
// `report`. `onStall` is told when a job runs out of time.
export function createJobQueue(onStall) {
  let entries = [];
  let lastId = 0;
  let handToPage = null;

  function handOver() {
    if (!handToPage || entries.length === 0) return;
    const [next] = entries;
    next.attempts += 1;
    handToPage({ id: next.id, job: next.job });
    handToPage = null;
  }

  // An answer that comes too late finds no entry.
  function report({ id, result, failure }) {
    const entry = entries.find((each) => each.id === id);
    if (!entry) return;
    entries = entries.filter((each) => each !== entry);
    clearTimeout(entry.timer);
    if (failure) entry.reject(new Error(failure));
    else entry.resolve(result);
  }

  function run(job) {
    lastId += 1;
    const id = lastId;
    const timer = setTimeout(() => {
      report({ id, failure: 'The reader took too long' });
      onStall();
    }, TIME_LIMIT_MS);

    return new Promise((resolve, reject) => {
      entries.push({ id, job, attempts: 0, timer, resolve, reject });
      handOver();
    });
  }

  // A job stays first in line until it is reported. So a page that the system killed and reloaded
  // gets it again, unless that job seems to be what kills it.
  function takeJob() {
    if (entries[0]?.attempts >= ATTEMPTS) {
      report({ id: entries[0].id, failure: 'The reader stopped' });
    }
    return new Promise((resolve) => {
      handToPage = resolve;
      handOver();
    });
  }

  return { run, takeJob, report };
}
