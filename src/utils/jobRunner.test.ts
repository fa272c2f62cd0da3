import { createJobRunner } from './jobRunner';

function waitForAbort(signal) {
  return new Promise(resolve => signal.addEventListener('abort', resolve));
}

function startTwoJobs() {
  const keepAwake = { setEnabled: jest.fn() };
  const jobRunner = createJobRunner(keepAwake);
  jobRunner.runJob('import', waitForAbort);
  jobRunner.runJob('report', waitForAbort);
  return { keepAwake, jobRunner };
}

test('keeps the display on while another job runs', async () => {
  const { keepAwake, jobRunner } = startTwoJobs();

  await jobRunner.abortJobs('import');

  expect(keepAwake.setEnabled).toHaveBeenLastCalledWith(true);
});

test('releases the display when the last job ends', async () => {
  const { keepAwake, jobRunner } = startTwoJobs();

  await jobRunner.abortJobs();

  expect(keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
});
