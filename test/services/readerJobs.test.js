import { createJobQueue } from '../../services/readerJobs';

let onStall;
let queue;

beforeEach(() => {
  jest.useFakeTimers();
  onStall = jest.fn();
  queue = createJobQueue(onStall);
});

test('a job that no page takes fails in the end, and has the page restarted', async () => {
  const job = queue.run({ task: 'readStill' });

  jest.runAllTimers();

  await expect(job).rejects.toThrow('took too long');
  expect(onStall).toHaveBeenCalledTimes(1);
});

test('a job that kills the page twice makes way for the next', async () => {
  const deadly = queue.run({ task: 'deadly' });
  queue.run({ task: 'next' });

  await queue.takeJob();
  await queue.takeJob();

  expect((await queue.takeJob()).job).toEqual({ task: 'next' });
  await expect(deadly).rejects.toThrow('stopped');
});

test('a late answer is not taken for that of the next job', async () => {
  queue.run({ task: 'slow' }).catch(() => {});
  const slow = await queue.takeJob();
  jest.runAllTimers();
  const next = queue.run({ task: 'next' });

  queue.report({ id: slow.id, result: 'late' });
  queue.report({ id: (await queue.takeJob()).id, result: 'its own' });

  expect(await next).toBe('its own');
});
