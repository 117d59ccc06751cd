import { useBlockEmployer } from '../../src/hooks/useBlocks';
import { DEFAULT_JOB_FILTERS, useJobs } from '../../src/hooks/useJobs';
import { respondWith } from '../support/FakeApi';
import { createJob, createPage } from '../support/records';
import { runAction, TestDevice } from '../support/TestDevice';

test("a blocked employer's jobs leave the list even if the connection then fails", async () => {
  const device = new TestDevice();
  const otherJob = createJob({ id: 'job-2', employerId: 'employer-2' });
  device.api.handle('GET /jobs', () => respondWith(createPage([createJob(), otherJob])));
  device.api.handle('PUT /blocks/employer-1', () => {
    device.api.connection = 'offline';
    return new Response(null, { status: 204 });
  });
  const app = await device.launch(() => ({
    jobs: useJobs(DEFAULT_JOB_FILTERS).items,
    block: useBlockEmployer().mutate,
  }));

  await runAction(() => app.current.block('employer-1'));

  expect(app.current.jobs).toEqual([otherJob]);
});
