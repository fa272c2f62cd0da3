import { createHash } from 'node:crypto';
import { readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen } from '@testing-library/react-native';
import { toPickedFile } from '../fakes/fakePickers';
import { createCaseFixture } from '../fixtures/appFixture';
import { createImage, createPdf } from '../fixtures/evidenceFiles';
import { addFiles } from '../fixtures/evidenceScreens';
import { pressControl, renderCaseSection } from '../fixtures/renderApp';
import { writeTestFile } from '../fixtures/testFiles';

test('acceptance check 5: an imported PDF shows its hash and opens after its original is deleted', async () => {
  const app = await createCaseFixture();
  const pdf = await createPdf();
  const originalPath = writeTestFile('Statement.pdf', pdf);
  await renderCaseSection(app, 'Evidence');
  await addFiles(app, [toPickedFile(originalPath)]);
  await screen.findByText('Added as E-1');
  await pressControl('Close');

  rmSync(originalPath);
  await pressControl(/^Statement, E-1, PDF/);

  expect(await screen.findByText(createHash('sha256').update(pdf).digest('hex'))).toBeVisible();
  expect(readFileSync(fileURLToPath(screen.getByTestId('PdfView').props.url))).toEqual(pdf);
});

test('acceptance check 6: importing the same photo twice shows the duplicate prompt', async () => {
  const app = await createCaseFixture();
  const photo = toPickedFile(writeTestFile('House.jpg', await createImage()));
  await renderCaseSection(app, 'Evidence');
  await addFiles(app, [photo], /^Photo\/video from library/);
  await screen.findByText('Added as E-1');
  await pressControl('Close');

  await addFiles(app, [photo], /^Photo\/video from library/);

  expect(await screen.findByText('Already added – add again?')).toBeVisible();
  expect(await screen.findByText('E-1 · No date')).toBeVisible();
});
