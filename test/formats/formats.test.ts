import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_FILE_NAME } from '../../src/database/openDatabase';
import { getCaseCounts, listCases } from '../../src/repositories/caseRepository';
import { listEvents } from '../../src/repositories/eventRepository';
import { listEvidence } from '../../src/repositories/evidenceListRepository';
import { searchCase } from '../../src/usecases/cases/searchCase';
import { resolveDataPath } from '../../src/utils/paths';
import { AppFixture, createAppFixture, createTestServices } from '../fixtures/appFixture';
import { restoreBackupFile } from '../fixtures/backupFiles';

// Both files were written by version 1.0.0 from the same case. They must stay readable forever.
const DATABASE_KEY = '0123456789abcdef'.repeat(4);
const BACKUP_PASSPHRASE = 'format fixture passphrase';

const EXPECTED_SUMMARY = {
  title: 'Separation 2026',
  counts: { eventCount: 1, evidenceCount: 3, recordingCount: 1, logEntryCount: 1, reportCount: 1 },
  evidenceTitles: ['Bank note', 'Chat', 'Kitchen ceiling'],
  citedMessageIndices: [1],
  messageHitCount: 1,
};

async function openStoredDatabase() {
  const services = createTestServices();
  const { fileStore, secretStore } = services;
  await fileStore.prepareDirectories();
  copyFileSync(
    join(__dirname, 'database-v1.sqlite'),
    resolveDataPath(fileStore, DATABASE_FILE_NAME),
  );
  await secretStore.set('databaseKey', DATABASE_KEY);
  return createAppFixture(services);
}

async function summarizeCase(app: AppFixture) {
  const { database } = app;
  const [{ id: caseId, title }] = await listCases(database);
  const [event] = await listEvents(database, { caseId });
  return {
    title,
    counts: await getCaseCounts(database, caseId),
    evidenceTitles: (await listEvidence(database, { caseId })).map(item => item.title).sort(),
    citedMessageIndices: event.messageLinks.map(link => link.messageIndex),
    messageHitCount: (await searchCase(app, { caseId, text: 'pickup' })).messages.hits.length,
  };
}

function listSchemaObjects({ database }: AppFixture) {
  return database.execute('SELECT name, sql FROM sqlite_master ORDER BY name');
}

test('opens a database of version 1', async () => {
  expect(await summarizeCase(await openStoredDatabase())).toEqual(EXPECTED_SUMMARY);
});

test('migrates a database of version 1 to the schema of a fresh install', async () => {
  expect(await listSchemaObjects(await openStoredDatabase())).toEqual(
    await listSchemaObjects(await createAppFixture()),
  );
});

test('restores a backup file of version 1', async () => {
  const app = await createAppFixture();

  const { problems } = await restoreBackupFile(
    app,
    join(__dirname, 'backup-v1.zip'),
    BACKUP_PASSPHRASE,
  );

  expect(problems).toEqual([]);
  expect(await summarizeCase(app)).toEqual(EXPECTED_SUMMARY);
});
