import {
  createCase,
  getButton,
  getVisibleText,
  openFreshInstall,
  openSample,
  openSection,
} from '../support/app';
import { clearFaults, injectFault } from '../support/device';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

test('the sample timeline', async ({ page }) => {
  await openSample(page);
  await getVisibleText(page, 'Separation').click();
  await getButton(page, 'Oldest first').last().waitFor();
  await captureScreen(page, 'timeline-oldest-first');

  await getButton(page, 'Oldest first').last().click();
  await getVisibleText(page, 'Future date').first().waitFor();
  await captureScreen(page, 'timeline-filled');

  await getButton(page, /\d events?$/)
    .last()
    .click();
  await captureScreen(page, 'timeline-month-jump');
  await page.getByRole('radio', { name: 'Mar' }).click();
  await captureScreen(page, 'timeline-after-jump');

  await page.getByRole('checkbox', { name: 'Key', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Other' }).click();
  await captureScreen(page, 'timeline-filtered');
});

test('an event with links', async ({ page }) => {
  await openSample(page);
  await getVisibleText(page, 'Separation').click();
  await getButton(page, 'Search').click();
  await page.getByRole('textbox').fill('pickup missed');
  await page.getByTestId('search-hit').first().click();
  await getVisibleText(page, 'Linked items').waitFor();
  await captureScreen(page, 'event-detail');

  await getButton(page, 'Edit event').click();
  await getButton(page, 'Save event').waitFor();
  await captureScreen(page, 'event-form-filled');

  await getButton(page, 'Link evidence, recording or log').click();
  await captureScreen(page, 'link-picker');
});

test('a new event', async ({ page }) => {
  await openFreshInstall(page);
  await createCase(page, 'Separation');
  await getButton(page, 'Add event').click();
  await getButton(page, /^Date:/).click();
  await captureScreen(page, 'event-form-date-picker');
  await getButton(page, 'Done').click();

  await page.getByRole('radio', { name: 'Month only' }).click();
  await getButton(page, /^Date:/).click();
  await captureScreen(page, 'event-form-month-picker');
  await getButton(page, 'Later').click();
  await page.getByRole('radio', { name: 'Sep' }).click();

  await getButton(page, 'Link evidence, recording or log').click();
  await captureScreen(page, 'link-picker-empty');
  await getButton(page, 'Done').click();

  await page.getByRole('textbox', { name: 'Title' }).fill(`Call about ${'Kindergarten'.repeat(9)}`);
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill('We talked for an hour. '.repeat(40));
  await injectFault(page, { methodName: 'execute', argumentText: 'INTO events', mode: 'reject' });
  await getButton(page, 'Save event').click();
  await getVisibleText(page, /could not be saved/).waitFor();
  await captureScreen(page, 'event-form-error');

  await clearFaults(page);
  await page.reload();
  await getVisibleText(page, 'Separation').click();
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'event-form-draft');

  await getButton(page, 'Save event').click();
  await page.getByTestId('event-row').waitFor();
  await captureScreen(page, 'timeline-long-text');

  await page.getByRole('checkbox', { name: 'Key', exact: true }).click();
  await captureScreen(page, 'timeline-no-matches');
});

for (const [mode, state] of [
  ['pending', 'loading'],
  ['reject', 'error'],
] as const) {
  test(`the timeline in the ${state} state`, async ({ page }) => {
    await openFreshInstall(page);
    await createCase(page, 'Separation');
    await openSection(page, 'Log');
    await injectFault(page, { methodName: 'execute', argumentText: 'FROM events', mode });
    await openSection(page, 'Timeline');
    await captureScreen(page, `timeline-${state}`);
  });
}
