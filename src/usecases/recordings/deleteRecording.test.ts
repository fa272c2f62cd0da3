import { buildEvent } from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { createTestRecording } from '../../../test/fixtures/recordingFixture';
import { getEvent, insertEvent } from '../../repositories/eventRepository';
import { resolveDataPath } from '../../utils/paths';
import { deleteRecording } from './deleteRecording';

test('deletes the audio file', async () => {
  const app = await createCaseFixture();
  const recording = await createTestRecording(app);

  await deleteRecording(app, recording);

  expect(await app.fileStore.exists(resolveDataPath(app.fileStore, recording.fileUri))).toBe(false);
});

test('removes the link from an event and keeps the event', async () => {
  const app = await createCaseFixture();
  const recording = await createTestRecording(app);
  const event = buildEvent({ caseId: app.caseId, recordingIds: [recording.id] });
  await insertEvent(app.database, event);

  await deleteRecording(app, recording);

  expect((await getEvent(app.database, event.id)).recordingIds).toEqual([]);
});

test('does not reuse the number of a deleted recording', async () => {
  const app = await createCaseFixture();

  await deleteRecording(app, await createTestRecording(app));

  expect((await createTestRecording(app)).number).toBe(2);
});
