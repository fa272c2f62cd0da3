import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { getCase } from '../../repositories/caseRepository';
import { buildEventFields } from '../../utils/eventFields';
import { saveEvent } from './saveEvent';

const fields = buildEventFields({ title: 'Moved out', date: '2026-03-14', time: '18:00' });

test('drops the day and time of an event dated by month', async () => {
  const app = await createCaseFixture();

  const event = await saveEvent(app, {
    caseId: app.caseId,
    fields: { ...fields, datePrecision: 'month' },
  });

  expect(event).toMatchObject({ date: '2026-03-01', time: null });
});

test('keeps the time of writing when an event is edited', async () => {
  const app = await createCaseFixture();
  const { id, createdAt } = await saveEvent(app, { caseId: app.caseId, fields });
  app.clock.advanceTime(5000);

  const event = await saveEvent(app, { caseId: app.caseId, eventId: id, fields });

  expect(event).toMatchObject({ createdAt, updatedAt: createdAt + 5000 });
});

test('counts as a change to the case', async () => {
  const app = await createCaseFixture();

  await saveEvent(app, { caseId: app.caseId, fields });

  expect((await getCase(app.database, app.caseId)).updatedAt).toBe(app.clock.now());
});

test('skips a link to an item that was deleted while the form was open', async () => {
  const app = await createCaseFixture();

  const event = await saveEvent(app, {
    caseId: app.caseId,
    fields: { ...fields, evidenceIds: ['deleted'] },
  });

  expect(event.evidenceIds).toEqual([]);
});
