import { readFileSync, writeFileSync } from 'node:fs';
import { Page } from '@playwright/test';
import { addDays } from 'date-fns';
import {
  createCase,
  getButton,
  getVisibleText,
  openFreshInstall,
  openSample,
} from '../support/app';
import {
  chooseBackupFile,
  downloadArchive,
  generateDefaultReport,
  JOB_TIMEOUT_MS,
  openShareOriginals,
  submitNewPassphrase,
  submitPassphrase,
} from '../support/backup';
import { clearFaults, injectFault, setDeviceSettings } from '../support/device';
import { openSettings } from '../support/lock';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

async function captureWhenShown(page: Page, text: string | RegExp, name: string): Promise<void> {
  await getVisibleText(page, text).first().waitFor({ timeout: JOB_TIMEOUT_MS });
  await captureScreen(page, name);
}

/** Returns the path of a copy with zeroed bytes in two of its files. */
function writeDamagedCopy(backupPath: string): string {
  const bytes = readFileSync(backupPath);
  for (const offset of [0.6, 0.9].map(fraction => Math.floor(bytes.length * fraction))) {
    bytes.fill(0, offset, offset + 100);
  }
  const path = test.info().outputPath('A copy of my archive with a rather long name (2).zip');
  writeFileSync(path, bytes);
  return path;
}

async function captureBackupFlow(page: Page): Promise<string> {
  await getButton(page, /^Backup file/).click();
  await captureWhenShown(page, 'Passphrase again', 'backup-form');
  await page.getByLabel('Passphrase', { exact: true }).fill('short');
  await getButton(page, 'Make backup file').click();
  await captureWhenShown(page, 'Use 12 characters or more', 'backup-form-errors');

  await setDeviceSettings(page, { isStorageFull: true });
  await submitNewPassphrase(page);
  await captureWhenShown(page, /^Not enough storage/, 'backup-storage-full');
  await setDeviceSettings(page, { isStorageFull: false });

  await injectFault(page, { methodName: 'listEntries', mode: 'pending' });
  await submitNewPassphrase(page);
  await captureWhenShown(page, '60% done', 'backup-progress');
  await clearFaults(page);
  await captureWhenShown(page, 'Checked and ready to save', 'backup-ready');
  await getButton(page, 'Close').click();
  await captureWhenShown(page, 'Leave without a saved backup?', 'backup-leave');
  await getButton(page, 'Stay').click();

  const backupPath = await downloadArchive(page, 'Save backup file');
  await captureWhenShown(page, 'Did the file get saved?', 'backup-confirm');
  await getButton(page, 'Yes, it is saved').click();
  await captureWhenShown(page, 'Your backup is saved', 'backup-done');
  await getButton(page, 'Done').click();
  return backupPath;
}

async function captureRestoreFlow(page: Page, backupPath: string): Promise<void> {
  await getButton(page, /^Restore from a backup/).click();
  await captureWhenShown(page, 'Bring your cases back', 'restore-start');
  await chooseBackupFile(page, __filename);
  await captureWhenShown(page, /^This is not a Daybinder backup/, 'restore-unrelated-file');

  await chooseBackupFile(page, writeDamagedCopy(backupPath));
  await submitPassphrase(page, 'not the passphrase');
  await captureWhenShown(page, /^That is not the passphrase/, 'restore-wrong-passphrase');
  await submitPassphrase(page);
  await captureWhenShown(page, 'Not everything is intact', 'restore-review-damaged');
  await page.getByRole('radio', { name: 'Keep both' }).last().click();
  await captureScreen(page, 'restore-review-existing');
  await getButton(page, 'Restore 1 case').click();
  await captureWhenShown(page, '1 case restored', 'restore-done');
}

async function captureRecoveryFlow(page: Page, backupPath: string): Promise<void> {
  await injectFault(page, { methodName: 'execute', argumentText: 'sqlite_master', mode: 'reject' });
  await page.goto('/');
  await captureWhenShown(page, 'Daybinder could not open your data', 'restore-startup-error');
  await clearFaults(page);
  await getButton(page, 'Restore from a backup file').click();
  await chooseBackupFile(page, backupPath);
  await submitPassphrase(page);
  await captureWhenShown(page, 'Everything is intact', 'restore-review-recovery');
  await getButton(page, 'Restore 2 cases').click();
  await captureWhenShown(page, '2 cases restored', 'restore-done-recovery');
}

test('backup and restore', async ({ page }) => {
  test.slow();
  await openSample(page);
  await openSettings(page);
  const backupPath = await captureBackupFlow(page);
  await captureRestoreFlow(page, backupPath);
  await captureRecoveryFlow(page, backupPath);
});

test('backup without cases', async ({ page }) => {
  await openFreshInstall(page);
  await openSettings(page);
  await injectFault(page, { methodName: 'execute', argumentText: 'page_count', mode: 'pending' });
  await getButton(page, /^Backup file/).click();
  await getButton(page, 'Close').waitFor();
  await captureScreen(page, 'backup-loading');
  await clearFaults(page);
  await captureWhenShown(page, 'Nothing to back up yet', 'backup-empty');
});

test('backup reminder', async ({ page }) => {
  await openFreshInstall(page);
  await createCase(page, 'Separation');
  await page.clock.setSystemTime(addDays(Date.now(), 31));
  await page.reload();
  await captureWhenShown(page, 'Make a backup', 'backup-reminder');
});

test('share with original files', async ({ page }) => {
  test.slow();
  await openSample(page);
  await generateDefaultReport(page, 'Separation');
  await openShareOriginals(page);
  await captureWhenShown(page, 'In the ZIP file', 'originals-options');
  await page.getByRole('switch', { name: /password/ }).click();
  await page.getByLabel('Password', { exact: true }).fill('for my lawyer only');
  await captureScreen(page, 'originals-password');

  for (const methodName of ['copyFile', 'hashFile']) {
    await injectFault(page, { methodName, argumentText: '/recordings/', mode: 'reject' });
  }
  await injectFault(page, { methodName: 'createArchive', mode: 'pending' });
  await getButton(page, 'Make ZIP file').click();
  await captureWhenShown(page, '40% done', 'originals-progress');
  await clearFaults(page);
  await captureWhenShown(page, 'Ready to share', 'originals-ready');
});
