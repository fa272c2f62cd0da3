import { existsSync } from 'node:fs';
import { buildCase, buildEvent } from '../../../test/builders';
import { createCaseFixture, restartApp } from '../../../test/fixtures/appFixture';
import { insertCase } from '../../repositories/caseRepository';
import { findDraft, upsertDraft } from '../../repositories/draftRepository';
import { insertEvent } from '../../repositories/eventRepository';
import { resolveDataPath } from '../../utils/paths';
import { importPastedText } from '../evidence/importPastedText';
import { deleteCase } from './deleteCase';

async function addFile(app) {
  const { item } = await importPastedText(app, { caseId: app.caseId, text: 'A message' });
  return resolveDataPath(app.fileStore, item.fileUri);
}

test("removes the case's records and no others", async () => {
  const app = await createCaseFixture();
  const otherCase = buildCase();
  await insertCase(app.database, otherCase);
  await insertEvent(app.database, buildEvent({ caseId: app.caseId }));
  await insertEvent(app.database, buildEvent({ caseId: otherCase.id }));

  await deleteCase(app, app.caseId);

  expect(await app.database.execute('SELECT case_id FROM events')).toEqual([
    { case_id: otherCase.id },
  ]);
});

test("removes the case's files", async () => {
  const app = await createCaseFixture();
  const path = await addFile(app);

  await deleteCase(app, app.caseId);

  expect(existsSync(path)).toBe(false);
});

test("removes the drafts of the case's records", async () => {
  const app = await createCaseFixture();
  const event = buildEvent({ caseId: app.caseId });
  const draftKey = { ownerId: event.id, formName: 'event' };
  await insertEvent(app.database, event);
  await upsertDraft(app.database, draftKey, { title: 'Edited' });

  await deleteCase(app, app.caseId);

  expect(await findDraft(app.database, draftKey)).toBeNull();
});

test('the next launch removes files whose deletion failed', async () => {
  const app = await createCaseFixture();
  const path = await addFile(app);
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(app.fileStore, 'deletePath').mockRejectedValueOnce(new Error('injected failure'));
  await deleteCase(app, app.caseId);

  await restartApp(app);

  expect(existsSync(path)).toBe(false);
});
