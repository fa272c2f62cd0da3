import fc from 'fast-check';
import { buildCase, buildEvent, buildLogEntry } from '../../../test/builders';
import { AppFixture, createAppFixture } from '../../../test/fixtures/appFixture';
import {
  dumpStoredData,
  restoreBackupFile,
  saveBackupFile,
} from '../../../test/fixtures/backupFiles';
import { addEvidence, addRecording, addReport } from '../../../test/fixtures/backupRecords';
import { runCleanups } from '../../../test/fixtures/cleanups';
import { allocateNumber, insertCase } from '../../repositories/caseRepository';
import { insertEvent } from '../../repositories/eventRepository';
import { insertLogEntry } from '../../repositories/logEntryRepository';
import { EVENT_CATEGORIES } from '../../types/event';
import { MOODS } from '../../types/logEntry';
import { searchCase } from '../cases/searchCase';

const SEARCH_WORDS = ['school', 'mortgage', 'café', '離婚'];

const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...SEARCH_WORDS), fc.string({ unit: 'binary' }), fc.string()), {
    maxLength: 6,
  })
  .map(words => ['note', ...words].join(' '));
const dateArbitrary = fc.constantFrom('2025-12-31', '2026-02-28', '2026-12-04');

const fileArbitrary = fc.oneof(
  fc.record({ fileName: fc.constant('data.bin'), content: fc.uint8Array({ minLength: 1 }) }),
  fc.record({
    fileName: fc.constant('note.txt'),
    content: textArbitrary.map(text => text.repeat(200)),
  }),
  fc.record({
    fileName: fc.constant('chat.txt'),
    content: fc
      .array(textArbitrary, { minLength: 2 })
      .map(texts => texts.map(text => `25/12/2026, 09:00 - Alex: ${text}\n`).join('')),
  }),
);

const caseArbitrary = fc.record({
  fields: fc.record({
    title: textArbitrary,
    notes: fc.option(textArbitrary),
    separationDate: fc.option(dateArbitrary),
  }),
  evidence: fc.array(
    fc.record({ file: fileArbitrary, title: textArbitrary, skipsNumber: fc.boolean() }),
    { maxLength: 5 },
  ),
  recordingTitles: fc.array(textArbitrary, { maxLength: 3 }),
  logEntries: fc.array(
    fc.record({
      date: dateArbitrary,
      body: textArbitrary,
      mood: fc.option(fc.constantFrom(...MOODS)),
    }),
  ),
  events: fc.array(
    fc.record({
      title: textArbitrary,
      description: fc.option(textArbitrary),
      date: dateArbitrary,
      category: fc.constantFrom(...EVENT_CATEGORIES),
      isKey: fc.boolean(),
      linkedIndices: fc.uniqueArray(fc.nat(4)),
    }),
  ),
});
type GeneratedCase = typeof caseArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function insertGeneratedCase(fixture: AppFixture, generated: GeneratedCase) {
  const record = buildCase(generated.fields);
  const app = { ...fixture, caseId: record.id };
  const { database, caseId } = app;
  await insertCase(database, record);

  const evidence = [];
  for (const { file, title, skipsNumber } of generated.evidence) {
    evidence.push(await addEvidence(app, { ...file, title }));
    if (skipsNumber) {
      await allocateNumber(database, caseId, 'evidence');
    }
  }
  const recordings = [];
  for (const title of generated.recordingTitles) {
    recordings.push(await addRecording(app, title));
  }
  const logEntries = generated.logEntries.map(fields => buildLogEntry({ ...fields, caseId }));
  for (const logEntry of logEntries) {
    await insertLogEntry(database, logEntry);
  }
  for (const { linkedIndices, ...fields } of generated.events) {
    const isLinked = (_: unknown, index: number) => linkedIndices.includes(index);
    const linkedChats = evidence.filter(isLinked).filter(item => item.chatStatus === 'parsed');
    const links = {
      evidenceIds: evidence.filter(isLinked).map(({ id }) => id),
      recordingIds: recordings.filter(isLinked).map(({ id }) => id),
      logIds: logEntries.filter(isLinked).map(({ id }) => id),
      messageLinks: linkedChats.map(({ id }) => ({ evidenceId: id, messageIndex: 1 })),
    };
    await insertEvent(database, buildEvent({ ...fields, ...links, caseId }));
  }
  await addReport(app, { evidence, recordings });
  return caseId;
}

function searchAllCases(app: AppFixture, caseIds: string[]) {
  return Promise.all(
    caseIds.flatMap(caseId => SEARCH_WORDS.map(text => searchCase(app, { caseId, text }))),
  );
}

test('a fresh install gets equal records, links, numbers, search results and hashes', async () => {
  const property = fc.asyncProperty(
    fc.array(caseArbitrary, { minLength: 1, maxLength: 3 }),
    fc.string({ unit: 'grapheme', minLength: 12 }),
    async (generatedCases, passphrase) => {
      const source = await createAppFixture();
      const caseIds = [];
      for (const generated of generatedCases) {
        caseIds.push(await insertGeneratedCase(source, generated));
      }
      const target = await createAppFixture();

      await restoreBackupFile(target, await saveBackupFile(source, passphrase), passphrase);

      expect(await dumpStoredData(target)).toEqual(await dumpStoredData(source));
      expect(await searchAllCases(target, caseIds)).toEqual(await searchAllCases(source, caseIds));
    },
  );

  await fc.assert(property.afterEach(runCleanups), { seed: 20270109, numRuns: 12 });
});
