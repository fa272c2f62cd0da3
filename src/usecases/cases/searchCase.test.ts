import fc from 'fast-check';
import {
  buildCase,
  buildEvent,
  buildEvidence,
  buildLogEntry,
  buildRecording,
} from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { writeTestFile } from '../../../test/fixtures/testFiles';
import { selectNumber } from '../../database/statements';
import { insertCase } from '../../repositories/caseRepository';
import { insertEvent } from '../../repositories/eventRepository';
import { insertEvidence } from '../../repositories/evidenceRepository';
import { insertLogEntry } from '../../repositories/logEntryRepository';
import { insertRecording } from '../../repositories/recordingRepository';
import { importLocalFile } from '../evidence/importLocalFile';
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
    unit: fc.constantFrom(...'"\'*-+^:(){}, a\0🏠', 'OR', 'NEAR'),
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

test('finds a chat message with its index', async () => {
  const app = await createSearchFixture();
  const path = writeTestFile(
    'chat.txt',
    '1/24/26, 9:00 AM - Sam: Hello\n1/24/26, 9:05 AM - Kim: The mortgage is due',
  );
  await importLocalFile(app, { caseId: app.caseId, path, fileName: 'chat.txt' });

  expect((await app.runSearch('mortgage')).messages.hits).toMatchObject([{ contentIndex: 1 }]);
});
