import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { databaseDriver } from './databaseDriver';

jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(() => true),
  open: jest.fn(() => ({
    execute: async (sql: string, parameters: unknown[]) => ({
      rowsAffected: 0,
      rows: [{ sql, parameters }],
    }),
  })),
}));

const OPTIONS = { directory: '/data', fileName: 'a.sqlite', encryptionKey: 'ab'.repeat(32) };

test('opens the file in the given directory with a raw key', async () => {
  await databaseDriver.openConnection(OPTIONS);

  expect(open).toHaveBeenLastCalledWith({
    location: '/data',
    name: 'a.sqlite',
    encryptionKey: `x'${OPTIONS.encryptionKey}'`,
  });
});

test('binds parameters and returns the rows', async () => {
  const connection = await databaseDriver.openConnection(OPTIONS);

  expect(await connection.execute('SELECT ?', [1])).toEqual([{ sql: 'SELECT ?', parameters: [1] }]);
});

test('refuses a build without SQLCipher', async () => {
  jest.mocked(isSQLCipher).mockReturnValueOnce(false);

  await expect(databaseDriver.openConnection(OPTIONS)).rejects.toThrow('sqlcipher');
});

test('refuses an empty key', async () => {
  const options = { ...OPTIONS, encryptionKey: '' };

  await expect(databaseDriver.openConnection(options)).rejects.toThrow('encryptionKey');
});
