import fc from 'fast-check';
import {
  buildCase,
  buildEvent,
  buildEvidence,
  buildLogEntry,
  buildRecording,
} from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { importChat } from '../../../test/fixtures/chatFixture';
import { selectNumber } from '../../database/statements';
import { insertCase } from '../../repositories/caseRepository';
import { insertEvent } from '../../repositories/eventRepository';
import { insertEvidence } from '../../repositories/evidenceRepository';
import { insertLogEntry } from '../../repositories/logEntryRepository';
import { insertRecording } from '../../repositories/recordingRepository';
import { importPastedText } from '../evidence/importPastedText';
import { deleteEvent } from '../timeline/deleteEvent';
import { deleteCase } from './deleteCase';
import { searchCase } from './searchCase';

async function createSearchFixture(...descriptions) {
  const app = await createCaseFixture();
  const events = descriptions.map(description => buildEvent({ caseId: app.caseId, description }));
  for (const event of events) {
    await insertEvent(app.database, event);
  }
  const runSearch = (text, limits) => searchCase(app, { caseId: app.caseId, text, limits });
  return { ...app, events, runSearch };
}

test.each([
  ['pick', 'School pickup'],
  ['CAFE', 'Met at the café'],
  ['$8,400', 'Moved $8,400 today'],
  ['drop-off', 'Late drop-off'],
  ['"never', 'Said "never again"'],
  ["can't", 'I can’t come'],
  ['AND', 'Keys and papers'],
  ['NOT paid', 'Rent not paid'],
  ['rent*', 'Rent is due'],
  ['rent - due', 'Rent is due'],
  ['title:deed', 'The title deed'],
])('%s finds only "%s"', async (text, description) => {
  const { runSearch, events } = await createSearchFixture(description, 'Unrelated 400 words');

  expect((await runSearch(text)).events.hits).toMatchObject([{ id: events[0].id }]);
});

test('no text is a syntax error', async () => {
  const { runSearch } = await createSearchFixture();
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'"\'*-+^:(){}, a\0🏠学。', 'OR', 'NEAR'),
  });

  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      expect((await runSearch(text)).events.hits).toEqual([]);
    }),
    { seed: 7 },
  );
});

test('marks the matching word in the excerpt', async () => {
  const { runSearch } = await createSearchFixture('The pickup was late');

  expect((await runSearch('pick')).events.hits[0].excerptSegments).toEqual([
    { text: 'The ', isMatch: false },
    { text: 'pickup', isMatch: true },
    { text: ' was late', isMatch: false },
  ]);
});

test.each([
  ['title', { title: 'Mortgage offer' }],
  ['source note', { sourceNote: 'From the mortgage broker' }],
  ['tags', { tags: ['house', 'mortgage'] }],
  ['file name', { fileName: '2026_mortgage.pdf' }],
])('finds evidence by its %s', async (_field, overrides) => {
  const { runSearch, database, caseId } = await createSearchFixture();
  await insertEvidence(database, buildEvidence({ caseId, ...overrides }));

  expect((await runSearch('mortgage')).evidence.hits).toHaveLength(1);
});

test('shows matching tags as a plain list', async () => {
  const { runSearch, database, caseId } = await createSearchFixture();
  await insertEvidence(database, buildEvidence({ caseId, tags: ['house', 'mortgage'] }));

  expect((await runSearch('mortgage')).evidence.hits[0].excerptSegments).toEqual([
    { text: 'house, ', isMatch: false },
    { text: 'mortgage', isMatch: true },
  ]);
});

test('lists the exact evidence number before longer ones', async () => {
  const { runSearch, database, caseId } = await createSearchFixture();
  for (const number of [2, 12, 120, 121]) {
    await insertEvidence(database, buildEvidence({ caseId, number }));
  }

  expect((await runSearch('e-12')).evidence.hits.map(hit => hit.number)).toEqual([12, 120, 121]);
});

test('lists each matching text item once, however many of its passages match', async () => {
  const app = await createSearchFixture();
  await importPastedText(app, { caseId: app.caseId, text: 'Short\nmortgage' });
  await importPastedText(app, { caseId: app.caseId, text: `Long\n${'mortgage\n'.repeat(9000)}` });

  expect((await app.runSearch('mortgage')).evidence.hits).toHaveLength(2);
});

test('groups recordings and log entries separately', async () => {
  const { runSearch, database, caseId } = await createSearchFixture();
  await insertRecording(database, buildRecording({ caseId, notes: 'After the handover' }));
  await insertLogEntry(database, buildLogEntry({ caseId, body: 'Handover went calmly' }));

  expect(await runSearch('handover')).toMatchObject({
    recordings: { hits: [{ type: 'recording' }] },
    logEntries: { hits: [{ type: 'log' }] },
  });
});

test('ignores other cases', async () => {
  const { runSearch, database } = await createSearchFixture();
  const otherCase = buildCase();
  await insertCase(database, otherCase);
  await insertEvent(database, buildEvent({ caseId: otherCase.id, title: 'Pickup' }));

  expect((await runSearch('pickup')).events.hits).toEqual([]);
});

test.each([
  [2, true],
  [3, false],
])('with three matches and a limit of %d, hasMore is %s', async (limit, expected) => {
  const { runSearch } = await createSearchFixture('Pickup', 'Pickup', 'Pickup');

  expect((await runSearch('pickup', { events: limit })).events.hasMore).toBe(expected);
});

test.each([
  ['event', app => deleteEvent(app, app.events[0])],
  ['case', app => deleteCase(app, app.caseId)],
])("deleting the %s erases its words from the index's pages", async (_record, deleteRecord) => {
  const app = await createSearchFixture('xylophone');
  const countPages = () =>
    selectNumber(
      app.database,
      "SELECT count(*) FROM events_search_data WHERE instr(block, CAST('ylophone' AS BLOB))",
    );
  const pageCountBefore = await countPages();

  await deleteRecord(app);

  expect([pageCountBefore, await countPages()]).toEqual([1, 0]);
});

describe('chat messages', () => {
  const buildChat = (...messages) =>
    messages.map(message => `1/24/26, 9:00 AM - Sam: ${message}\n`).join('');

  test('finds a message with its index', async () => {
    const app = await createSearchFixture();
    await importChat(app, buildChat('Hello', 'The mortgage is due'));

    expect((await app.runSearch('mortgage')).messages.hits).toMatchObject([{ contentIndex: 1 }]);
  });

  test('continues in an earlier chat until the limit is reached', async () => {
    const app = await createSearchFixture();
    const earlierChat = await importChat(app, buildChat('Rent one', 'Rent two'));
    const laterChat = await importChat(app, buildChat('Rent three'));

    expect((await app.runSearch('rent', { messages: 2 })).messages).toMatchObject({
      hits: [{ id: laterChat.id }, { id: earlierChat.id, contentIndex: 1 }],
      hasMore: true,
    });
  });

  test('ignores the chats of other cases', async () => {
    const app = await createSearchFixture();
    const otherCase = buildCase();
    await insertCase(app.database, otherCase);
    await importChat({ ...app, caseId: otherCase.id }, buildChat('Rent is due'));

    expect((await app.runSearch('rent')).messages.hits).toEqual([]);
  });
});

describe('text that the index cannot split into words', () => {
  const SENTENCE = '明天去学校接孩子';

  test.each([
    ['学校', SENTENCE],
    ['がっこう', 'あしたはがっこうです'],
    ['โรงเรียน', 'ไปโรงเรียนพรุ่งนี้'],
    ['👍', 'Fine 👍'],
    ['孩子 学校', SENTENCE],
    ['学校 - 孩子', SENTENCE],
    ['"学校"', SENTENCE],
    ['学校。', SENTENCE],
    ['sam说', '昨天Sam说了'],
    ['CAFE 学校', `At the café: ${SENTENCE}`],
  ])('%s finds only "%s"', async (text, description) => {
    const { runSearch, events } = await createSearchFixture(description, 'Café 孩子');

    expect((await runSearch(text)).events.hits).toMatchObject([{ id: events[0].id }]);
  });

  test('is found in every group', async () => {
    const app = await createSearchFixture(SENTENCE);
    const { database, caseId } = app;
    await insertEvidence(database, buildEvidence({ caseId, number: 9, sourceNote: SENTENCE }));
    await importPastedText(app, { caseId, text: `Note\n${SENTENCE}` });
    await importChat(app, `1/24/26, 9:00 AM - Sam: ${SENTENCE}`);
    await insertRecording(database, buildRecording({ caseId, notes: SENTENCE }));
    await insertLogEntry(database, buildLogEntry({ caseId, body: SENTENCE }));

    expect(await app.runSearch('学校')).toMatchObject({
      events: { hits: [{ id: app.events[0].id }] },
      evidence: { hits: [{ contentIndex: null }, { contentIndex: 0 }] },
      messages: { hits: [{ contentIndex: 0 }] },
      recordings: { hits: [{ type: 'recording' }] },
      logEntries: { hits: [{ type: 'log' }] },
    });
  });

  test('is marked in the title', async () => {
    const { runSearch, database, caseId } = await createSearchFixture();
    await insertEvent(database, buildEvent({ caseId, title: SENTENCE }));

    expect((await runSearch('学校')).events.hits[0].titleSegments).toEqual([
      { text: '明天去', isMatch: false },
      { text: '学校', isMatch: true },
      { text: '接孩子', isMatch: false },
    ]);
  });

  test('is marked in the case in which it was written', async () => {
    const { runSearch } = await createSearchFixture('Sam说');

    expect((await runSearch('sAM说')).events.hits[0].excerptSegments).toEqual([
      { text: 'Sam说', isMatch: true },
    ]);
  });

  test('leaves a title without a match unmarked', async () => {
    const { runSearch, events } = await createSearchFixture(SENTENCE);

    expect((await runSearch('学校')).events.hits[0].titleSegments).toEqual([
      { text: events[0].title, isMatch: false },
    ]);
  });

  test('has an excerpt that starts shortly before the match', async () => {
    const { runSearch } = await createSearchFixture(`${'🏠'.repeat(500)}学校`);

    expect((await runSearch('学校')).events.hits[0].excerptSegments).toEqual([
      { text: `…${'🏠'.repeat(15)}`, isMatch: false },
      { text: '学校', isMatch: true },
    ]);
  });
});
