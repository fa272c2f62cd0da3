import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { AMBIGUOUS_CHAT, citeMessages, importChat } from '../../../test/fixtures/chatFixture';
import { getChatSummary } from '../../repositories/chatMessageRepository';
import { indexChatExport } from './indexChatExport';
import { resetDateOrder } from './resetDateOrder';

async function createDayFirstChat() {
  const app = await createCaseFixture();
  const { id: evidenceId } = await importChat(app, AMBIGUOUS_CHAT);
  await indexChatExport(app, { evidenceId, dateOrder: 'dmy' });
  return { app, evidenceId };
}

test('lets the chat be read in the other order', async () => {
  const { app, evidenceId } = await createDayFirstChat();

  await resetDateOrder(app, evidenceId);
  await indexChatExport(app, { evidenceId, dateOrder: 'mdy' });

  expect((await getChatSummary(app.database, evidenceId)).firstMessageAt).toBe('2026-02-04T22:35');
});

test('refuses once an event cites a message', async () => {
  const { app, evidenceId } = await createDayFirstChat();
  await citeMessages(app, evidenceId, [0]);

  await expect(resetDateOrder(app, evidenceId)).rejects.toMatchObject({ code: 'chatAlreadyCited' });
});
