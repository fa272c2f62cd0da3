import { createAppFixture } from '../../test/fixtures/appFixture';
import { listTableNames } from '../../test/fixtures/backupFiles';
import { toColumnName } from '../database/columns';
import { BACKUP_TABLES } from './backupTables';

const EXCLUDED_TABLES = [
  // The state of this phone and of unfinished work.
  'drafts',
  'pending_deletions',
  'pending_imports',
  'pending_recordings',
  'settings',
  // Filled by triggers.
  'evidence_tags',
];
const EXCLUDED_COLUMNS = ['row_id', 'first_change_since_backup_at'];

test('every table is backed up or explicitly excluded', async () => {
  const app = await createAppFixture();

  const declaredNames = [...BACKUP_TABLES.map(table => table.name), ...EXCLUDED_TABLES];

  expect(declaredNames.sort()).toEqual(await listTableNames(app));
});

describe.each(BACKUP_TABLES)('table $name', table => {
  test('has every stored column backed up or explicitly excluded', async () => {
    const { database } = await createAppFixture();

    const columns = await database.execute('SELECT name FROM pragma_table_info(?)', [table.name]);

    const columnNames = columns.map(column => String(column.name));
    expect(table.propertyNames.map(toColumnName).sort()).toEqual(
      columnNames.filter(name => !EXCLUDED_COLUMNS.includes(name)).sort(),
    );
  });

  test('declares every table that it references', async () => {
    const { database } = await createAppFixture();

    const keys = await database.execute('SELECT * FROM pragma_foreign_key_list(?)', [table.name]);

    expect(new Set(Object.keys(table.foreignKeys))).toEqual(new Set(keys.map(key => key.table)));
  });
});
