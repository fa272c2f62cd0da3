import { Page } from '@playwright/test';
import { enterPin, getButton, getVisibleText, launchApp } from '../support/app';
import { clearFaults, injectFault, setDeviceSettings } from '../support/device';
import { TEST_PIN, setUpPin } from '../support/lock';
import { expect, test } from '../support/test';
import { captureScreen } from './captureScreen';

async function enterWrongPin(page: Page): Promise<void> {
  await enterPin(page, '0000');
  await expect(page.getByRole('img', { name: '0 digits entered' })).toBeVisible();
}

test('first run', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'notice');

  await injectFault(page, { methodName: 'execute', argumentText: 'INTO settings', mode: 'reject' });
  await getButton(page, 'I understand').click();
  await getVisibleText(page, /could not be saved/).waitFor();
  await captureScreen(page, 'notice-error');

  await clearFaults(page);
  await getButton(page, 'I understand').click();
  await getVisibleText(page, 'Choose a PIN').waitFor();
  await captureScreen(page, 'lock-setup');

  await enterPin(page, TEST_PIN);
  await enterWrongPin(page);
  await captureScreen(page, 'lock-setup-mismatch');

  await enterPin(page, '48151623');
  for (const digit of '48151623') {
    await getButton(page, digit).click();
  }
  await captureScreen(page, 'lock-setup-repeat');

  await getButton(page, 'Continue').click();
  await getVisibleText(page, 'Your PIN is set').waitFor();
  await captureScreen(page, 'lock-setup-biometrics');

  await setDeviceSettings(page, { biometrics: 'failing' });
  await page.getByRole('switch').click();
  await getVisibleText(page, /did not succeed/).waitFor();
  await captureScreen(page, 'lock-setup-biometrics-error');
});

test('unlock', async ({ page }) => {
  await setUpPin(page, { hasBiometrics: true });
  await getButton(page, 'Lock now').click();
  for (const digit of '0000') {
    await getButton(page, digit).click();
  }
  await captureScreen(page, 'unlock');

  await page.evaluate(() => window.preview.enrollNewBiometric());
  await getButton(page, 'Use Face ID').click();
  await getVisibleText(page, /only your PIN works/).waitFor();
  await captureScreen(page, 'unlock-biometrics-changed');

  await injectFault(page, { methodName: 'get', argumentText: 'pinVerifier', mode: 'reject' });
  await getButton(page, 'Unlock').click();
  await getVisibleText(page, /could not be checked/).waitFor();
  await captureScreen(page, 'unlock-error');

  await clearFaults(page);
  await enterWrongPin(page);
  await captureScreen(page, 'unlock-wrong-pin');

  for (let attemptCount = 1; attemptCount < 5; attemptCount += 1) {
    await enterWrongPin(page);
  }
  await getVisibleText(page, /Too many wrong PINs/).waitFor();
  await captureScreen(page, 'unlock-lockout');
});
