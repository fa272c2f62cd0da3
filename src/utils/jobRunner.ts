import { JobRunner } from '../types/jobs';
import { KeepAwake } from '../types/services/system';

interface RunningJob {
  name: string;
  controller: AbortController;
  result: Promise<unknown>;
}

export function createJobRunner(keepAwake: KeepAwake): JobRunner {
  const runningJobs = new Set<RunningJob>();

  return {
    async runJob(name, work) {
      const controller = new AbortController();
      const job = { name, controller, result: work(controller.signal) };
      runningJobs.add(job);
      keepAwake.setEnabled(true);
      try {
        return await job.result;
      } finally {
        runningJobs.delete(job);
        keepAwake.setEnabled(runningJobs.size > 0);
      }
    },

    async abortJobs(name) {
      const jobs = [...runningJobs].filter(job => name === undefined || job.name === name);
      jobs.forEach(job => job.controller.abort());
      await Promise.allSettled(jobs.map(job => job.result));
    },
  };
}
