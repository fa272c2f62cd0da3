import { JobOptions } from '../../types/jobs';
import { throwIfAborted } from '../../utils/async';

/** `onProgress` receives a fraction from 0 to 1. */
export type StepOptions = JobOptions<number>;

/** Returns the options of a step that covers the fractions from `start` to `end` of the job. */
export function scaleProgress(
  { signal, onProgress }: StepOptions,
  start: number,
  end: number,
): StepOptions {
  return { signal, onProgress: fraction => onProgress?.(start + fraction * (end - start)) };
}

/** Processes `elements` in order, reporting progress and checking for an abort between them. */
export async function processEach<Element>(
  elements: Element[],
  { signal, onProgress }: StepOptions,
  processElement: (element: Element) => Promise<void>,
): Promise<void> {
  for (const [index, element] of elements.entries()) {
    throwIfAborted(signal);
    await processElement(element);
    onProgress?.((index + 1) / elements.length);
  }
}
