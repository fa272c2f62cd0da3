export interface Progress {
  completed: number;
  total: number;
}

/** Accepted by every use case that can run for long. */
export interface JobOptions<Update = Progress> {
  signal?: AbortSignal;
  onProgress?: (update: Update) => void;
}

/** Runs work that must outlive its screen, and keeps the display on while any job runs. */
export interface JobRunner {
  runJob<Result>(name: string, work: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  /** Aborts the jobs called `name`, or every job, and resolves when they have ended. */
  abortJobs(name?: string): Promise<void>;
}
