import { buildEvent } from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { createImage } from '../../../test/fixtures/evidenceFiles';
import { importTestFile, listCaseFiles } from '../../../test/fixtures/evidenceFixture';
import { getEvent, insertEvent } from '../../repositories/eventRepository';
import { listTags } from '../../repositories/evidenceRepository';
import { deleteEvidence } from './deleteEvidence';

async function createDeletedPhoto() {
  const app = await createCaseFixture();
  const { item } = await importTestFile(app, 'photo.jpg', await createImage(), {
    details: { tags: ['house'] },
  });
  const event = buildEvent({ caseId: app.caseId, evidenceIds: [item.id] });
  await insertEvent(app.database, event);
  await deleteEvidence(app, { caseId: app.caseId, evidenceIds: [item.id] });
  return { app, eventId: event.id };
}

test('removes the original and its image copies', async () => {
  const { app } = await createDeletedPhoto();

  expect(listCaseFiles(app)).toEqual([]);
});

test('unlinks the item from its events', async () => {
  const { app, eventId } = await createDeletedPhoto();

  expect((await getEvent(app.database, eventId)).evidenceIds).toEqual([]);
});

test('forgets a tag that no other item has', async () => {
  const { app } = await createDeletedPhoto();

  expect(await listTags(app.database, app.caseId)).toEqual([]);
});
