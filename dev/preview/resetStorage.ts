import { retryTask } from '../browser/retryTask';

const REQUEST_KEY = 'isResetRequested';
const MAX_DELETE_ATTEMPT_COUNT = 60;

/** The running app holds the database file open, so the next page load does the erasing. */
export function requestReset(): void {
  sessionStorage.setItem(REQUEST_KEY, 'true');
  location.assign('/');
}

export async function finishRequestedReset(): Promise<void> {
  if (sessionStorage.getItem(REQUEST_KEY) === null) {
    return;
  }
  const rootDirectory = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(rootDirectory.keys())) {
    // The previous page's SQLite worker keeps its file open for about 2 s after the unload.
    await retryTask(MAX_DELETE_ATTEMPT_COUNT, () =>
      rootDirectory.removeEntry(name, { recursive: true }),
    );
  }
  localStorage.clear();
  sessionStorage.clear();
}
