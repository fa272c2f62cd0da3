import { expect, Page } from '@playwright/test';
import { enterPin, getButton, getVisibleText, launchApp } from './app';

export const TEST_PIN = '2580';

/** Completes the first run with `TEST_PIN` and stops at the empty Cases screen. */
export async function setUpPin(page: Page, { hasBiometrics = false } = {}): Promise<void> {
  await launchApp(page);
  await getButton(page, 'I understand').click();
  await enterPin(page, TEST_PIN);
  await enterPin(page, TEST_PIN);
  if (hasBiometrics) {
    await page.getByRole('switch').click();
    await expect(page.getByRole('switch')).toBeChecked();
  }
  await getButton(page, 'Done').click();
  await getVisibleText(page, 'Create your first case').waitFor();
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /Settings/ }).click();
  await getVisibleText(page, 'Storage used').waitFor();
}
