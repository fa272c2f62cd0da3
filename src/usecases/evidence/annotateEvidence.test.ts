import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { importTestFile } from '../../../test/fixtures/evidenceFixture';
import { getEvidence } from '../../repositories/evidenceRepository';
import { annotateEvidence, Annotation } from './annotateEvidence';

async function annotateItem(annotation: Pick<Annotation, 'sourceNote' | 'tags'>) {
  const app = await createCaseFixture();
  const details = { sourceNote: 'From the bank', tags: ['Money'] };
  const { item } = await importTestFile(app, 'scan.pdf', 'content', { details });
  await annotateEvidence(app, { ...annotation, caseId: app.caseId, evidenceIds: [item.id] });
  return getEvidence(app.database, item.id);
}

test('adds tags to the existing ones, ignoring letter case', async () => {
  const item = await annotateItem({ sourceNote: null, tags: ['house', 'MONEY'] });

  expect(item).toMatchObject({ tags: ['Money', 'house'], sourceNote: 'From the bank' });
});

test('appends the source note to the existing one', async () => {
  const item = await annotateItem({ sourceNote: 'Old phone', tags: [] });

  expect(item.sourceNote).toBe('From the bank\nOld phone');
});
