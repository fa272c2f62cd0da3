import { enterPin, getButton, getVisibleText, openFreshInstall, openSample } from '../support/app';
import { clearFaults, injectFault } from '../support/device';
import { openSettings, setUpPin, TEST_PIN } from '../support/lock';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

test('settings with data', async ({ page }) => {
  await openSample(page);
  await openSettings(page);
  await page.getByTestId('storage-total').waitFor();
  await captureScreen(page, 'settings');

  await getVisibleText(page, /^Daybinder \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
});

test('settings without a lock', async ({ page }) => {
  await openFreshInstall(page);
  await injectFault(page, { methodName: 'listDirectory', mode: 'reject' });
  await openSettings(page);
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'settings-storage-error');

  await clearFaults(page);
  await injectFault(page, { methodName: 'listDirectory', mode: 'pending' });
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'settings-storage-loading');

  await clearFaults(page);
  await page.getByTestId('storage-total').waitFor();
  await captureScreen(page, 'settings-no-lock');

  await getButton(page, 'Disclaimer and privacy').click();
  await captureScreen(page, 'privacy');
  await getVisibleText(page, /only a backup file/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-end');
});

test('settings with a lock', async ({ page }) => {
  await setUpPin(page);
  await openSettings(page);
  await getButton(page, /^Auto-lock/).click();
  await captureScreen(page, 'settings-auto-lock');
  await page.getByRole('radio', { name: 'Immediately' }).click();

  await getButton(page, 'Change PIN').click();
  await captureScreen(page, 'change-pin-current');
  await enterPin(page, TEST_PIN);
  await getVisibleText(page, 'Choose a new PIN').waitFor();
  await captureScreen(page, 'change-pin-new');
  await getButton(page, 'Close').click();

  await getButton(page, 'Delete all data').click();
  await captureScreen(page, 'delete-all');
  await page.getByRole('textbox').fill('DELETE');
  await getButton(page, 'Delete everything').click();
  await captureScreen(page, 'identity-check');

  await injectFault(page, { methodName: 'deletePath', mode: 'pending' });
  await enterPin(page, TEST_PIN);
  await getVisibleText(page, 'Deleting all data').waitFor();
  await captureScreen(page, 'delete-all-progress');
});
