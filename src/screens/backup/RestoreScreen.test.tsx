import { screen, waitFor } from '@testing-library/react-native';
import { toPickedFile } from '../../../test/fakes/fakePickers';
import { AppFixture, createAppFixture, createCaseFixture } from '../../../test/fixtures/appFixture';
import {
  listTemporaryFiles,
  saveBackupFile,
  TEST_PASSPHRASE,
} from '../../../test/fixtures/backupFiles';
import { createLockFixture, PIN } from '../../../test/fixtures/lockFixture';
import {
  enterText,
  pressControl,
  renderApp,
  renderCasesScreen,
} from '../../../test/fixtures/renderApp';
import { pressAfterJob } from '../../../test/fixtures/renderBackup';
import {
  enterPin,
  openSettings,
  renderUnlockedApp,
  suspendApp,
} from '../../../test/fixtures/renderLock';

async function chooseBackupFile(app: AppFixture, path: string) {
  await pressControl(/^Restore from a backup/);
  app.pickers.nextFiles.push(toPickedFile(path));
  await pressControl('Choose the file');
}

async function submitPassphrase(passphrase: string) {
  await enterText('Passphrase', passphrase);
  await pressControl('Open backup');
}

/** Stops at the review of a backup whose only case is already on the phone. */
async function renderReviewOfExistingCase() {
  const app = await createLockFixture();
  const path = await saveBackupFile(app);
  await renderUnlockedApp(app);
  await openSettings();
  await chooseBackupFile(app, path);
  await submitPassphrase(TEST_PASSPHRASE);
  await screen.findByText('This case is already on this phone');
  return app;
}

test('restores from the empty Cases screen after a mistyped passphrase', async () => {
  const path = await saveBackupFile(await createCaseFixture());
  const app = await createAppFixture();
  await renderCasesScreen(app);
  await chooseBackupFile(app, path);

  await submitPassphrase('not the passphrase');
  await screen.findByText(/^That is not the passphrase/);
  await submitPassphrase(TEST_PASSPHRASE);
  await pressAfterJob('Restore 1 case');
  await pressAfterJob('Done');

  expect(await screen.findByRole('button', { name: /Separation 2026/ })).toBeOnTheScreen();
});

test('skips an existing case unless the user keeps both', async () => {
  await renderReviewOfExistingCase();

  expect(screen.getByRole('button', { name: 'Nothing to add' })).toBeDisabled();
});

test('continues from the review after a lock', async () => {
  const app = await renderReviewOfExistingCase();
  await suspendApp(app, 300_000);
  await enterPin(PIN);

  await pressControl('Keep both', 'radio');
  await pressAfterJob('Restore 1 case');

  expect(await screen.findByText('1 case restored')).toBeOnTheScreen();
});

test('deletes the decrypted entries when the user leaves the review', async () => {
  const app = await renderReviewOfExistingCase();
  expect(listTemporaryFiles(app)).not.toEqual([]);

  await pressControl('Close');

  await waitFor(() => expect(screen.queryByText('Everything is intact')).toBeFalsy());
  expect(listTemporaryFiles(app)).toEqual([]);
});

test('restores from the error screen of a database that cannot be opened', async () => {
  const app = await createCaseFixture();
  const path = await saveBackupFile(app);
  await app.database.close();
  await app.secretStore.clear();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  renderApp(app);

  await chooseBackupFile(app, path);
  await submitPassphrase(TEST_PASSPHRASE);
  await pressAfterJob('Restore 1 case');
  await pressAfterJob('Done');
  await pressControl('I understand');
  await pressControl(/^Skip/);

  expect(await screen.findByText('Separation 2026')).toBeOnTheScreen();
});
