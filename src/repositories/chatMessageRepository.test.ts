import { createCaseFixture } from '../../test/fixtures/appFixture';
import { importChat, PICKUP_CHAT } from '../../test/fixtures/chatFixture';
import { findMessageIndexByDate, listChatMessagesByIndex } from './chatMessageRepository';

test.each([
  ['a day with messages', '2026-12-04', 3],
  ['a day without messages', '2026-12-01', 3],
  ['a day before the chat', '2020-01-01', 0],
  ['a day after the chat', '2030-01-01', 3],
])('finds the message to show for %s', async (_name, date, expectedIndex) => {
  const app = await createCaseFixture();
  const { id } = await importChat(app, PICKUP_CHAT);

  expect(await findMessageIndexByDate(app.database, id, date)).toBe(expectedIndex);
});

test('lists cited messages once each, in the order of the file', async () => {
  const app = await createCaseFixture();
  const { id } = await importChat(app, PICKUP_CHAT);

  const messages = await listChatMessagesByIndex(app.database, id, [4, 2, 4]);

  expect(messages.map(message => message.text)).toEqual(['I know.', 'Something came up']);
});
