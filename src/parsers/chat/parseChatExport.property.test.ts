import { format } from 'date-fns';
import fc from 'fast-check';
import { parseMessages } from '../../../test/fixtures/chatFixture';
import { DATE_ORDERS, DateOrder } from '../../types/chat';
import { localDateSchema, localTimeSchema } from '../../types/dates';
import { splitSentAt } from '../../utils/chatMessages';
import { parseChatExport } from './parseChatExport';

const PARAMETERS = { seed: 20260204, numRuns: 500 };

/** date-fns patterns. Each differs from the others in more than its date order. */
const FORMATS: { pattern: string; dateOrder: DateOrder }[] = [
  { pattern: 'M/d/yy, h:mm\u202fa - ', dateOrder: 'mdy' },
  { pattern: '[M/d/yy, h:mm:ss a] ', dateOrder: 'mdy' },
  { pattern: 'dd/MM/yyyy, HH:mm - ', dateOrder: 'dmy' },
  { pattern: 'd/M/yyyy, h:mm aaaa - ', dateOrder: 'dmy' },
  { pattern: 'dd-MM-yy HH:mm - ', dateOrder: 'dmy' },
  { pattern: '\u200e[dd.MM.yy, HH:mm:ss] ', dateOrder: 'dmy' },
  { pattern: "d.M.yyyy 'klo' H.mm - ", dateOrder: 'dmy' },
  { pattern: 'yyyy/MM/dd H:mm - ', dateOrder: 'dmy' },
];

const lineArbitrary = fc
  .array(fc.constantFrom('ok', 'Sam:', ':', '-', '[1]', '3:15', '2/4/26', '"', '👍', 'שלום', '<b>'))
  .map(words => [...words, 'end'].join(' '));

const chatArbitrary = fc
  .record({
    formats: fc.shuffledSubarray(FORMATS, { minLength: 2, maxLength: 2 }),
    lineEnding: fc.constantFrom('\n', '\r\n', '\r'),
    title: fc.constantFrom('', '\n', 'Chat with Sam\n'),
    drafts: fc.array(
      fc.record({
        elapsedMinutes: fc.nat(60_000),
        sender: fc.constantFrom('Sam', 'Alex-Kim Ó Néill', '+44 7700 900123', '🤓', '李明'),
        lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }),
        pastedLineCount: fc.constantFrom(0, 0, 1, 30),
      }),
      { minLength: 1 },
    ),
  })
  .map(({ formats: [ownFormat, pastedFormat], lineEnding, title, drafts }) => {
    let instant = new Date(2019, 0, 1).getTime();
    const messages = drafts.map(({ elapsedMinutes, sender, lines, pastedLineCount }) => {
      const pastedLine = `\n${format(instant, pastedFormat.pattern)}Kim: pasted`;
      instant += elapsedMinutes * 60_000;
      return {
        sentAt: format(instant, "yyyy-MM-dd'T'HH:mm"),
        sender,
        prefix: `${format(instant, ownFormat.pattern)}${sender}: `,
        text: lines.join('\n') + pastedLine.repeat(pastedLineCount),
      };
    });
    const text = title + messages.map(message => `${message.prefix}${message.text}\n`).join('');
    return { text: text.replaceAll('\n', lineEnding), messages, dateOrder: ownFormat.dateOrder };
  });

const mutationArbitrary = fc.record({
  position: fc.nat(),
  deletedLength: fc.oneof(fc.nat(3), fc.nat(2_000)),
  insertedText: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom('\n', '\r', '\0', '\u200e', '\ud83d', '[', ']', ':', ' - ', '0', '99', '٣'),
  ),
});

const damagedTextArbitrary = fc
  .tuple(chatArbitrary, fc.array(mutationArbitrary))
  .map(([chat, mutations]) =>
    mutations.reduce((text, { position, deletedLength, insertedText }) => {
      const index = position % (text.length + 1);
      return text.slice(0, index) + insertedText + text.slice(index + deletedLength);
    }, chat.text),
  );

function removeWhitespace(text: string) {
  return text.replace(/\s/g, '');
}

test('reads back every generated chat', () =>
  fc.assert(
    fc.asyncProperty(chatArbitrary, async ({ text, messages, dateOrder }) => {
      expect(await parseMessages(text, dateOrder)).toMatchObject(messages);
    }),
    PARAMETERS,
  ));

test('never settles on a wrong date order by itself', () =>
  fc.assert(
    fc.asyncProperty(chatArbitrary, async ({ text, messages }) => {
      fc.pre((await parseChatExport(text)).status !== 'ambiguousDateOrder');

      expect(await parseMessages(text)).toMatchObject(messages);
    }),
    PARAMETERS,
  ));

test('drops no text from a truncated or mutated chat', () =>
  fc.assert(
    fc.asyncProperty(
      damagedTextArbitrary,
      fc.constantFrom(...DATE_ORDERS),
      async (text, dateOrder) => {
        const chat = await parseChatExport(text, { dateOrder });
        fc.pre(chat.status === 'parsed');

        const messages = chat.readMessages({ offset: 0, limit: chat.messageCount });
        const keptText =
          chat.preamble + messages.map(message => message.prefix + message.text).join('');
        expect(removeWhitespace(keptText)).toBe(removeWhitespace(text));
      },
    ),
    PARAMETERS,
  ));

test('gives only valid times for a truncated or mutated chat', () =>
  fc.assert(
    fc.asyncProperty(
      damagedTextArbitrary,
      fc.constantFrom(...DATE_ORDERS),
      async (text, dateOrder) => {
        fc.pre((await parseChatExport(text)).status !== 'notChat');

        for (const { sentAt } of await parseMessages(text, dateOrder)) {
          const { date, time } = splitSentAt(sentAt);
          expect(localDateSchema.safeParse(date).success).toBe(true);
          expect(localTimeSchema.safeParse(time).success).toBe(true);
        }
      },
    ),
    PARAMETERS,
  ));

test.each(['1', ':', ' ', '\u200e', '<a:', '(', '1/1/11 ', '\r'])(
  'finishes a message of a million times %j',
  async unit => {
    const entries = [{ name: 'a.jpg', isDirectory: false, sizeBytes: 1 }];
    const chat = await parseChatExport(`2/14/26, 9:00 - Sam: ${unit.repeat(1_000_000)}.`, {
      entries,
    });

    expect(chat.status === 'parsed' && chat.readMessages({ offset: 0, limit: 2 }).length).toBe(1);
  },
);
