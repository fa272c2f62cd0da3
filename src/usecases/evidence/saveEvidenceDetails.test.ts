import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { importTestFile } from '../../../test/fixtures/evidenceFixture';
import { getEvidence } from '../../repositories/evidenceRepository';
import { saveEvidenceDetails } from './saveEvidenceDetails';

test.each([
  ['2026-03-04', 'fileName'],
  ['2026-03-05', 'user'],
  [null, null],
])('saving the date %s records its source as %s', async (originalDate, expectedSource) => {
  const app = await createCaseFixture();
  const { item } = await importTestFile(app, 'Scan 2026-03-04.pdf');

  await saveEvidenceDetails(app, { item, details: { ...item, originalDate } });

  expect((await getEvidence(app.database, item.id)).originalDateSource).toBe(expectedSource);
});
