import { createAppFixture, createCaseFixture, restartApp } from '../../test/fixtures/appFixture';
import { listCases } from '../repositories/caseRepository';
import { applyMigrations, MIGRATIONS } from './migrations';
import { selectNumber } from './statements';

test('keeps the rows of a database that is reopened', async () => {
  const app = await restartApp(await createCaseFixture());

  expect(await listCases(app.database)).toHaveLength(1);
});

test('applies only the migrations after user_version', async () => {
  const { database } = await createAppFixture();

  await applyMigrations(database, [...MIGRATIONS, ['CREATE TABLE added (id TEXT)']]);

  expect(await selectNumber(database, 'PRAGMA user_version')).toBe(MIGRATIONS.length + 1);
});

test('rolls back a migration that fails', async () => {
  const { database } = await createAppFixture();

  await expect(
    applyMigrations(database, [...MIGRATIONS, ['CREATE TABLE added (id TEXT)', 'INVALID']]),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

  expect(await database.execute("SELECT 1 FROM sqlite_master WHERE name = 'added'")).toEqual([]);
});

test('rejects a database from a newer version', async () => {
  const { database } = await createAppFixture();
  await database.execute('PRAGMA user_version = 99');

  await expect(applyMigrations(database, MIGRATIONS)).rejects.toThrow('user_version 99');
});
