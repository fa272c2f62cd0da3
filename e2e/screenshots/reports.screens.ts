import { Page } from '@playwright/test';
import { createPdf } from '../../test/fixtures/evidenceFiles';
import { createElevenMegabytePdf } from '../../test/fixtures/largePdf';
import { getButton, getVisibleText, openSample, openSection } from '../support/app';
import { clearFaults, injectFault } from '../support/device';
import { addDocuments, openEmptyEvidenceSection } from '../support/evidence';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

const GENERATION_TIMEOUT_MS = 180_000;

async function pickDate(page: Page, fieldLabel: string, date: string): Promise<void> {
  await getButton(page, new RegExp(`^${fieldLabel}:`)).click();
  await page.getByLabel('Pick a date').fill(date);
  await getButton(page, 'Done').click();
}

async function startReport(page: Page): Promise<void> {
  await getButton(page, 'New report').click();
  await getButton(page, 'Generate').click();
}

function waitForFirstPage(page: Page): Promise<void> {
  const firstPage = page.getByRole('img', { name: 'PDF page 1', exact: true });
  return firstPage.waitFor({ timeout: GENERATION_TIMEOUT_MS });
}

test('a report of the sample case', async ({ page }) => {
  await openSample(page);
  await getVisibleText(page, 'Separation').click();
  await openSection(page, 'Reports');
  await getButton(page, 'New report').click();
  await getVisibleText(page, 'Sections').waitFor();
  await captureScreen(page, 'report-builder');

  await getButton(page, /^Choose evidence/).click();
  await page.getByRole('radio', { name: /^Choose items/ }).click();
  await page.getByRole('checkbox', { name: /E-2\b/ }).click();
  await captureScreen(page, 'report-evidence-chooser');
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Other' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-builder-end');
  await getButton(page, /^Choose evidence/).click();
  await page.getByRole('radio', { name: /^All evidence/ }).click();

  await getButton(page, 'Generate').click();
  await waitForFirstPage(page);
  await captureScreen(page, 'report-preview');
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  await getButton(page, 'Continue').click();
  await (await download).saveAs('screenshots/report-sample.pdf');
});

test('errors, progress and volumes', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await addDocuments(page, {
    'Tax return.pdf': Buffer.from(await createElevenMegabytePdf()),
    'Deeds.pdf': Buffer.from(await createElevenMegabytePdf()),
    'Payslip.pdf': await createPdf({ password: 'secret' }),
  });
  await getButton(page, 'Done').click();
  await openSection(page, 'Reports');
  await getVisibleText(page, 'No reports yet').waitFor();
  await captureScreen(page, 'reports-empty');

  await getButton(page, 'New report').click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await pickDate(page, 'End date', '2020-01-31');
  await getButton(page, 'Generate').click();
  await getVisibleText(page, 'Nothing in this range').waitFor();
  await captureScreen(page, 'report-builder-empty-range');
  await pickDate(page, 'Start date', '2020-02-01');
  await captureScreen(page, 'report-builder-reversed-range');

  await page.getByRole('radio', { name: 'All dates' }).click();
  await injectFault(page, { methodName: 'printHtml', mode: 'reject' });
  await getButton(page, 'Generate').click();
  await getVisibleText(page, 'This report failed').waitFor();
  await captureScreen(page, 'report-failed');

  await clearFaults(page);
  await getButton(page, 'Back').click();
  await startReport(page);
  await waitForFirstPage(page);
  await captureScreen(page, 'report-volumes');
  await getButton(page, 'See why').click();
  await captureScreen(page, 'report-failed-exhibits');
  await getButton(page, /Payslip/).click();
  await getVisibleText(page, 'This PDF needs a password').waitFor();
  await getButton(page, 'Back').click();

  await getButton(page, 'Back').click();
  await injectFault(page, { methodName: 'printHtml', mode: 'pending' });
  await startReport(page);
  await getVisibleText(page, 'Labeling exhibits').waitFor();
  await captureScreen(page, 'report-progress');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'reports-list');
  await getButton(page, 'Report menu').last().click();
  await captureScreen(page, 'report-menu');
});
