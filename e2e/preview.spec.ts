import { createImage } from '../test/fixtures/evidenceFiles';
import { createCase, getButton, getVisibleText, openFreshInstall, openSample } from './support/app';
import { clearFaults, injectFault } from './support/device';
import { addAndOpenDocument, openEmptyEvidenceSection } from './support/evidence';
import { expect, test } from './support/test';

test('keeps a case after a reload', async ({ page }) => {
  await openFreshInstall(page);
  await createCase(page, 'My case');

  await page.reload();

  await expect(getVisibleText(page, 'My case')).toBeVisible();
});

test('serves a stored image after a reload that bypasses the cache', async ({ context, page }) => {
  await openEmptyEvidenceSection(page);
  await addAndOpenDocument(page, 'Photo.png', await createImage({ format: 'png' }));
  const url = await page
    .locator('img')
    .first()
    .evaluate((image: HTMLImageElement) => image.src);

  const session = await context.newCDPSession(page);
  await session.send('Page.reload', { ignoreCache: true });
  await getButton(page, 'New case').waitFor();

  const getImageWidth = async (imageUrl: string) =>
    (await createImageBitmap(await (await fetch(imageUrl)).blob())).width;
  expect(await page.evaluate(getImageWidth, url)).toBeGreaterThan(0);
});

test('downloads a stored HTML file instead of opening it as a page', async ({ page }) => {
  await openFreshInstall(page);
  await page.evaluate(async () => {
    const directory = await navigator.storage.getDirectory();
    const file = await directory.getFileHandle('page.html', { create: true });
    await new Blob(['<!doctype html><p>Text</p>']).stream().pipeTo(await file.createWritable());
  });

  const download = page.waitForEvent('download');
  await page.evaluate(() => location.assign('/stored-files/page.html'));

  expect((await download).suggestedFilename()).toBe('page.html');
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
  await expect(app.getByRole('button', { name: /^My case/ })).toBeVisible();

  await page.getByText('Reset to a fresh install').click();
  await getButton(page, 'Erase everything in this preview').click();

  await expect(app.getByText('I understand')).toBeVisible();
});
