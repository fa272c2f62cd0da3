import { AMBIGUOUS_CHAT, buildLongChat } from '../../test/fixtures/chatFixture';
import { getButton, getVisibleText, openSample, openSection } from '../support/app';
import { buildMediaChat, getMessage } from '../support/chat';
import { clearFaults, injectFault, setDeviceSettings } from '../support/device';
import { addAndOpenDocument, addDocuments, openEmptyEvidenceSection } from '../support/evidence';
import { test } from '../support/test';
import { captureScreen } from './captureScreen';

test('chat conversation', async ({ page }) => {
  await openSample(page);
  await getVisibleText(page, /^Separation/)
    .first()
    .click();
  await openSection(page, 'Evidence');
  await page.getByRole('checkbox', { name: 'Text', exact: true }).click();
  await getVisibleText(page, 'WhatsApp chat').click();
  await getMessage(page, 'five minutes.').waitFor();
  await captureScreen(page, 'chat-conversation');

  await getButton(page, 'Search this chat').click();
  await captureScreen(page, 'chat-search-empty');
  const searchField = page.getByRole('textbox', { name: 'Search this chat' });
  await searchField.fill('zebra');
  await captureScreen(page, 'chat-search-no-matches');
  await searchField.fill('the');
  await captureScreen(page, 'chat-search-hits');
  await getButton(page, /closes at 5/).click();
  await getMessage(page, 'Where are you\\?').click();
  await getMessage(page, 'there today.').click();
  await captureScreen(page, 'chat-selection');

  await getButton(page, 'Clear selection').click();
  await page.getByRole('checkbox', { name: 'Plain text' }).click();
  await captureScreen(page, 'chat-plain-text');
  await getButton(page, /Jump to date$/).click();
  await captureScreen(page, 'chat-jump');
});

test('chat attachments', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await addAndOpenDocument(page, 'WhatsApp Chat - Sam.zip', await buildMediaChat());
  await getButton(page, /Photo$/).waitFor();
  await captureScreen(page, 'chat-media');
  await getButton(page, 'Choose').click();
  await captureScreen(page, 'chat-own-name');
  await page.getByRole('radio', { name: 'Alex' }).click();

  await injectFault(page, { methodName: 'extractArchive', mode: 'reject' });
  await getButton(page, /Photo$/).click();
  await captureScreen(page, 'chat-attachment-error');
  await clearFaults(page);
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'chat-attachment');
});

test('chat indexing', async ({ page }) => {
  await openEmptyEvidenceSection(page);
  await addDocuments(page, { 'Chat with Sam.txt': `${AMBIGUOUS_CHAT}\n`.repeat(2_000) });
  await getButton(page, 'Done').click();
  await getButton(page, /^Chat with Sam, E-/).click();
  await captureScreen(page, 'chat-date-order');

  await injectFault(page, {
    methodName: 'execute',
    argumentText: 'INSERT INTO chat_messages',
    mode: 'pending',
  });
  await getButton(page, /Month first$/).click();
  await captureScreen(page, 'chat-indexing');
  await getButton(page, 'Stop').click();
  await clearFaults(page);
  await captureScreen(page, 'chat-indexing-stopped');

  await setDeviceSettings(page, { isStorageFull: true });
  await getButton(page, 'Continue reading').click();
  await captureScreen(page, 'chat-indexing-error');
  await setDeviceSettings(page, { isStorageFull: false });
  await getButton(page, 'Try again').click();
  await getButton(page, /Jump to date$/).click();
  await getButton(page, /^Last message/).click();
  await captureScreen(page, 'chat-pinned-day');
  await getButton(page, 'Chat options').click();
  await captureScreen(page, 'chat-options');
});

test('chat long text', async ({ page }) => {
  const longMessage = `2019-12-31, 23:59 - ${'Alexandra Montgomery-'.repeat(3)}Lee: Caf\xe9 ${'and so on '.repeat(12)}${'w'.repeat(80)}`;
  const text = `Chat for my lawyer\n${longMessage}\n${buildLongChat(20)}`;
  await openEmptyEvidenceSection(page);
  await injectFault(page, {
    methodName: 'execute',
    argumentText: 'message_index >=',
    mode: 'pending',
  });
  await addAndOpenDocument(
    page,
    `${'Family group '.repeat(5)}chat.txt`,
    Buffer.from(text, 'latin1'),
  );
  await captureScreen(page, 'chat-loading');
  await clearFaults(page);
  await captureScreen(page, 'chat-long-text');
});
