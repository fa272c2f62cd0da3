const RETRY_DELAY_MS = 250;

export async function retryTask<Result>(
  maxAttemptCount: number,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (maxAttemptCount <= 1) {
      throw error;
    }
    await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    return retryTask(maxAttemptCount - 1, task);
  }
}
