import { createMediaHeader } from '../../test/fixtures/evidenceFiles';
import { detectFileType } from './fileType';

const PDF = Buffer.from('%PDF-1.7\n');
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00]);
const ZIP = Buffer.from('PK\x03\x04\x14\0');

test.each([
  ['a HEIC named .jpg', createMediaHeader('heic'), 'photo.jpg', 'image/heic'],
  ['a 10-bit HEIC', createMediaHeader('heix'), 'photo.jpg', 'image/heic'],
  ['a PDF with an uppercase extension', PDF, 'SCAN.PDF', 'application/pdf'],
  ['a PDF without an extension', PDF, 'statement', 'application/pdf'],
  ['a PDF named .txt', PDF, 'statement.txt', 'application/pdf'],
  ['a JPEG named .png', JPEG, 'photo.png', 'image/jpeg'],
  ['an MP4 named .MOV', createMediaHeader('mp42'), 'IMG_1.MOV', 'video/mp4'],
  ['a QuickTime video', createMediaHeader('qt  '), 'clip', 'video/quicktime'],
  ['a voice memo without an extension', createMediaHeader('M4A '), 'memo', 'audio/mp4'],
  ['audio in a generic MP4 container', createMediaHeader('isom'), 'call.aac', 'audio/mp4'],
  ['audio in a 3GP container', createMediaHeader('3gp4'), 'Voice 001.m4a', 'audio/mp4'],
  ['a voicemail', Buffer.from('#!AMR\n'), 'voicemail', 'audio/amr'],
  ['an Opus voice message', Buffer.from('OggS\0\x02'), 'PTT.opus', 'audio/ogg'],
  ['a ZIP named .txt', ZIP, 'chat.txt', 'application/zip'],
  ['UTF-16 text without an extension', Buffer.from('\uFEFFHi', 'utf16le'), 'notes', 'text/plain'],
  ['a CSV with a byte order mark', Buffer.from('\uFEFFa,b'), 'costs.csv', 'text/csv'],
  ['unknown content', Buffer.from([1, 2, 3]), 'data.xyz', 'application/octet-stream'],
])('detects %s', (_description, header, fileName, expectedMimeType) => {
  expect(detectFileType(header, fileName).mimeType).toBe(expectedMimeType);
});

test.each(['BMW sold on Friday', "I'm free on Friday", '[04/03/2026] Hello', 'ID3 is missing'])(
  'keeps text that starts like a signature as text: %s',
  text => {
    expect(detectFileType(Buffer.from(text), 'notes.txt').kind).toBe('text');
  },
);

test('tells a Word document from other ZIP files by its name', () => {
  expect(detectFileType(ZIP, 'Agreement.docx')).toMatchObject({ kind: 'file', extension: 'docx' });
});
