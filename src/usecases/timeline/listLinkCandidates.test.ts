import { buildEvidence, buildLogEntry, buildRecording } from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { insertEvidence } from '../../repositories/evidenceRepository';
import { insertLogEntry } from '../../repositories/logEntryRepository';
import { insertRecording } from '../../repositories/recordingRepository';
import { listLinkCandidates } from './listLinkCandidates';

async function listCandidateDates(text) {
  const app = await createCaseFixture();
  const { database, caseId } = app;
  await insertEvidence(database, buildEvidence({ caseId, number: 1, originalDate: null }));
  await insertEvidence(database, buildEvidence({ caseId, number: 2, originalDate: '2026-01-01' }));
  await insertRecording(
    database,
    buildRecording({ caseId, title: 'Voicemail', recordedDate: '2026-06-20' }),
  );
  await insertLogEntry(database, buildLogEntry({ caseId, date: '2026-06-14', body: '明天去学校' }));

  const items = await listLinkCandidates(app, {
    caseId,
    date: '2026-06-15',
    text,
    type: 'all',
    limit: 10,
  });
  return items.map(item => item.date);
}

test('lists the items nearest the date first and undated items last', async () => {
  expect(await listCandidateDates('')).toEqual(['2026-06-14', '2026-06-20', '2026-01-01', null]);
});

test('lists only the items that match the search text', async () => {
  expect(await listCandidateDates('voice')).toEqual(['2026-06-20']);
});

test('finds a Chinese word inside a sentence', async () => {
  expect(await listCandidateDates('学校')).toEqual(['2026-06-14']);
});
