import { truncateSync } from 'node:fs';
import { createAppFixture } from '../../../test/fixtures/appFixture';
import { buildZip, PICKUP_CHAT } from '../../../test/fixtures/chatFixture';
import { listFilesRecursively, writeTestFile } from '../../../test/fixtures/testFiles';
import { ArchiveEntry } from '../../types/services/archive';
import { detectChatExport } from './detectChatExport';

async function detectContent(content: string | Uint8Array) {
  return detectChatExport(await createAppFixture(), writeTestFile('export', content));
}

/** Declares `entries` in a real ZIP's directory, which spares writing gigabytes. */
async function detectZipDeclaring(entries: Pick<ArchiveEntry, 'name' | 'sizeBytes'>[]) {
  const app = await createAppFixture();
  jest
    .spyOn(app.archiver, 'listEntries')
    .mockResolvedValue(entries.map(entry => ({ ...entry, isDirectory: false })));
  return detectChatExport(
    app,
    writeTestFile('chat.zip', await buildZip({ '_chat.txt': PICKUP_CHAT })),
  );
}

test('detects a text export saved as UTF-16', async () => {
  const detection = await detectContent(Buffer.from(`\ufeff${PICKUP_CHAT}`, 'utf16le'));

  expect(detection.chatStatus).toBe('pending');
});

test('detects a ZIP that was compressed again on a Mac', async () => {
  const zip = await buildZip({
    '__MACOSX/Chat/.__chat.txt': '\0\u0005',
    'Chat/_chat.txt': PICKUP_CHAT,
  });

  expect((await detectContent(zip)).chatStatus).toBe('pending');
});

test.each([
  ['no chat', { 'notes.txt': 'Call the school' }],
  ['two chats', { 'Sam/_chat.txt': PICKUP_CHAT, 'Kim/_chat.txt': PICKUP_CHAT }],
  ['a chat outside its directory', { '../_chat.txt': PICKUP_CHAT }],
])('leaves a ZIP with %s an ordinary file', async (_name, contents) => {
  expect((await detectContent(await buildZip(contents))).chatStatus).toBeNull();
});

test('leaves a truncated ZIP an ordinary file', async () => {
  const zip = await buildZip({ '_chat.txt': PICKUP_CHAT });

  expect((await detectContent(zip.slice(0, 200))).chatStatus).toBeNull();
});

test('leaves a ZIP whose transcript fails its checksum an ordinary file', async () => {
  const zip = Buffer.from(await buildZip({ '_chat.txt': PICKUP_CHAT }));
  zip.write('Monday', zip.indexOf('Friday'));

  expect((await detectContent(zip)).chatStatus).toBeNull();
});

test('leaves no copy of the transcript in the cache', async () => {
  const app = await createAppFixture();

  await detectChatExport(
    app,
    writeTestFile('chat.zip', await buildZip({ '_chat.txt': PICKUP_CHAT })),
  );

  expect(listFilesRecursively(app.fileStore.cacheDirectory)).toEqual([]);
});

test('names the limit for more than 500,000 messages', async () => {
  expect(await detectContent('2/14/26, 9:00 - A: a\n'.repeat(500_001))).toEqual({
    chatStatus: 'overLimit',
    limitCode: 'chatTooManyMessages',
  });
});

test('names the limit for more than 100 MB of text', async () => {
  const path = writeTestFile('chat.txt', PICKUP_CHAT);
  truncateSync(path, 100_000_001);

  const detection = await detectChatExport(await createAppFixture(), path);

  expect(detection.limitCode).toBe('chatTextTooLarge');
});

test('names the limit for more than 100 MB of text in a ZIP', async () => {
  const detection = await detectZipDeclaring([{ name: '_chat.txt', sizeBytes: 100_000_001 }]);

  expect(detection.limitCode).toBe('chatTextTooLarge');
});

test('names the limit for more than 20,000 entries', async () => {
  const photos = Array.from({ length: 20_000 }, (_, index) => ({
    name: `${index}.jpg`,
    sizeBytes: 1,
  }));

  const detection = await detectZipDeclaring([{ name: '_chat.txt', sizeBytes: 1 }, ...photos]);

  expect(detection.limitCode).toBe('chatTooManyEntries');
});

test('names the limit for more than 2 GB unpacked', async () => {
  const detection = await detectZipDeclaring([
    { name: '_chat.txt', sizeBytes: 1 },
    { name: 'video.mp4', sizeBytes: 2_000_000_000 },
  ]);

  expect(detection.limitCode).toBe('chatArchiveTooLarge');
});
