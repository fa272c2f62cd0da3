const REQUEST_KEY = 'isResetRequested';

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
    await rootDirectory.removeEntry(name, { recursive: true });
  }
  localStorage.clear();
  sessionStorage.clear();
}
