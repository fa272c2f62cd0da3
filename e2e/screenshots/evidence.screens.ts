import { Page } from '@playwright/test';
import { MAX_TEXT_SIZE_BYTES } from '../../src/constants/evidenceLimits';
import { createImage, createPdf } from '../../test/fixtures/evidenceFiles';
import { getButton, getVisibleText, openSample, openSection } from '../support/app';
import {
  clearFaults,
  injectFault,
  pickFiles,
  sendIncomingFile,
  setDeviceSettings,
} from '../support/device';
import { addAndOpenDocument, addDocuments, openEmptyEvidenceSection } from '../support/evidence';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

async function openSampleEvidence(page: Page): Promise<void> {
  await openSample(page);
  await getVisibleText(page, /^Separation/)
    .first()
    .click();
  await openSection(page, 'Evidence');
}

async function toggleFilter(page: Page, name: string): Promise<void> {
  await page.getByRole('checkbox', { name, exact: true }).click();
}

test('evidence browsing', async ({ page }) => {
  await openSampleEvidence(page);
  await captureScreen(page, 'evidence-grid');
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: /^Front of the house/ }).click();
  await captureScreen(page, 'evidence-selection');
  await getButton(page, 'Tag').click();
  await captureScreen(page, 'evidence-annotate');
  await getButton(page, 'Close').click();
  await getButton(page, 'Show as list').click();
  await captureScreen(page, 'evidence-list');
  await toggleFilter(page, 'Videos');
  await toggleFilter(page, 'No date');
  await captureScreen(page, 'evidence-no-matches');
  await getButton(page, 'Add evidence').click();
  await captureScreen(page, 'evidence-add-sheet');
  await getButton(page, /^Paste text/).click();
  await getButton(page, 'Save text').click();
  await captureScreen(page, 'evidence-paste-text');
});

test('evidence viewer kinds', async ({ page }) => {
  await openSampleEvidence(page);
  const titlesByFilter = {
    Photos: 'Front of the house',
    Videos: 'Garage contents',
    PDFs: 'Savings statement',
    Audio: 'Voicemail from the club',
    Text: 'Email about the school break',
  };
  for (const [filter, title] of Object.entries(titlesByFilter)) {
    await toggleFilter(page, filter);
    await getVisibleText(page, title).click();
    await captureScreen(page, `evidence-viewer-${filter.toLowerCase()}`);
    await getButton(page, 'Back').click();
  }
  await toggleFilter(page, 'Photos');
  await getVisibleText(page, 'Texts about pickup').click();
  await getButton(page, 'Expand').click();
  await captureScreen(page, 'evidence-viewer-expanded');
});

test('evidence viewer notices', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await addAndOpenDocument(page, 'Payslip.pdf', await createPdf({ password: 'secret' }));
  await getButton(page, 'Enter password').waitFor();
  await captureScreen(page, 'evidence-viewer-locked-pdf');
  await getButton(page, 'Enter password').click();
  await captureScreen(page, 'evidence-viewer-password');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await addAndOpenDocument(
    page,
    `${'Proposed parenting schedule '.repeat(4)}final.docx`,
    'content',
  );
  await getButton(page, 'Check for changes').click();
  await captureScreen(page, 'evidence-viewer-other-file');
});

test('evidence import', async ({ page }) => {
  const screenshot = await createImage({ format: 'png' });
  await openEmptyEvidenceSection(page);
  await captureScreen(page, 'evidence-empty');
  await addDocuments(page, { 'Screenshot_20260304-091502.png': screenshot });
  await page.getByRole('textbox', { name: 'Tags' }).fill('school, pickup, late');
  await captureScreen(page, 'evidence-form');
  await getButton(page, 'Save details').click();

  await injectFault(page, { methodName: 'hashFile', argumentText: '.pdf', mode: 'pending' });
  await addDocuments(page, {
    'Copy.png': screenshot,
    'Second copy.png': screenshot,
    'Call notes.txt': Buffer.from('Met at the café', 'latin1'),
    'Statement.pdf': await createPdf(),
    'Empty scan.jpg': '',
  });
  await captureScreen(page, 'evidence-progress');
  await clearFaults(page);
  await getButton(page, 'Skip').waitFor();
  await captureScreen(page, 'evidence-duplicates');
  await getButton(page, 'Skip').click();
  await captureScreen(page, 'evidence-summary');
  await getButton(page, 'Done').click();
  await getVisibleText(page, 'Call notes').click();
  await captureScreen(page, 'evidence-viewer-encoding');
});

test('evidence interruptions', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await setDeviceSettings(page, { arePermissionsDenied: true });
  await getButton(page, 'Add evidence').click();
  await getButton(page, /^Take photo/).click();
  await captureScreen(page, 'evidence-camera-denied');
  await getButton(page, 'Not now').click();

  for (const [mode, name] of [
    ['pending', 'loading'],
    ['reject', 'error'],
  ] as const) {
    await openSection(page, 'Timeline');
    await injectFault(page, { methodName: 'execute', argumentText: 'evidence AS source', mode });
    await openSection(page, 'Evidence');
    await captureScreen(page, `evidence-${name}`);
    await clearFaults(page);
  }

  await sendIncomingFile(page, 'Bank statement.pdf', await createPdf());
  await captureScreen(page, 'evidence-incoming');
});

test('evidence limits', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await injectFault(page, { methodName: 'hashFile', mode: 'reject' });
  await getButton(page, 'Add evidence').click();
  await pickFiles(getButton(page, /^Take photo/), {
    name: 'capture.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage(),
  });
  await getButton(page, 'Discard photo').waitFor();
  await captureScreen(page, 'evidence-camera-failure');
  await getButton(page, 'Discard photo').click();
  await clearFaults(page);

  await addDocuments(page, { 'Call history.log': Buffer.alloc(MAX_TEXT_SIZE_BYTES + 1, 'call\n') });
  await getButton(page, 'Done').click();
  await getVisibleText(page, 'Call history').click();
  await getVisibleText(page, 'This text is too long to show').waitFor();
  await captureScreen(page, 'evidence-viewer-long-text');
});
