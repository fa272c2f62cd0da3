import { Page } from '@playwright/test';
import { createCase, getButton, getVisibleText, openFreshInstall, openSection } from './app';

/** Starts from a fresh install and stops at the empty Recordings section of "Separation". */
export async function openEmptyRecordings(page: Page): Promise<void> {
  await openFreshInstall(page);
  await createCase(page, 'Separation');
  await openSection(page, 'Recordings');
  await getVisibleText(page, 'No recordings yet').waitFor();
}

/** Starts on the idle recorder and returns while it records, after at least two seconds. */
export async function recordTwoSeconds(page: Page): Promise<void> {
  await getButton(page, 'Record').click();
  await page
    .getByRole('timer')
    .getByText(/^0:(0[2-9]|[1-5]\d)$/)
    .waitFor();
}
