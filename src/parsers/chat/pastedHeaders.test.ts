import { parseMessages } from '../../../test/fixtures/chatFixture';

function buildChatAround(pastedText: string) {
  return `2/14/26, 10:35 PM - Alex: You wrote:\n${pastedText}\n2/15/26, 9:00 AM - Sam: No\n`;
}

test.each([
  ['brackets', '[2/13/26, 9:00 PM] Sam: I agree'],
  ['no year', '[2/13, 9:00 PM] Sam: I agree'],
  ['the iOS format', '[13.02.26, 21:00:10] Sam: I agree'],
  ['a 24-hour clock', '2/13/26, 21:00 - Sam: I agree'],
  ['other markers', '2/13/26, 9:00 p. m. - Sam: I agree'],
  ['another separator', '2.13.26, 9:00 PM - Sam: I agree'],
  ['a longer year', '2/13/2026, 9:00 PM - Sam: I agree'],
  ['no comma', '2/13/26 9:00 PM - Sam: I agree'],
  ['seconds', '2/13/26, 9:00:10 PM - Sam: I agree'],
  ['zero padding', '02/13/26, 9:00 PM - Sam: I agree'],
  ['the other date order', '13/2/26, 9:00 PM - Sam: I agree'],
  ['a date that does not exist', '2/30/26, 9:00 PM - Sam: I agree'],
])('keeps a pasted message with %s inside the outer one', async (_difference, pastedLine) => {
  expect(await parseMessages(buildChatAround(pastedLine))).toMatchObject([
    { sender: 'Alex', text: `You wrote:\n${pastedLine}` },
    { sender: 'Sam', text: 'No' },
  ]);
});

test('keeps a pasted block that outnumbers the real messages inside the outer one', async () => {
  const pastedBlock = Array(5_000).fill('[13.02.26, 21:00:10] Sam: I agree').join('\n');

  const messages = await parseMessages(buildChatAround(pastedBlock));

  expect(messages.map(message => message.sender)).toEqual(['Alex', 'Sam']);
});

test('keeps a message copied on the same iPhone inside the outer one', async () => {
  const text =
    '[14.02.26, 22:35:10] Alex: You wrote:\n[13.02.26, 21:00:10] Sam: I agree\r\n' +
    '[15.02.26, 09:00:00] Sam: No\r\n';

  expect(await parseMessages(text)).toMatchObject([
    { sender: 'Alex', text: 'You wrote:\n[13.02.26, 21:00:10] Sam: I agree' },
    { sender: 'Sam', text: 'No' },
  ]);
});

test('keeps a real message whose time precedes the one before it', async () => {
  const text = '[14.02.26, 22:35:10] Alex: Landed\r\n[14.02.26, 21:40:00] Sam: Good\r\n';

  expect(await parseMessages(text)).toMatchObject([{ sender: 'Alex' }, { sender: 'Sam' }]);
});
