import { createCaseFixture } from '../../test/fixtures/appFixture';
import { importChat, parseMessages } from '../../test/fixtures/chatFixture';
import { insertChatMessages } from './chatMessageRepository';
import { searchChat } from './chatSearchRepository';

const MESSAGES = ['At the école', '明天去学校接孩子', 'Fine 👍', 'NOT the school', 'School is out'];

async function searchMessages(text: string) {
  const app = await createCaseFixture();
  const { id } = await importChat(
    app,
    MESSAGES.map(message => `2/14/26, 9:00 - Sam: ${message}\n`).join(''),
  );
  await importChat(app, '2/14/26, 9:00 - Kim: Another school');
  const hits = await searchChat(app.database, { evidenceId: id, text, limit: 10 });
  return hits.map(hit => hit.excerptSegments.map(segment => segment.text).join(''));
}

test('finds the start of a word in one chat, newest first', async () => {
  expect(await searchMessages('scho')).toEqual(['School is out', 'NOT the school']);
});

test('ignores accents', async () => {
  expect(await searchMessages('ecole')).toEqual(['At the école']);
});

test('finds a Chinese word inside a sentence', async () => {
  expect(await searchMessages('学校')).toEqual(['明天去学校接孩子']);
});

test('finds an emoji', async () => {
  expect(await searchMessages('👍')).toEqual(['Fine 👍']);
});

test('treats search operators as text', async () => {
  expect(await searchMessages('NOT "the')).toEqual(['NOT the school']);
});

test('excludes a chat that was stored between two batches of the searched one', async () => {
  const app = await createCaseFixture();
  const [, secondMessage] = await parseMessages('2/14/26, 9:00 - Sam: Rent\n'.repeat(2));
  const { id } = await importChat(app, '2/14/26, 9:00 - Sam: Rent');
  await importChat(app, '2/14/26, 9:00 - Kim: Rent');
  await insertChatMessages(app.database, id, [secondMessage]);

  const hits = await searchChat(app.database, { evidenceId: id, text: 'rent', limit: 10 });

  expect(hits.map(hit => hit.sender)).toEqual(['Sam', 'Sam']);
});
