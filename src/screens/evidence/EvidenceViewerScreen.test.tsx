import { appendFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { EvidenceFixture, importTestFile } from '../../../test/fixtures/evidenceFixture';
import { enterText, pressControl, renderCaseSection } from '../../../test/fixtures/renderApp';
import { resolveDataPath } from '../../utils/paths';

let app: EvidenceFixture;
let storedPath: string;
beforeEach(async () => {
  app = await createCaseFixture();
  await importTestFile(app, 'Notes.txt', 'Pickup was at six.');
  const { item } = await importTestFile(app, 'Letter 2026-03-04.pdf');
  storedPath = resolveDataPath(app.fileStore, item.fileUri);
});

async function openLetter() {
  await renderCaseSection(app, 'Evidence');
  await pressControl(/^Letter 2026-03-04, E-2/);
}

test('confirms an unchanged file on request', async () => {
  await openLetter();

  await pressControl('Check for changes');

  expect(await screen.findByText('Unchanged since you added it')).toBeVisible();
});

test('reports a changed file', async () => {
  appendFileSync(storedPath, 'edit');
  await openLetter();

  await pressControl('Check for changes');

  expect(await screen.findByText('Changed since you added it')).toBeVisible();
});

test('reports a missing file without being asked', async () => {
  rmSync(storedPath);

  await openLetter();

  expect(await screen.findByText('The file is missing')).toBeVisible();
});

test('says when the password of a PDF is wrong', async () => {
  await openLetter();
  fireEvent(await screen.findByTestId('PdfView'), 'error', 'passwordRequired');
  await pressControl('Enter password');
  await enterText('Password', 'guess');
  await pressControl('Open PDF');

  fireEvent(await screen.findByTestId('PdfView'), 'error', 'passwordRequired');

  expect(await screen.findByText('That password did not work')).toBeVisible();
});

test('steps to the next item of the list', async () => {
  await openLetter();

  await pressControl('Next item');

  expect(await screen.findByText('Pickup was at six.')).toBeOnTheScreen();
});

test('lists the event that "Add to timeline" creates', async () => {
  await openLetter();

  await pressControl('Add to timeline');
  await pressControl('Save event');

  await screen.findByRole('button', { name: 'Add to timeline' });
  expect(await screen.findByRole('button', { name: 'Mar 4, 2026' })).toHaveTextContent(
    /Letter 2026-03-04/,
  );
});

test('stops a video when another screen covers the viewer', async () => {
  await importTestFile(app, 'Garage.mp4');
  await renderCaseSection(app, 'Evidence');
  await pressControl(/^Garage, E-3/);
  await screen.findByTestId('VideoView');

  await pressControl('Edit details');

  await screen.findByText('Edit E-3');
  expect(screen.queryByTestId('VideoView', { includeHiddenElements: true })).toBeNull();
});

test('shares the original under its own name after the legal reminder', async () => {
  await openLetter();

  await pressControl('Share original');
  await pressControl('Continue');

  await waitFor(() =>
    expect(app.shareSheet.sharedPaths.map(path => basename(path))).toEqual([
      'Letter 2026-03-04.pdf',
    ]),
  );
});
