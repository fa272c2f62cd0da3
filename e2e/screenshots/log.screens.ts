import {
  createCase,
  getButton,
  getVisibleText,
  openFreshInstall,
  openSample,
  openSection,
} from '../support/app';
import { clearFaults, injectFault } from '../support/device';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

const LONG_BODY = [
  'Handover went calmly for once. We stood by the car and talked about the school play, and nobody raised their voice.',
  'Found the pension letters in the blue folder and scanned all three. The oldest one is from before we married, which may matter.',
  'To ask at the meeting: who pays the mortgage until the house is sold?',
].join('\n\n');

test('log editor', async ({ page }) => {
  await openFreshInstall(page);
  await createCase(page, 'Separation');
  await openSection(page, 'Log');
  await getVisibleText(page, 'No entries yet').waitFor();
  await captureScreen(page, 'log-empty');

  await getButton(page, 'New entry').click();
  await captureScreen(page, 'log-editor-empty');
  await getButton(page, 'Save entry').click();
  await captureScreen(page, 'log-editor-error');

  await page.getByRole('textbox', { name: 'Entry' }).fill(LONG_BODY);
  await page.getByRole('radio', { name: 'Good' }).click();
  await captureScreen(page, 'log-editor-filled');

  await getButton(page, /^Date:/).click();
  await page.getByLabel('Pick a date').fill('2099-09-23');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'log-editor-future-date');

  await getButton(page, 'Save entry').click();
  await page.getByTestId('log-row').click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'log-entry-long-text');
});

test('log list', async ({ page }) => {
  await openSample(page);
  await getVisibleText(page, 'Separation').click();
  await injectFault(page, {
    methodName: 'execute',
    argumentText: 'FROM log_entries WHERE case_id = ?',
    mode: 'reject',
  });
  await openSection(page, 'Log');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'log-error');

  await clearFaults(page);
  await getButton(page, 'Try again').click();
  await page.getByTestId('log-row').first().waitFor();
  await captureScreen(page, 'log-filled');

  await page.getByTestId('log-row').first().click();
  await getButton(page, 'Add to timeline').waitFor();
  await captureScreen(page, 'log-entry');
});
