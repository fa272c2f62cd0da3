import { createCase, enterPin, getButton, getVisibleText } from './support/app';
import { injectFault, setLifecycleState } from './support/device';
import { openSettings, setUpPin, TEST_PIN } from './support/lock';
import { expect, test } from './support/test';

test('locks in the background and returns to the draft after the PIN', async ({ page }) => {
  await setUpPin(page);
  await openSettings(page);
  await getButton(page, /^Auto-lock/).click();
  await page.getByRole('radio', { name: 'Immediately' }).click();
  await page.getByRole('tab', { name: /Cases/ }).click();
  await getButton(page, 'New case').click();
  const titleField = page.getByRole('textbox', { name: /title/i });
  await titleField.fill('Unsaved title');

  await setLifecycleState(page, 'background');
  await expect(page.getByTestId('privacy-cover')).toBeVisible();
  await setLifecycleState(page, 'active');
  await expect(page.locator('input')).toHaveCount(0);
  await enterPin(page, TEST_PIN);

  await expect(titleField).toHaveValue('Unsaved title');
});

test.describe('"Delete all data"', () => {
  test.beforeEach(async ({ page }) => {
    await setUpPin(page);
    await createCase(page, 'Separation');
    await getButton(page, 'Back').click();
    await openSettings(page);
    await getButton(page, 'Delete all data').click();
    await page.getByRole('textbox').fill('DELETE');
    await getButton(page, 'Delete everything').click();
  });

  test('returns to a fresh install', async ({ page }) => {
    await enterPin(page, TEST_PIN);

    await getButton(page, 'I understand').click();
    await getButton(page, 'Skip').click();
    await expect(getVisibleText(page, 'Create your first case')).toBeVisible();
    await openSettings(page);
    await expect(page.getByTestId('storage-total')).toHaveText('0 B');
  });

  test('finishes at the next launch when it is interrupted', async ({ page, context }) => {
    await injectFault(page, { methodName: 'deletePath', mode: 'pending' });
    await enterPin(page, TEST_PIN);
    await page.waitForFunction(() => localStorage.getItem('databaseKey') === null);

    // A new tab has the same storage but no injected fault.
    await page.close();
    const newPage = await context.newPage();
    await newPage.goto('/');

    await expect(getVisibleText(newPage, 'Before you begin')).toBeVisible({ timeout: 60_000 });
  });
});
