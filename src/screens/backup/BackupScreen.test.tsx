import { screen } from '@testing-library/react-native';
import { TEST_PASSPHRASE } from '../../../test/fixtures/backupFiles';
import { createLockFixture, PIN } from '../../../test/fixtures/lockFixture';
import { enterText, pressControl } from '../../../test/fixtures/renderApp';
import { pressAfterJob } from '../../../test/fixtures/renderBackup';
import {
  enterPin,
  openSettings,
  renderUnlockedApp,
  suspendApp,
} from '../../../test/fixtures/renderLock';

async function renderBackupScreen() {
  const app = await createLockFixture();
  await renderUnlockedApp(app);
  await openSettings();
  await pressControl(/^Backup file/);
  return app;
}

async function submitPassphrase(passphrase: string, confirmation = passphrase) {
  await enterText('Passphrase', passphrase);
  await enterText('Passphrase again', confirmation);
  await pressControl('Make backup file');
}

async function shareBackup() {
  await submitPassphrase(TEST_PASSPHRASE);
  await pressAfterJob('Save backup file');
  await pressControl('Continue');
  await enterPin(PIN);
  await screen.findByText('Did the file get saved?');
}

test('refuses a passphrase of 11 characters', async () => {
  await renderBackupScreen();

  await submitPassphrase('eleven char');

  expect(await screen.findByText('Use 12 characters or more')).toBeOnTheScreen();
});

test('refuses two different passphrases', async () => {
  await renderBackupScreen();

  await submitPassphrase(TEST_PASSPHRASE, TEST_PASSPHRASE.toUpperCase());

  expect(await screen.findByText('The two passphrases do not match')).toBeOnTheScreen();
});

test('keeps the passphrase in its field when storage is short', async () => {
  const app = await renderBackupScreen();
  app.fileStore.getFreeBytes = async () => 0;

  await submitPassphrase(TEST_PASSPHRASE);

  await screen.findByText(/^Not enough storage/);
  expect(screen.getByLabelText('Passphrase')).toHaveDisplayValue(TEST_PASSPHRASE);
});

test('shares nothing before the legal reminder and the PIN', async () => {
  const app = await renderBackupScreen();
  await submitPassphrase(TEST_PASSPHRASE);

  await pressAfterJob('Save backup file');
  await screen.findByText('Before you share');
  await pressControl('Continue');
  await screen.findByText('Enter your PIN');

  expect(app.shareSheet.sharedPaths).toEqual([]);
});

test('shows the date in Settings once the user confirms the save', async () => {
  await renderBackupScreen();
  await shareBackup();

  await pressControl('Yes, it is saved');
  await pressControl('Done');

  expect(await screen.findByText('Last made Jan 9, 2027')).toBeOnTheScreen();
});

test('does not count a backup that was shared but not confirmed', async () => {
  await renderBackupScreen();
  await shareBackup();

  await pressControl('Close');
  await pressControl('Leave');

  expect(await screen.findByText('None made yet')).toBeOnTheScreen();
});

test('offers the file after a lock in the middle of the job', async () => {
  const app = await renderBackupScreen();
  const { createArchive } = app.archiver;
  let resumeJob = () => {};
  const resumption = new Promise<void>(resolve => (resumeJob = resolve));
  app.archiver.createArchive = options => resumption.then(() => createArchive(options));
  await submitPassphrase(TEST_PASSPHRASE);
  await screen.findByText('Making and checking your backup');

  await suspendApp(app, 300_000);
  resumeJob();
  await enterPin(PIN);

  expect(await screen.findByText('Checked and ready to save')).toBeOnTheScreen();
});
