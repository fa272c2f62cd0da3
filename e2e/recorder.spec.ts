import { Locator, Page } from '@playwright/test';
import { getButton, getVisibleText, openSection } from './support/app';
import { openEmptyRecordings, recordTwoSeconds } from './support/recorder';
import { expect, test } from './support/test';

async function getPlayedPercent(page: Page): Promise<number> {
  return Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
}

async function getPointAt(slider: Locator, fraction: number): Promise<{ x: number; y: number }> {
  const { width, height } = await slider.evaluate(element => element.getBoundingClientRect());
  return { x: width * fraction, y: height / 2 };
}

test.beforeEach(async ({ page }) => {
  await openEmptyRecordings(page);
  await getButton(page, 'New recording').click();
  await recordTwoSeconds(page);
});

test('records from the microphone, plays back, and seeks by tap and by drag', async ({ page }) => {
  // Chromium's fake microphone beeps, which draws bars with a height of two or more digits.
  await expect(page.getByTestId('level-meter')).toHaveAttribute('d', /v\d\d/);
  await getButton(page, 'Stop').click();

  await getButton(page, 'Play R-1').click();
  await expect.poll(() => getPlayedPercent(page), { intervals: [50] }).toBeGreaterThan(0);
  await getButton(page, 'Play').waitFor();

  const slider = page.getByRole('slider');
  await slider.click({ position: await getPointAt(slider, 0.5) });
  await expect.poll(() => getPlayedPercent(page)).toBe(50);

  await slider.dragTo(slider, { targetPosition: await getPointAt(slider, 0.25), steps: 5 });
  await expect.poll(() => getPlayedPercent(page)).toBeCloseTo(25, -1);
});

test('recovers a playable recording after a reload, marked as interrupted', async ({ page }) => {
  await page.reload();
  await getVisibleText(page, 'Separation').click();
  await openSection(page, 'Recordings');

  await expect(page.getByTestId('recording-row')).toContainText('Interrupted');
  await getButton(page, 'Play R-1').click();
  await expect.poll(() => getPlayedPercent(page), { intervals: [50] }).toBeGreaterThan(0);
});
