import { fireEvent, screen } from '@testing-library/react-native';
import { AppFixture } from '../../../test/fixtures/appFixture';
import { listTemporaryFiles } from '../../../test/fixtures/backupFiles';
import { createFilledCaseFixture } from '../../../test/fixtures/backupRecords';
import { enterText, pressControl, renderCaseSection } from '../../../test/fixtures/renderApp';
import { pressAfterJob } from '../../../test/fixtures/renderBackup';
import { deleteRecording } from '../../usecases/recordings/deleteRecording';

async function renderShareOriginals(app: AppFixture) {
  await renderCaseSection(app, 'Reports');
  fireEvent.press(await screen.findByText(/^1 page/));
  await pressControl('Report menu');
  await pressControl(/^Share with original files/);
}

test('names an item that was deleted since the report before anything is made', async () => {
  const app = await createFilledCaseFixture();
  await deleteRecording(app, app.recording);

  await renderShareOriginals(app);

  expect(await screen.findByText('R-1 Voice note')).toBeOnTheScreen();
});

test('refuses a password that ZIP programs could encode differently', async () => {
  await renderShareOriginals(await createFilledCaseFixture());
  await pressControl(/^Protect with a password/, 'switch');

  await enterText('Password', 'crème brûlée à midi');
  await pressControl('Make ZIP file');

  expect(await screen.findByText(/^Use only A to Z/)).toBeOnTheScreen();
});

test('deletes a ZIP file that the user leaves unshared', async () => {
  const app = await createFilledCaseFixture();
  await renderShareOriginals(app);
  await pressControl('Make ZIP file');

  await pressAfterJob('Done');

  await screen.findByRole('button', { name: 'Report menu' });
  expect(listTemporaryFiles(app)).toEqual([]);
});

test('keeps a shared ZIP file for the app that receives it', async () => {
  const app = await createFilledCaseFixture();
  await renderShareOriginals(app);
  await pressControl('Make ZIP file');

  await pressAfterJob('Share ZIP file');
  await pressControl('Continue');
  await pressControl('Done');

  await screen.findByRole('button', { name: 'Report menu' });
  expect(listTemporaryFiles(app)).toEqual([app.shareSheet.sharedPaths[0]]);
});
