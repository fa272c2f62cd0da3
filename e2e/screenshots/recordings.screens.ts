import { getButton, getVisibleText, openSample, openSection } from '../support/app';
import { clearFaults, injectFault, setDeviceSettings, setLifecycleState } from '../support/device';
import { openEmptyRecordings, recordTwoSeconds } from '../support/recorder';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

const LONG_TITLE =
  'What I remember of the conversation outside the school about the spring holidays and who collects the children';
const LONG_NOTES =
  'Recorded in the car ten minutes afterwards. The part about the passports starts near the end. Ask at the next meeting whether the dates that we agreed on by text still count.';

test('recorder', async ({ page }) => {
  await openEmptyRecordings(page);
  await captureScreen(page, 'recordings-empty');

  await setDeviceSettings(page, { arePermissionsDenied: true });
  await getButton(page, 'New recording').click();
  await getVisibleText(page, 'Microphone access is off').waitFor();
  await captureScreen(page, 'recorder-denied');

  await getButton(page, 'Open Settings').click();
  await getVisibleText(page, 'Ready').waitFor();
  await captureScreen(page, 'recorder-ready');

  await recordTwoSeconds(page);
  await captureScreen(page, 'recorder-recording');
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'recorder-paused');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'recorder-exit-question');
  await getButton(page, 'Keep recording').click();

  await setLifecycleState(page, 'background');
  await setLifecycleState(page, 'active');
  await getVisibleText(page, 'Recording interrupted').waitFor();
  await captureScreen(page, 'recorder-interrupted');

  await getButton(page, 'Open recording').click();
  await getButton(page, 'Edit title and notes').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await page.getByRole('textbox', { name: 'Notes' }).fill(LONG_NOTES);
  await captureScreen(page, 'recording-form');
  await getButton(page, 'Save changes').click();
  await page.getByRole('heading', { name: LONG_TITLE }).waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'recording-detail-long-text');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'recordings-long-text');
});

test('recorder errors', async ({ page }) => {
  await openEmptyRecordings(page);
  await getButton(page, 'New recording').click();
  await injectFault(page, { methodName: 'hashFile', mode: 'reject' });
  await recordTwoSeconds(page);
  await getButton(page, 'Stop').click();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'recorder-save-error');

  await clearFaults(page);
  await getButton(page, 'Try again').click();
  await getVisibleText(page, 'Recording saved').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await getButton(page, 'Close').click();
  await injectFault(page, { methodName: 'startPlayback', mode: 'reject' });
  await getButton(page, 'Play R-1').click();
  await getVisibleText(page, /could not be played/).waitFor();
  await captureScreen(page, 'recordings-playback-error');
});

test('recordings list', async ({ page }) => {
  await openSample(page);
  await getVisibleText(page, 'Separation').click();
  await injectFault(page, { methodName: 'execute', argumentText: 'max(number)', mode: 'pending' });
  await openSection(page, 'Recordings');
  await captureScreen(page, 'recordings-loading');

  await clearFaults(page);
  await getButton(page, 'Play R-1').waitFor();
  await captureScreen(page, 'recordings-filled');
  await getButton(page, 'Play R-1').click();
  await getButton(page, 'Skip forward 15 seconds').click();
  await captureScreen(page, 'recordings-playing');

  await getVisibleText(page, /^R-1 · \d/).click();
  await getButton(page, 'Add to timeline').waitFor();
  await captureScreen(page, 'recording-detail');
});
