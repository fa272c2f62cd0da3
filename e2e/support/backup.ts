import { Page, test } from '@playwright/test';
import { SAMPLE_PIN } from '../../dev/sample/samplePin';
import { enterPin, getButton, getVisibleText, openSection } from './app';
import { pickFiles } from './device';

/** The preview encrypts in JavaScript, which is slow on a busy machine. */
export const JOB_TIMEOUT_MS = 180_000;
const BACKUP_PASSPHRASE = 'maple river candle stone';

export async function submitNewPassphrase(page: Page): Promise<void> {
  await page.getByLabel('Passphrase', { exact: true }).fill(BACKUP_PASSPHRASE);
  await page.getByLabel('Passphrase again').fill(BACKUP_PASSPHRASE);
  await getButton(page, 'Make backup file').click();
}

/** Passes the legal reminder and the sample's PIN. Returns the path of the shared file. */
export async function downloadArchive(page: Page, buttonLabel: string): Promise<string> {
  await getButton(page, buttonLabel).click({ timeout: JOB_TIMEOUT_MS });
  await getButton(page, 'Continue').click();
  const [download] = await Promise.all([page.waitForEvent('download'), enterPin(page, SAMPLE_PIN)]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

export function chooseBackupFile(page: Page, path: string): Promise<void> {
  return pickFiles(getButton(page, 'Choose the file'), path);
}

export async function submitPassphrase(page: Page, passphrase = BACKUP_PASSPHRASE): Promise<void> {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await getButton(page, 'Open backup').click();
}

/** Starts at the Cases screen, and stops at the preview of a report with the default options. */
export async function generateDefaultReport(page: Page, caseTitle: string): Promise<void> {
  await getVisibleText(page, caseTitle).click();
  await openSection(page, 'Reports');
  await getButton(page, 'New report').click();
  await getButton(page, 'Generate').click();
  await getButton(page, 'Share').waitFor({ timeout: JOB_TIMEOUT_MS });
}

export async function openShareOriginals(page: Page): Promise<void> {
  await getButton(page, 'Report menu').click();
  await getVisibleText(page, 'Share with original files').click();
}
