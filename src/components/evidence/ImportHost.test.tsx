import { screen } from '@testing-library/react-native';
import { buildCase } from '../../../test/builders';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { createImage } from '../../../test/fixtures/evidenceFiles';
import { EvidenceFixture, writePickedFile } from '../../../test/fixtures/evidenceFixture';
import { addFiles } from '../../../test/fixtures/evidenceScreens';
import { enterText, pressControl, renderCaseSection } from '../../../test/fixtures/renderApp';
import { insertCase } from '../../repositories/caseRepository';
import { countEvidence } from '../../repositories/evidenceListRepository';
import { AppError } from '../../utils/errors';

const otherCase = buildCase({ title: 'House sale' });
let app: EvidenceFixture;
beforeEach(async () => {
  app = await createCaseFixture();
  await insertCase(app.database, otherCase);
  jest.spyOn(app.pickers, 'takePhoto');
  await renderCaseSection(app, 'Evidence');
});

test('one file opens its form with the date and where it came from', async () => {
  await addFiles(app, [writePickedFile(app, 'Scan 2026-03-04.pdf')]);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Scan 2026-03-04');
  expect(screen.getByText('Mar 4, 2026')).toBeVisible();
  expect(screen.getByText('From the file name.')).toBeVisible();
});

test('a batch ends in a summary that names each refusal', async () => {
  const largeFile = { ...writePickedFile(app, 'Holiday.mp4'), sizeBytes: 600_000_000 };

  await addFiles(app, [largeFile, writePickedFile(app, 'Scan.pdf')]);

  expect(await screen.findByText('1 file added')).toBeVisible();
  expect(screen.getByText('File too large (max 500 MB)')).toBeVisible();
  expect(screen.getByText('Holiday.mp4')).toBeVisible();
});

test('one answer covers all duplicates', async () => {
  await addFiles(
    app,
    ['a.pdf', 'b.pdf', 'c.pdf'].map(name => writePickedFile(app, name, 'same')),
  );

  await pressControl('Add again');

  expect(await screen.findByText('3 files added')).toBeVisible();
});

test('duplicates can be answered one by one', async () => {
  await addFiles(
    app,
    ['a.pdf', 'b.pdf', 'c.pdf'].map(name => writePickedFile(app, name, 'same')),
  );

  await pressControl('Same answer for all', 'switch');
  await pressControl('Add again');
  await pressControl('Skip');

  expect(await screen.findByText('2 files added')).toBeVisible();
  expect(screen.getByText('1 duplicate skipped')).toBeVisible();
});

test('the summary leads to tags for the whole batch', async () => {
  await addFiles(
    app,
    ['a.pdf', 'b.pdf'].map(name => writePickedFile(app, name)),
  );

  await pressControl('Add source and tags');
  await enterText('Tags', 'bank');
  await pressControl('Add to 2 items');

  await screen.findByText('2 items updated');
  expect(await countEvidence(app.database, { caseId: app.caseId, tag: 'bank' })).toBe(2);
});

test('a camera photo that could not be stored can be tried again', async () => {
  jest
    .spyOn(app.fileStore, 'copyFile')
    .mockRejectedValueOnce(new AppError('notEnoughStorage', 'injected fault'));
  await addFiles(app, [writePickedFile(app, 'capture.jpg', await createImage())], /^Take photo/);
  await screen.findByText('Not enough storage');

  await pressControl('Try again');

  expect(await screen.findByText('The day you took this photo.')).toBeVisible();
});

test('denied camera access links to the system settings', async () => {
  jest
    .mocked(app.pickers.takePhoto)
    .mockRejectedValue(new AppError('cameraDenied', 'injected fault'));
  await addFiles(app, [], /^Take photo/);
  await screen.findByText(/needs the camera/);

  await pressControl('Open Settings');

  expect(app.permissions.settingsOpenCount).toBe(1);
});

test('a file from another app is added to the chosen case', async () => {
  app.pickers.emitIncomingFiles([writePickedFile(app, 'Offer.pdf')]);
  await pressControl('House sale');

  await screen.findByRole('button', { name: 'Save details' });
  expect(await countEvidence(app.database, { caseId: otherCase.id })).toBe(1);
});

test('a stopped batch can be continued', async () => {
  const { hashFile } = app.fileStore;
  jest.spyOn(app.fileStore, 'hashFile').mockImplementationOnce(async path => {
    await pressControl('Stop');
    return hashFile(path);
  });
  await addFiles(
    app,
    ['a.pdf', 'b.pdf'].map(name => writePickedFile(app, name)),
  );
  await screen.findByText('2 files not reached');

  await pressControl('Continue import');

  expect(await screen.findByText('2 files added')).toBeVisible();
});

test('a file from another app waits while its case is created', async () => {
  app.pickers.emitIncomingFiles([writePickedFile(app, 'Offer.pdf')]);
  await screen.findByText('Add to which case?');

  await pressControl('New case');
  await enterText('Title', 'Pension');
  await pressControl('Save case');

  expect(await screen.findByText('Offer.pdf')).toBeOnTheScreen();
});
