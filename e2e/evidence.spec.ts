import { Page } from '@playwright/test';
import { SAMPLE_PIN } from '../dev/sample/samplePin';
import { createImage, createPdf } from '../test/fixtures/evidenceFiles';
import { enterPin, getButton, getVisibleText, openSample } from './support/app';
import { clearFaults, injectFault, pickFiles, setLifecycleState } from './support/device';
import { addAndOpenDocument, addDocuments, openEmptyEvidenceSection } from './support/evidence';
import { expect, test } from './support/test';

const IMAGE_CENTER_Y = 200;
const TOUCH_STEP_COUNT = 10;
const AUTO_LOCK_DELAY_MS = 10 * 60_000;

/** Moves one finger for each `[startX, endX]` pair across the viewer's image. */
async function moveFingers(page: Page, paths: [number, number][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const touchPoints = paths.map(([startX, endX], id) => ({
      id,
      x: startX + ((endX - startX) * step) / TOUCH_STEP_COUNT,
      y: IMAGE_CENTER_Y,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test('imported screenshots can be swiped through and pinched', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await addDocuments(page, {
    'Screenshot_20260304-091502.png': await createImage({ format: 'png', width: 64 }),
    'Screenshot_20260305-181000.png': await createImage({ format: 'png', width: 80 }),
  });
  await getButton(page, 'Done').click();
  await getButton(page, /E-2, Photo, Mar 5, 2026$/).click();
  const image = page.getByRole('img', { name: 'Screenshot_20260305-181000' });
  await expect(getVisibleText(page, '1 of 2')).toBeVisible();
  await expect(image).toBeVisible();

  await moveFingers(page, [[370, 20]]);
  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
  await moveFingers(page, [[20, 370]]);
  await expect(getVisibleText(page, '1 of 2')).toBeVisible();

  await moveFingers(page, [
    [170, 20],
    [220, 370],
  ]);
  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(600);
});

test('a protected PDF opens with its password and shows its page count', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await addAndOpenDocument(
    page,
    'Payslip.pdf',
    await createPdf({ pageCount: 3, password: 'secret' }),
  );

  await getButton(page, 'Enter password').click();
  await page.getByLabel('Password', { exact: true }).fill('secret');
  await getButton(page, 'Open PDF').click();

  await expect(getVisibleText(page, 'Page 1 of 3')).toBeVisible();
});

test('a file added from the event form is linked although the app locked meanwhile', async ({
  page,
}) => {
  await openSample(page);
  await getVisibleText(page, 'House sale').click();
  await getButton(page, 'Add event').click();
  await getButton(page, 'Link evidence, recording or log').click();
  await getButton(page, /new evidence/i).click();
  await injectFault(page, { methodName: 'hashFile', mode: 'pending' });
  await pickFiles(getButton(page, /^Document\/file/), {
    name: 'Counteroffer.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(),
  });
  await expect(getVisibleText(page, 'Adding your file')).toBeVisible();

  await setLifecycleState(page, 'background');
  await page.clock.setSystemTime(Date.now() + AUTO_LOCK_DELAY_MS);
  await setLifecycleState(page, 'active');
  await expect(getVisibleText(page, 'Enter your PIN')).toBeVisible();
  await clearFaults(page);
  await enterPin(page, SAMPLE_PIN);

  await expect(getVisibleText(page, 'Counteroffer')).toBeVisible();
  await expect(getButton(page, 'Save event')).toBeVisible();
});
