import { Locator, Page } from '@playwright/test';
import { SAMPLE_PIN } from '../../dev/sample/samplePin';

const STARTUP_TIMEOUT_MS = 180_000;

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the covered screens, which stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Stops at the Notice. */
export async function launchApp(page: Page): Promise<void> {
  await page.goto('/');
  await getButton(page, 'I understand').waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Accepts the Notice, skips the lock and stops at the empty Cases screen. */
export async function openFreshInstall(page: Page): Promise<void> {
  await launchApp(page);
  await getButton(page, 'I understand').click();
  await getButton(page, 'Skip').click();
  await getVisibleText(page, 'Create your first case').waitFor();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) {
    await getButton(page, digit).click();
  }
  await getButton(page, /^(Unlock|Continue)$/).click();
}

/** Loads the sample, unlocks it and stops at the Cases screen. */
export async function openSample(page: Page): Promise<void> {
  await page.goto('/?sample');
  await getVisibleText(page, 'Enter your PIN').waitFor({ timeout: STARTUP_TIMEOUT_MS });
  await enterPin(page, SAMPLE_PIN);
  await getVisibleText(page, 'House sale').waitFor();
}

/** Starts at the Cases screen. */
export async function createCase(page: Page, title: string): Promise<void> {
  await getButton(page, 'New case').click();
  await page.getByRole('textbox', { name: /title/i }).fill(title);
  await getButton(page, 'Save case').click();
  await getVisibleText(page, 'No events yet').waitFor();
}

export async function openSection(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
