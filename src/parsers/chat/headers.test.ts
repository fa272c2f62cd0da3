import { parseMessages } from '../../../test/fixtures/chatFixture';
import { parseChatExport } from './parseChatExport';

async function parseSentAt(header: string) {
  const [message] = await parseMessages(`${header}Sam: Hello`);
  return message.sentAt;
}

test.each([
  ['United States', '2/14/26, 10:35 PM - '],
  ['United States, with U+202F', '2/14/26, 10:35\u202fPM - '],
  ['United States, iOS attachment', '\u200e[2/14/26, 10:35:10\u202fPM] '],
  ['Britain', '14/02/2026, 22:35 - '],
  ['India', '14/02/26, 10:35 pm - '],
  ['Canada', '2026-02-14, 10:35 p.m. - '],
  ['Quebec', '2026-02-14 22 h 35 - '],
  ['Quebec, iOS', '[2026-02-14 22 h 35 min 10 s] '],
  ['Mexico, with U+00A0', '14/2/2026, 10:35\u00a0p.\u00a0m. - '],
  ['Brazil', '14/02/2026 22:35 - '],
  ['Portugal', '14/02/26, 10:35 da noite - '],
  ['France', '14/02/2026 à 22:35 - '],
  ['Germany, iOS', '[14.02.26, 22:35:10] '],
  ['Germany, 12 hours', '14.02.26, 10:35 abends - '],
  ['the Netherlands', '14-02-2026 22:35 - '],
  ['Sweden, iOS', '[2026-02-14 22:35:10] '],
  ['Denmark', '14.02.2026 22.35 - '],
  ['Finland, iOS', '[14.2.2026 klo 22.35.10] '],
  ['Croatia', '14. 02. 2026. 22:35 - '],
  ['Hungary', '2026. 02. 14. du. 10:35 - '],
  ['Bulgaria', '14.02.26 г., 22:35 ч. - '],
  ['Greece', '14/2/26, 10:35 μ.μ. - '],
  ['Turkey', '14.02.2026 ÖS 10:35 - '],
  ['Egypt', '\u200f١٤\u200f/٢\u200f/٢٠٢٦، ١٠:٣٥ م - '],
  ['Iran', '۱۴۰۴/۱۱/۲۵،\u200f ۲۲:۳۵ - '],
  ['Bangladesh', '১৪/২/২৬, ১০:৩৫ PM - '],
  ['Thailand', '14/2/69 22:35 น. - '],
  ['Thailand, iOS', '[14/2/2569 BE, 22:35:10] '],
  ['Vietnam', '22:35, 14/02/2026 - '],
  ['Indonesia', '14/02/26 22.35 - '],
  ['China', '2026/2/14 晚上10:35 - '],
  ['Japan, iOS', '[2026/02/14 午後10:35:10] '],
  ['Korea', '2026. 2. 14. 오후 10:35 - '],
  ['Korea, short year', '[26. 2. 14. 오후 10:35:10] '],
])('reads a timestamp from %s', async (_region, header) => {
  expect(await parseSentAt(header)).toBe('2026-02-14T22:35');
});

test.each([
  ['12:05 AM', '00:05'],
  ['12:05 PM', '12:05'],
  ['00:08 a. m.', '00:08'],
  ['12:30 nachts', '00:30'],
  ['3:30 nachts', '03:30'],
  ['12:30 mittags', '12:30'],
  ['12:00 meio-dia', '12:00'],
  ['凌晨12:30', '00:30'],
  ['रात 11:30', '23:30'],
  ['रात 2:30', '02:30'],
])('reads %s as %s', async (time, expectedTime) => {
  expect(await parseSentAt(`14/02/26, ${time} - `)).toBe(`2026-02-14T${expectedTime}`);
});

test('reads the leap day of the Persian calendar', async () => {
  expect(await parseSentAt('1403/12/30, 09:00 - ')).toBe('2025-03-20T09:00');
});

test('keeps a time that daylight saving skips', async () => {
  expect(await parseSentAt('29/03/2026, 02:30 - ')).toBe('2026-03-29T02:30');
});

test('refuses an unknown word that could be a day period', async () => {
  expect(await parseChatExport('14/02/26, 10:35 xy - Sam: Hello')).toEqual({ status: 'notChat' });
});
