import { parseMessages } from '../../../test/fixtures/chatFixture';

async function parseBody(body: string) {
  const messages = await parseMessages(`14/02/26, 09:00 - Sam: Hello\n14/02/26, 09:01 - ${body}`);
  return messages[1];
}

test.each([
  ['Sam: Pickup: 3:15', 'Sam', 'Pickup: 3:15'],
  ['Sam: One\n\n  Two: three ', 'Sam', 'One\n\n  Two: three'],
  ['Sam\u00a0Lee:\u00a0Hello', 'Sam Lee', 'Hello'],
  ['Alex:', 'Alex', ''],
  ['Sam:.', 'Sam', '.'],
  ['Sam :): Hello', 'Sam :)', 'Hello'],
  ['Sam "Ex" Jones - work: Hello', 'Sam "Ex" Jones - work', 'Hello'],
  ['\u202a+1\u00a0555\u00a00100\u202c: Hello', '+1 555 0100', 'Hello'],
  ['🤓: Hello', '🤓', 'Hello'],
  ['Sam: You changed the subject', 'Sam', 'You changed the subject'],
  ['Sam: \u200eimage omitted', 'Sam', 'image omitted'],
  ['Sam: \u200eThis message was deleted.', 'Sam', 'This message was deleted.'],
  [
    'Sam: \u200eMissed voice call, \u200eTap to call back',
    'Sam',
    'Missed voice call, \u200eTap to call back',
  ],
  ['Sam: \u200e<attached: what is left.pdf>', 'Sam', '<attached: what is left.pdf>'],
])('splits %j into its sender and text', async (body, sender, text) => {
  expect(await parseBody(body)).toMatchObject({ sender, text });
});

test.each([
  'You were added',
  'Sam left\nAlex: why?',
  'Sam created group "Re: the house"',
  'Sam hat die Gruppe „Termine: Kinder“ erstellt.',
  'Sam changed the subject to Kids: schedule',
  'Your security code with Sam changed. Learn more: faq.example',
  'Sam scheduled a call for 10:30',
])('gives the notice %j no sender', async body => {
  expect(await parseBody(body)).toMatchObject({ sender: null, text: body });
});

test('gives no sender to a notice that iOS labels with the name of the chat', async () => {
  expect(await parseBody('Sam: \u200eYou blocked this contact')).toMatchObject({
    sender: null,
    text: 'You blocked this contact',
  });
});
