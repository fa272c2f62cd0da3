import { createCase, getButton, getVisibleText, openFreshInstall, openSample } from './support/app';
import { clearFaults, injectFault } from './support/device';
import { expect, test } from './support/test';

test('keeps a case after a reload', async ({ page }) => {
  await openFreshInstall(page);
  await createCase(page, 'My case');

  await page.reload();

  await expect(getVisibleText(page, 'My case')).toBeVisible();
});

test('starts a second tab only after the first one closes', async ({ context, page }) => {
  await openFreshInstall(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Daybinder is open in another tab')).toBeVisible();

  await page.close();

  await expect(getVisibleText(secondPage, 'Create your first case')).toBeVisible();
});

test('adds the sample beside an existing case', async ({ page }) => {
  await openFreshInstall(page);
  await createCase(page, 'My case');

  await openSample(page);

  await expect(getVisibleText(page, 'Separation')).toBeVisible();
  await expect(getVisibleText(page, 'My case')).toBeVisible();
});

test('adds the sample only once', async ({ page }) => {
  await openSample(page);

  await openSample(page);

  await expect(getVisibleText(page, 'Separation')).toHaveCount(1);
});

test('replaces a sample case whose load was interrupted', async ({ page }) => {
  await openFreshInstall(page);
  await injectFault(page, {
    methodName: 'execute',
    argumentText: 'INSERT INTO events',
    mode: 'reject',
  });
  await page.goto('/?sample');
  await expect(page.getByText('The preview could not start')).toBeVisible();
  await clearFaults(page);

  await openSample(page);

  await expect(page.getByText('Incomplete sample case')).toHaveCount(0);
});

test('refuses a print request that does not come from the preview', async ({ request }) => {
  const response = await request.post('/print', { data: { html: '<p>Text</p>' } });

  expect(response.status()).toBe(403);
});

test('resets to a fresh install from the panel beside the phone frame', async ({ page }) => {
  await openFreshInstall(page);
  await createCase(page, 'My case');
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
  const app = page.frameLocator('iframe');
  await expect(app.getByText('My case')).toBeVisible();

  await page.getByText('Reset to a fresh install').click();
  await getButton(page, 'Erase everything in this preview').click();

  await expect(app.getByText('Create your first case')).toBeVisible();
});
