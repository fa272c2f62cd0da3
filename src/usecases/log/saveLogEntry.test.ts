import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { getLogEntry } from '../../repositories/logEntryRepository';
import { LogEntryFields } from '../../types/logEntry';
import { deleteLogEntry } from './deleteLogEntry';
import { saveLogEntry } from './saveLogEntry';

const FIELDS: LogEntryFields = { date: '2026-12-04', mood: 2, body: 'A long day.' };

async function createEntryFixture() {
  const app = await createCaseFixture();
  const entry = await saveLogEntry(app, { caseId: app.caseId, fields: FIELDS });
  app.clock.advanceTime(60_000);
  const saveChanges = (changes: Partial<LogEntryFields>) =>
    saveLogEntry(app, {
      caseId: app.caseId,
      logEntryId: entry.id,
      fields: { ...FIELDS, ...changes },
    });
  return { app, entry, saveChanges };
}

test('keeps the time of writing and records the time of an edit', async () => {
  const { app, entry, saveChanges } = await createEntryFixture();

  await saveChanges({ body: 'A very long day.' });

  expect(await getLogEntry(app.database, entry.id)).toMatchObject({
    body: 'A very long day.',
    createdAt: entry.createdAt,
    updatedAt: entry.createdAt + 60_000,
  });
});

test('does not count a save without changes as an edit', async () => {
  const { app, entry, saveChanges } = await createEntryFixture();

  await saveChanges({});

  expect((await getLogEntry(app.database, entry.id)).updatedAt).toBe(entry.createdAt);
});

test('rejects an edit of a deleted entry', async () => {
  const { app, entry, saveChanges } = await createEntryFixture();
  await deleteLogEntry(app, entry);

  await expect(saveChanges({ mood: 5 })).rejects.toMatchObject({ code: 'notFound' });
});
