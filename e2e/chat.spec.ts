import { Page } from '@playwright/test';
import { buildLongChat } from '../test/fixtures/chatFixture';
import { createCase, enterPin, getButton, getVisibleText, openSection } from './support/app';
import { buildMediaChat, getMessage } from './support/chat';
import { setLifecycleState } from './support/device';
import { addAndOpenDocument, openEmptyEvidenceSection } from './support/evidence';
import { setUpPin, TEST_PIN } from './support/lock';
import { expect, test } from './support/test';

async function jumpToDate(page: Page, date: string): Promise<void> {
  await getButton(page, /Jump to date$/).click();
  await getButton(page, /^A date/).click();
  await page.getByLabel('Pick a date').fill(date);
  await getButton(page, 'Done').click();
}

/** Scrolls by less than a screen at a time, so that a jump of the list would skip the message. */
async function scrollToMessage(page: Page, text: string, deltaY: number): Promise<void> {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, deltaY);
    await expect(getMessage(page, text)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 90_000 });
}

test('cites two messages of a long chat and returns to them from the event', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await addAndOpenDocument(page, 'Chat with Sam.txt', buildLongChat(20_000));

  await getButton(page, 'Search this chat').click();
  await page.getByRole('textbox', { name: 'Search this chat' }).fill('15003');
  await getButton(page, /Message 15003$/).click();
  await getMessage(page, 'Message 15003').click();
  await jumpToDate(page, '2021-01-01');
  await getMessage(page, 'Message 3661').click();
  await getButton(page, 'Add 2 messages to timeline').click();
  await page.getByRole('textbox', { name: /title/i }).fill('Missed pickup');
  await getButton(page, 'Save event').click();
  await expect(getVisibleText(page, 'On timeline')).toBeInViewport();

  await getButton(page, 'Back').click();
  await openSection(page, 'Timeline');
  await getVisibleText(page, 'Missed pickup').click();
  await getButton(page, /^Chat with Sam.*2 messages/).click();
  await expect(getMessage(page, 'Message 3661')).toBeInViewport();
});

test('scrolls on in both directions after a jump', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await addAndOpenDocument(page, 'Chat with Sam.txt', buildLongChat(5_000));

  await jumpToDate(page, '2021-01-01');
  await expect(getMessage(page, 'Message 3660')).toBeInViewport();

  for (const messageIndex of [3620, 3600, 3580, 3500]) {
    await scrollToMessage(page, `Message ${messageIndex}`, -400);
  }
  await jumpToDate(page, '2021-01-01');
  await scrollToMessage(page, 'Message 3820', 400);
});

test('adds a photo from a ZIP export as evidence of its own', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await addAndOpenDocument(page, 'Chat with Sam.zip', await buildMediaChat());

  await getButton(page, /Photo$/).click();
  await getButton(page, 'Add as evidence').click();

  await expect(getVisibleText(page, 'Added as E-2')).toBeVisible();
});

test('returns to the same selected message after a lock', async ({ page }) => {
  await setUpPin(page);
  await createCase(page, 'Separation');
  await openSection(page, 'Evidence');
  await addAndOpenDocument(page, 'Chat with Sam.txt', buildLongChat(5_000));
  await jumpToDate(page, '2021-01-01');
  await getMessage(page, 'Message 3662').click();

  await setLifecycleState(page, 'background');
  await page.clock.setSystemTime(Date.now() + 120_000);
  await setLifecycleState(page, 'active');
  await enterPin(page, TEST_PIN);

  await expect(getMessage(page, 'Message 3662')).toBeInViewport();
  await expect(getMessage(page, 'Message 3662')).toBeChecked();
});
