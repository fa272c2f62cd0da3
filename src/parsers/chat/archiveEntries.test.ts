import { createAttachmentFinder, listTranscriptCandidates } from './archiveEntries';

function buildEntries(...names: string[]) {
  return names.map(name => ({ name, isDirectory: false, sizeBytes: 1 }));
}

test.each([
  '<attached: Lease (1).pdf>',
  '<Anhang: Lease (1).pdf>',
  '<\u00a0pièce jointe\u00a0: Lease (1).pdf\u00a0>',
  '<附件：Lease (1).pdf>',
  'Lease.pdf • \u200e3 pages \u200e<attached: Lease (1).pdf>',
  'Sign here,\nplease \u200e<attached: Lease (1).pdf>',
  'Lease (1).pdf (file attached)\nPlease sign',
  '\u200eLease (1).pdf (archivo adjunto)',
  'Lease (1).pdf（文件附件）',
])('finds the entry that %j attaches', text => {
  const findAttachment = createAttachmentFinder(buildEntries('Chat/Lease (1).pdf'));

  expect(findAttachment(text)).toBe('Chat/Lease (1).pdf');
});

test('finds an entry whose name has decomposed accents', () => {
  const findAttachment = createAttachmentFinder(buildEntries('e\u0301cole.pdf'));

  expect(findAttachment('<attached: \u00e9cole.pdf>')).toBe('e\u0301cole.pdf');
});

test.each(['<Media omitted>', '<attached: other.jpg>', 'Did you see a.jpg'])(
  'finds no attachment in %j',
  text => {
    expect(createAttachmentFinder(buildEntries('a.jpg'))(text)).toBeNull();
  },
);

test.each(['../a.jpg', 'media/../../a.jpg', '/a.jpg', 'C:/a.jpg', '..\\b/a.jpg', '__MACOSX/a.jpg'])(
  'never offers the entry %s for extraction',
  name => {
    expect(createAttachmentFinder(buildEntries(name))('<attached: a.jpg>')).toBeNull();
  },
);

test.each([
  ['_chat.txt', ['00000001-WhatsApp Chat with Kim.txt', '__MACOSX/.__chat.txt']],
  ['Chat de WhatsApp con Sam.txt', ['notes.txt']],
  ['Sam.txt', ['__MACOSX/._Sam.txt', 'a.jpg']],
])('takes %s for the transcript', (transcriptName, otherNames) => {
  expect(listTranscriptCandidates(buildEntries(...otherNames, transcriptName))).toEqual(
    buildEntries(transcriptName),
  );
});
