import { getErrorCode } from './errors';

/**
 * Logs an unexpected failure by operation and error class. `operation` must be a fixed string.
 * The error's message is omitted because native libraries put file names and SQL values in it.
 */
export function logError(operation: string, error: unknown): void {
  if (getErrorCode(error) === 'unexpected') {
    // eslint-disable-next-line no-console
    console.warn(`${operation} failed with ${error instanceof Error ? error.name : typeof error}`);
  }
}
