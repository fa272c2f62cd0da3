import { createCase, getButton, getVisibleText, openSample } from './support/app';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openSample(page);
  await getVisibleText(page, 'Separation').click();
});

test('a saved event is scrolled into view', async ({ page }) => {
  await getButton(page, 'Add event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Call with the bank');
  await getButton(page, 'Save event').click();

  await expect(getVisibleText(page, 'Call with the bank')).toBeInViewport();
});

test('a month header jumps to the last month', async ({ page }) => {
  await getButton(page, /\d events?$/)
    .last()
    .click();
  await page.getByRole('radio').last().click();

  await expect(getVisibleText(page, 'First hearing')).toBeInViewport();
});

test('a case that was preloaded behind another opens at its first row', async ({ page }) => {
  const rows = page.getByTestId('event-row');
  const firstRowText = await rows.first().textContent();
  await getButton(page, 'Back').click();
  await createCase(page, 'A newer case');
  await getButton(page, 'Back').click();
  await rows.first().waitFor({ state: 'attached' });

  await getVisibleText(page, 'Separation').click();

  await expect(rows.filter({ hasText: firstRowText, visible: true })).toBeInViewport();
});
