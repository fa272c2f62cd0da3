import { AppError } from './errors';

export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Returns a function that writes one value at a time and skips values that were superseded. */
export function createLatestValueWriter<Value>(
  writeValue: (value: Value) => Promise<void>,
): (value: Value) => Promise<void> {
  const enqueueTask = createTaskQueue();
  let latestRevision = 0;
  return value => {
    latestRevision += 1;
    const revision = latestRevision;
    return enqueueTask(async () => (revision === latestRevision ? writeValue(value) : undefined));
  };
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('aborted', 'signal was aborted');
  }
}

/** Lets rendering and touch handling run between the steps of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
