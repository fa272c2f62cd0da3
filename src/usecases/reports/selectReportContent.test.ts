import { buildCase, buildEvidence, buildLogEntry, buildRecording } from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { EvidenceFixture } from '../../../test/fixtures/evidenceFixture';
import { addEvent, createTestReport } from '../../../test/fixtures/reportFixture';
import { DEFAULT_REPORT_OPTIONS } from '../../constants/reports';
import { insertCase } from '../../repositories/caseRepository';
import { insertEvidence } from '../../repositories/evidenceRepository';
import { insertLogEntry } from '../../repositories/logEntryRepository';
import { insertRecording } from '../../repositories/recordingRepository';
import { countReportContent } from '../../repositories/reportContentRepository';
import { EvidenceItem } from '../../types/evidence';
import { REPORT_SECTIONS, ReportOptions } from '../../types/report';
import { selectReportContent } from './selectReportContent';

const MID_MAY = { rangeStart: '2026-05-10', rangeEnd: '2026-05-20' };

let app: EvidenceFixture;
beforeEach(async () => {
  app = await createCaseFixture();
});

function buildRequest(options: Partial<ReportOptions> = {}) {
  return { caseId: app.caseId, options: { ...DEFAULT_REPORT_OPTIONS, ...options } };
}

async function addEvidence(fields: Partial<EvidenceItem>) {
  const item = buildEvidence({ caseId: app.caseId, ...fields });
  await insertEvidence(app.database, item);
  return item.id;
}

async function selectEvidenceNumbers(options: Partial<ReportOptions>) {
  const { evidence } = await selectReportContent(app, buildRequest(options));
  return evidence.map(item => item.number);
}

test('includes both ends of the range in every section', async () => {
  const { caseId, database } = app;
  for (const [number, date] of ['2026-05-09', '2026-05-10', '2026-05-20', '2026-05-21'].entries()) {
    await addEvent(app, { date });
    await addEvidence({ number, originalDate: date });
    await insertRecording(database, buildRecording({ caseId, number, recordedDate: date }));
    await insertLogEntry(database, buildLogEntry({ caseId, date }));
  }

  const request = buildRequest({ ...MID_MAY, sections: [...REPORT_SECTIONS] });
  const { events, evidence, recordings, logEntries } = await selectReportContent(app, request);

  expect([
    events.map(event => event.date),
    evidence.map(item => item.originalDate),
    recordings.map(recording => recording.recordedDate),
    logEntries.map(entry => entry.date),
  ]).toEqual(Array(4).fill(['2026-05-10', '2026-05-20']));
});

test.each([
  ['month', '2026-05-01', 1],
  ['month', '2026-04-01', 0],
  ['month', '2026-06-01', 0],
  ['year', '2026-01-01', 1],
  ['year', '2025-01-01', 0],
] as const)('selects the %s from %s only if it overlaps', async (datePrecision, date, count) => {
  await addEvent(app, { date, datePrecision });

  expect((await selectReportContent(app, buildRequest(MID_MAY))).events).toHaveLength(count);
});

test('dates undated evidence by the local day on which it was added', async () => {
  const times = ['2026-05-09T23:59', '2026-05-10T00:00', '2026-05-20T23:59', '2026-05-21T00:00'];
  for (const [number, time] of times.entries()) {
    await addEvidence({ number, importedAt: new Date(time).getTime() });
  }

  expect(await selectEvidenceNumbers(MID_MAY)).toEqual([1, 2]);
});

test('ignores the day of import when evidence has an original date', async () => {
  await addEvidence({
    originalDate: '2020-01-01',
    importedAt: new Date('2026-05-15T12:00').getTime(),
  });

  expect(await selectEvidenceNumbers(MID_MAY)).toEqual([]);
});

test('includes items from outside the range that an included event cites', async () => {
  const recording = buildRecording({ caseId: app.caseId });
  await insertRecording(app.database, recording);
  const evidenceId = await addEvidence({ originalDate: '2020-01-01' });
  await addEvent(app, {
    date: '2026-05-15',
    evidenceIds: [evidenceId],
    recordingIds: [recording.id],
  });

  expect(await selectReportContent(app, buildRequest(MID_MAY))).toMatchObject({
    evidence: [{ id: evidenceId }],
    recordings: [{ id: recording.id }],
  });
});

test('limits cited evidence to the events of the chosen categories', async () => {
  await addEvent(app, { category: 'finance', evidenceIds: [await addEvidence({ number: 1 })] });
  await addEvent(app, { category: 'court', evidenceIds: [await addEvidence({ number: 2 })] });
  await addEvidence({ number: 3 });

  expect(await selectEvidenceNumbers({ categories: ['court'], evidenceScope: 'cited' })).toEqual([
    2,
  ]);
});

test('leaves out cited evidence that is not in the chosen set', async () => {
  await addEvent(app, { evidenceIds: [await addEvidence({ number: 1 })] });
  const chosenEvidenceIds = [await addEvidence({ number: 2 })];

  expect(await selectEvidenceNumbers({ evidenceScope: 'chosen', chosenEvidenceIds })).toEqual([2]);
});

test('counts each section, whether or not it is included', async () => {
  await addEvent(app);
  await addEvidence({ number: 1, kind: 'image' });
  await addEvidence({ number: 2, kind: 'pdf' });
  await addEvidence({ number: 3, kind: 'text' });
  await addEvidence({ number: 4, kind: 'text', chatStatus: 'parsed' });
  await insertLogEntry(app.database, buildLogEntry({ caseId: app.caseId }));

  expect(await countReportContent(app.database, buildRequest({ sections: [] }))).toEqual({
    timeline: 1,
    evidence: 4,
    recordings: 0,
    log: 1,
    images: 1,
    documents: 2,
  });
});

test('finds nothing to report in an excluded log or in another case', async () => {
  const otherCase = buildCase();
  await insertCase(app.database, otherCase);
  await addEvent(app, { caseId: otherCase.id });
  await addEvidence({ caseId: otherCase.id });
  await insertRecording(app.database, buildRecording({ caseId: otherCase.id }));
  await insertLogEntry(app.database, buildLogEntry({ caseId: app.caseId }));

  await expect(createTestReport(app)).rejects.toMatchObject({ code: 'emptyReport' });
});
