import { parseMessages } from '../../../test/fixtures/chatFixture';
import { DateOrder } from '../../types/chat';
import { parseChatExport } from './parseChatExport';

function buildChat(dates: string[]) {
  return dates.map(date => `${date}, 09:00 - Sam: Hello\n`).join('');
}

async function parseDates(dates: string[], dateOrder?: DateOrder) {
  const messages = await parseMessages(buildChat(dates), dateOrder);
  return messages.map(message => message.sentAt.slice(0, 10));
}

test('asks with both readings when both orders fit', async () => {
  expect(await parseChatExport(buildChat(['1/1/26', '2/4/26']))).toEqual({
    status: 'ambiguousDateOrder',
    ambiguousDate: { text: '2/4/26', dmy: '2026-04-02', mdy: '2026-02-04' },
  });
});

test('asks even when only one order is chronological', async () => {
  const chat = await parseChatExport(buildChat(['5/1/26', '2/3/26']));

  expect(chat.status).toBe('ambiguousDateOrder');
});

test.each<[DateOrder, string]>([
  ['dmy', '2026-04-02'],
  ['mdy', '2026-02-04'],
])('applies the answer %s', async (dateOrder, expectedDate) => {
  expect(await parseDates(['2/4/26'], dateOrder)).toEqual([expectedDate]);
});

test('does not ask when both orders give the same dates', async () => {
  expect(await parseDates(['1/1/26', '2/2/26'])).toEqual(['2026-01-01', '2026-02-02']);
});

test('lets the last of many dates decide', async () => {
  const dates = await parseDates([...Array<string>(6_000).fill('2/4/26'), '13/4/26']);

  expect(dates[0]).toBe('2026-04-02');
});

test('ignores an answer that the file contradicts', async () => {
  expect(await parseDates(['2/4/26', '2/14/26'], 'dmy')).toEqual(['2026-02-04', '2026-02-14']);
});

test('ignores older dates that were pasted in the other order', async () => {
  const dates = await parseDates(['1/1/26', '2/4/26', '25/1/26', '26/1/26', '2/14/26']);

  expect(dates).toEqual(['2026-01-01', '2026-02-04', '2026-02-14']);
});

test('asks when the only deciding date may have been pasted', async () => {
  const chat = await parseChatExport(buildChat(['1/1/26', '2/4/26', '25/1/26', '2/5/26']));

  expect(chat.status).toBe('ambiguousDateOrder');
});

test('takes the only order that fits a file whose dates are not in sequence', async () => {
  expect(await parseDates(['5/6/26', '1/2/26', '13/1/26'])).toEqual([
    '2026-06-05',
    '2026-02-01',
    '2026-01-13',
  ]);
});
