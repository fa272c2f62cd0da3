import { createHash } from 'node:crypto';
import { buildLongChat, buildZip } from '../fixtures/chatFixture';
import { createImage, createMediaHeader, createPdf } from '../fixtures/evidenceFiles';

export const CHAT_MESSAGE_COUNT = 5;

export function computeSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

function buildChatText(variant: number) {
  return `${buildLongChat(CHAT_MESSAGE_COUNT)}Second line ${variant}\n`;
}

function appendPadding(bytes: Buffer, length: number) {
  return Buffer.concat([bytes, Buffer.alloc(length, ' ')]);
}

/** One file of each evidence kind, by name. Different variants have different hashes. */
export const SOURCE_FILE_BUILDERS = {
  'photo.jpg': variant => createImage({ width: 64 + variant }),
  'statement.pdf': variant => createPdf({ pageCount: 1 + variant }),
  'video.mp4': variant => appendPadding(createMediaHeader('mp42'), variant),
  'voicemail.m4a': variant => appendPadding(createMediaHeader('M4A '), variant),
  'letter.txt': variant => Buffer.from(`Letter ${variant}`),
  'accounts.dat': variant => Buffer.from([0, 1, 2, variant]),
  'chat.txt': variant => Buffer.from(buildChatText(variant)),
  'chat.zip': variant => buildZip({ '_chat.txt': buildChatText(variant) }),
} satisfies Record<string, (variant: number) => Uint8Array | Promise<Uint8Array>>;
