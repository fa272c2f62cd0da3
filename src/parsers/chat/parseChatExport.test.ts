import { buildLongChat, parseMessages, PICKUP_CHAT } from '../../../test/fixtures/chatFixture';
import { parseChatExport } from './parseChatExport';

test('reads the sender, time and text of every message', async () => {
  expect(await parseMessages(PICKUP_CHAT)).toMatchObject([
    {
      sentAt: '2026-11-30T19:00',
      sender: null,
      text: 'Messages and calls are end-to-end encrypted.',
    },
    { sentAt: '2026-11-30T19:02', sender: 'Alex', text: 'Reminder that Friday is your day.' },
    { sentAt: '2026-11-30T21:47', sender: 'Sam', text: 'I know.' },
    {
      sentAt: '2026-12-04T17:12',
      sender: 'Alex',
      text: 'The school just called.\nAre you on your way?',
    },
    { sentAt: '2026-12-04T17:31', sender: 'Sam', text: 'Something came up' },
  ]);
});

test('marks the first message of each day', async () => {
  const messages = await parseMessages(PICKUP_CHAT);

  expect(messages.map(message => message.startsDay)).toEqual([true, false, false, true, false]);
});

test.each([
  ['CRLF line endings', PICKUP_CHAT.replaceAll('\n', '\r\n')],
  ['CR line endings', PICKUP_CHAT.replaceAll('\n', '\r')],
  ['mixed line endings', PICKUP_CHAT.replace('\n', '\r\n')],
  ['a byte order mark and a title', `\ufeffChat with Sam\n\n${PICKUP_CHAT}`],
  ['a dated title', `2027-01-05 09:00 - Chat for my lawyer\n${PICKUP_CHAT}`],
  ['blank lines between messages', `\n${PICKUP_CHAT.replace(/\n(?=\d|$)/g, '\n \n\n')}`],
  ['no final line break', PICKUP_CHAT.trimEnd()],
])('gives the same messages for a file with %s', async (_name, text) => {
  expect(await parseMessages(text)).toEqual(await parseMessages(PICKUP_CHAT));
});

test('keeps a title as the preamble', async () => {
  expect(await parseChatExport(`Chat with Sam\r\n${PICKUP_CHAT}`)).toMatchObject({
    preamble: 'Chat with Sam',
  });
});

test('stops a long parse when its signal aborts', async () => {
  const controller = new AbortController();

  const result = parseChatExport(buildLongChat(11_000), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'aborted' });
});

test.each([
  [500_000, 'parsed'],
  [500_001, 'tooManyMessages'],
])('gives a chat of %d messages the status %s', async (messageCount, status) => {
  const text = '2/14/26, 9:00 - A: a\n'.repeat(messageCount);

  expect((await parseChatExport(text)).status).toBe(status);
});
