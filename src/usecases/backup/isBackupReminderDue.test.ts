import { createAppFixture, createCaseFixture } from '../../../test/fixtures/appFixture';
import {
  restoreBackupFile,
  saveBackupFile,
  TEST_PASSPHRASE,
} from '../../../test/fixtures/backupFiles';
import { markCaseChanged } from '../../repositories/caseRepository';
import { updateSettings } from '../../repositories/settingsRepository';
import { confirmBackupSaved } from './confirmBackupSaved';
import { createBackup } from './createBackup';
import { isBackupReminderDue } from './isBackupReminderDue';

// The fixture's case was created on 2026-12-04 at 18:00, and its clock starts on 2027-01-09.

test.each([
  ['2027-01-03T18:00', false],
  ['2027-01-03T18:01', true],
])('at %s, a change from 30 days earlier makes it due: %s', async (time, expected) => {
  const app = await createCaseFixture();
  app.clock.setTime(time);

  expect(await isBackupReminderDue(app)).toBe(expected);
});

test('stays due until the user confirms that the backup was saved', async () => {
  const app = await createCaseFixture();

  await createBackup(app, TEST_PASSPHRASE);

  expect(await isBackupReminderDue(app)).toBe(true);
});

test('is never due while a confirmed backup holds every change', async () => {
  const app = await createCaseFixture();
  await confirmBackupSaved(app, (await createBackup(app, TEST_PASSPHRASE)).contents);

  app.clock.setTime('2028-01-01T10:00');

  expect(await isBackupReminderDue(app)).toBe(false);
});

test.each([
  ['2027-02-01T10:00', false],
  ['2027-02-09T10:00', true],
])('at %s, a change between snapshot and confirmation makes it due: %s', async (time, expected) => {
  const app = await createCaseFixture();
  const { contents } = await createBackup(app, TEST_PASSPHRASE);
  await markCaseChanged(app.database, app.caseId, app.clock.now());
  await confirmBackupSaved(app, contents);

  app.clock.setTime(time);

  expect(await isBackupReminderDue(app)).toBe(expected);
});

test.each([
  ['2027-02-01T10:00', false],
  ['2027-02-09T10:00', true],
])('at %s, it is due again after a dismissal: %s', async (time, expected) => {
  const app = await createCaseFixture();
  await updateSettings(app.database, { backupReminderDismissedAt: app.clock.now() });

  app.clock.setTime(time);

  expect(await isBackupReminderDue(app)).toBe(expected);
});

test('is not due for a case that was just restored', async () => {
  const app = await createAppFixture();

  await restoreBackupFile(app, await saveBackupFile(await createCaseFixture()));

  expect(await isBackupReminderDue(app)).toBe(false);
});
