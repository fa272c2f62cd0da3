import { SqlExecutor } from '../types/database';

/** Runs at launch, when no generation can be in progress. */
export async function failGeneratingReports(executor: SqlExecutor): Promise<void> {
  await executor.execute("UPDATE reports SET status = 'failed' WHERE status = 'generating'");
}
