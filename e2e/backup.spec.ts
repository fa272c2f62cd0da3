import { execFileSync } from 'node:child_process';
import { Page } from '@playwright/test';
import { nodeArchiver } from '../dev/node/nodeArchiver';
import { SAMPLE_PIN } from '../dev/sample/samplePin';
import { enterPin, getButton, getVisibleText, openSample, openSection } from './support/app';
import {
  chooseBackupFile,
  downloadArchive,
  generateDefaultReport,
  JOB_TIMEOUT_MS,
  openShareOriginals,
  submitNewPassphrase,
  submitPassphrase,
} from './support/backup';
import { openSettings } from './support/lock';
import { expect, test } from './support/test';

function readCaseCards(page: Page): Promise<string[]> {
  return getButton(page, /Log entries/).allInnerTexts();
}

test('backs up, deletes all data and restores', async ({ page }) => {
  test.slow();
  await openSample(page);
  const expectedCards = await readCaseCards(page);
  await openSettings(page);
  await getButton(page, /^Backup file/).click();
  await submitNewPassphrase(page);
  const backupPath = await downloadArchive(page, 'Save backup file');
  await getButton(page, 'Yes, it is saved').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Delete all data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete everything').click();
  await enterPin(page, SAMPLE_PIN);
  await getButton(page, 'I understand').click();
  await getButton(page, /^Skip/).click();

  await getButton(page, 'Restore from a backup file').click();
  await chooseBackupFile(page, backupPath);
  await submitPassphrase(page);
  await getButton(page, 'Restore 2 cases').click({ timeout: JOB_TIMEOUT_MS });
  await getButton(page, 'Done').click({ timeout: JOB_TIMEOUT_MS });

  expect(expectedCards).toHaveLength(2);
  await expect.poll(() => readCaseCards(page)).toEqual(expectedCards);
  await getVisibleText(page, 'Separation').click();
  await openSection(page, 'Evidence');
  await expect(page.locator('img[src*="thumbnail"]').first()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('shares a report with originals that sha256sum verifies', async ({ page }) => {
  test.slow();
  await openSample(page);
  await generateDefaultReport(page, 'House sale');
  await openShareOriginals(page);

  await getButton(page, 'Make ZIP file').click();
  const archivePath = await downloadArchive(page, 'Share ZIP file');

  const outputDirectory = test.info().outputPath('extracted');
  await nodeArchiver.extractArchive({ archivePath, outputDirectory });
  const output = execFileSync('sha256sum', ['-c', 'SHA256SUMS'], { cwd: outputDirectory });
  expect(output.toString()).toMatch(/^Report .+\.pdf: OK\nE-\d+ .+: OK\n/);
});
