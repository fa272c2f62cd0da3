import { AppFixture, createCaseFixture, restartApp } from '../../../test/fixtures/appFixture';
import {
  AMBIGUOUS_CHAT,
  buildLongChat,
  buildZip,
  importChat,
  insertPendingChat,
  parseMessages,
  PICKUP_CHAT,
} from '../../../test/fixtures/chatFixture';
import { getChatSummary, listChatMessages } from '../../repositories/chatMessageRepository';
import { deleteEvidenceRows, getEvidence } from '../../repositories/evidenceRepository';
import { deleteCase } from '../cases/deleteCase';
import { indexChatExport, IndexRequest } from './indexChatExport';

function listAllMessages({ database }: AppFixture, evidenceId: string) {
  return listChatMessages(database, evidenceId, { offset: 0, limit: 10_000 });
}

async function indexFirstBatch(app: AppFixture, request: IndexRequest) {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(indexChatExport(app, request, options)).rejects.toMatchObject({ code: 'aborted' });
}

async function isWordInSearchIndex({ database }: AppFixture, word: string) {
  const rows = await database.execute(
    'SELECT id FROM chat_messages_search_data WHERE instr(block, CAST(? AS BLOB))',
    [word],
  );
  return rows.length > 0;
}

test('stores the count and the first and last time', async () => {
  const app = await createCaseFixture();

  const { id } = await importChat(app, PICKUP_CHAT);

  expect(await getChatSummary(app.database, id)).toEqual({
    messageCount: 5,
    firstMessageAt: '2026-11-30T19:00',
    lastMessageAt: '2026-12-04T17:31',
  });
});

test.each(['007', 'null', '{"a": 1}', '\\n "\'); DROP TABLE cases; -- 👩‍👧'])(
  'stores the text %s unchanged',
  async text => {
    const app = await createCaseFixture();

    const { id } = await importChat(app, `2/14/26, 9:00 - Sam: ${text}`);

    expect(await listAllMessages(app, id)).toMatchObject([{ text }]);
  },
);

test('links a message to the file that it attaches', async () => {
  const app = await createCaseFixture();
  const zip = await buildZip({
    '_chat.txt': '[14.02.26, 22:35:10] Sam: \u200e<Anhang: a.jpg>',
    'a.jpg': 'photo',
  });

  const { id } = await importChat(app, zip);

  expect(await listAllMessages(app, id)).toMatchObject([{ attachmentEntryName: 'a.jpg' }]);
});

test('flags a chat with characters that cannot be decoded', async () => {
  const item = await importChat(await createCaseFixture(), '2/14/26, 9:00 - Sam: caf\0');

  expect(item.hasUnsupportedEncoding).toBe(true);
});

test('waits for the date order when both orders fit', async () => {
  const item = await importChat(await createCaseFixture(), AMBIGUOUS_CHAT);

  expect(item.chatStatus).toBe('ambiguousDateOrder');
});

test('keeps the first answer when a stopped chat is resumed with another', async () => {
  const app = await createCaseFixture();
  const evidenceId = await insertPendingChat(app, `${AMBIGUOUS_CHAT}\n`.repeat(1_500));
  await indexFirstBatch(app, { evidenceId, dateOrder: 'dmy' });

  await indexChatExport(app, { evidenceId, dateOrder: 'mdy' });

  expect((await getChatSummary(app.database, evidenceId)).lastMessageAt).toBe('2026-04-02T22:35');
});

test('leaves a stopped chat pending', async () => {
  const app = await createCaseFixture();
  const evidenceId = await insertPendingChat(app, buildLongChat(1_500));

  await indexFirstBatch(app, { evidenceId });

  expect((await getEvidence(app.database, evidenceId)).chatStatus).toBe('pending');
});

test('resumes after a restart with the same message indices', async () => {
  const text = buildLongChat(2_500);
  const firstLaunch = await createCaseFixture();
  const evidenceId = await insertPendingChat(firstLaunch, text);
  await indexFirstBatch(firstLaunch, { evidenceId });
  const app = await restartApp(firstLaunch);

  await indexChatExport(app, { evidenceId });

  expect(await listAllMessages(app, evidenceId)).toEqual(await parseMessages(text));
});

test('stores each message once when a chat is opened during its import', async () => {
  const app = await createCaseFixture();
  const evidenceId = await insertPendingChat(app, buildLongChat(2_500));

  await Promise.all([indexChatExport(app, { evidenceId }), indexChatExport(app, { evidenceId })]);

  expect(await listAllMessages(app, evidenceId)).toHaveLength(2_500);
});

test('stops with "not enough storage" when the phone is full', async () => {
  const app = await createCaseFixture();
  const evidenceId = await insertPendingChat(app, PICKUP_CHAT);
  jest.spyOn(app.fileStore, 'getFreeBytes').mockResolvedValue(0);

  await expect(indexChatExport(app, { evidenceId })).rejects.toMatchObject({
    code: 'notEnoughStorage',
  });
});

test('removes the words of a deleted chat from the search index', async () => {
  const app = await createCaseFixture();
  await importChat(app, PICKUP_CHAT);
  const { id } = await importChat(app, '2/14/26, 9:00 - Sam: zanzibar');
  expect(await isWordInSearchIndex(app, 'zanzibar')).toBe(true);

  await deleteEvidenceRows(app.database, [id]);

  expect(await isWordInSearchIndex(app, 'zanzibar')).toBe(false);
});

test('removes the words of a deleted case’s chats from the search index', async () => {
  const app = await createCaseFixture();
  await importChat(app, '2/14/26, 9:00 - Sam: zanzibar');

  await deleteCase(app, app.caseId);

  expect(await isWordInSearchIndex(app, 'zanzibar')).toBe(false);
});
