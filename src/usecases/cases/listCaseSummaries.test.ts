import { buildEvent, buildLogEntry } from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { insertEvent } from '../../repositories/eventRepository';
import { insertLogEntry } from '../../repositories/logEntryRepository';
import { listCaseSummaries } from './listCaseSummaries';

async function getSummary() {
  const app = await createCaseFixture();
  const { database, caseId, clock } = app;
  clock.setTime('2027-01-31T23:30');
  await insertEvent(database, buildEvent({ caseId, date: '2026-02-01' }));
  await insertEvent(database, buildEvent({ caseId, date: '2027-01-31', time: '09:00' }));
  await insertEvent(database, buildEvent({ caseId, date: '2027-03-01', title: 'Second hearing' }));
  await insertEvent(database, buildEvent({ caseId, date: '2027-02-01', title: 'First hearing' }));
  await insertLogEntry(database, buildLogEntry({ caseId }));
  return (await listCaseSummaries(app))[0];
}

test('counts the records of a case', async () => {
  expect(await getSummary()).toMatchObject({ eventCount: 4, evidenceCount: 0, logEntryCount: 1 });
});

test('charts the twelve months that end with the current one', async () => {
  const { eventsByMonth } = await getSummary();

  expect(eventsByMonth.map(month => month.rowCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

test('names the earliest event that is still ahead', async () => {
  expect((await getSummary()).nextEvent.title).toBe('First hearing');
});
