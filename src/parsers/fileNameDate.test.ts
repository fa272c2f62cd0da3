import { parseFileNameDate } from './fileNameDate';

test.each([
  'Screenshot_20260304-091502.png',
  'Screenshot_20260304_091502_WhatsApp.jpg',
  'Screenshot_2026-03-04-09-15-02-123_com.whatsapp.jpg',
  'Screenshot_2026-03-04-09-15-02-77_6012fa4d4ddec268fc5c7112cbb265e7.jpg',
  'Screenshot 2026-03-04 at 9.15.02\u202fAM.png',
  'Screenshot 2026-03-04 091502.png',
  'Screenshot from 2026-03-04 09-15-02.png',
  'Bildschirmfoto 2026-03-04 um 09.15.02.png',
  'Снимок экрана 2026-03-04 в 09.15.02.png',
  '截屏2026-03-04 09.15.02.png',
  'IMG-20260304-WA0001.jpg',
  'PTT-20260304-WA0012.opus',
  'WhatsApp Image 2026-03-04 at 09.15.02 (1).jpeg',
  '00000012-PHOTO-2026-03-04-09-15-02.jpg',
  'signal-2026-03-04-091502_002.jpeg',
  'photo_2026-03-04_09-15-02.jpg',
  'PXL_20260304_201502123.MP.jpg',
  'IMG20260304091502.jpg',
  'KakaoTalk_20260304_091502123.jpg',
  'WIN_20260304_09_15_02_Pro.jpg',
  '20260304T091502.m4a',
  '2026.3.4 letter.pdf',
  '2026_03_04 09_15 Office Lens.pdf',
  '2026年3月4日.pdf',
  'Adobe Scan Mar 04, 2026.pdf',
  'Photo Mar 04 2026, 9 15 02 AM.jpg',
  'Letter 4th March 2026.docx',
  'Statement_04Mar2026.pdf',
  'Statement 2026-Mar-04.pdf',
  'Scan 4 Mar 2026 09.15.pdf',
  '2026-03-04 IMG_20260304_091502.jpg',
])('reads the date in %s', fileName => {
  expect(parseFileNameDate(fileName)).toBe('2026-03-04');
});

test.each([
  ['Scan 24.03.2026.pdf', '2026-03-24'],
  ['ScreenRecording_03-24-2026 09-15-02_1.mp4', '2026-03-24'],
  ['CamScanner 03-03-2026 09.15.pdf', '2026-03-03'],
  ['IMG_20240229_120000.jpg', '2024-02-29'],
])('reads the only possible date in %s', (fileName, expectedDate) => {
  expect(parseFileNameDate(fileName)).toBe(expectedDate);
});

test.each([
  'Scan 03-04-2026.pdf',
  'Scan 04-03-2026-09-15.pdf',
  'Receipt 24.03.26.jpg',
  'Statement 2026-02-01 to 2026-02-28.pdf',
  'Statement 20260201-20260228.pdf',
  'Statement March 2026.pdf',
])('returns no date for the ambiguous name %s', fileName => {
  expect(parseFileNameDate(fileName)).toBeNull();
});

test.each([
  'IMG_20260230_091502.jpg',
  'IMG_20260229_091502.jpg',
  'Scan 2026-13-04.pdf',
  '31.04.2026.pdf',
])('returns no date for the impossible day in %s', fileName => {
  expect(parseFileNameDate(fileName)).toBeNull();
});

test.each([
  'IMG_2041.HEIC',
  'Invoice 120260304.pdf',
  'Voicemail 2025011499.m4a',
  '20260304-1b2c-4d3e-8f90-a1b2c3d4e5f6.jpg',
  'f3a20260304be91c77d0a4e5b6c7d8e9.jpg',
  '20120304_10151234567890123_4567890123456789012_n.jpg',
  '',
])('does not mistake the number in "%s" for a date', fileName => {
  expect(parseFileNameDate(fileName)).toBeNull();
});
