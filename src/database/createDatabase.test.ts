import { buildCase } from '../../test/builders';
import { createAppFixture } from '../../test/fixtures/appFixture';
import { insertCase, listCases } from '../repositories/caseRepository';
import { yieldToEventLoop } from '../utils/async';

function startFailingTransaction(database) {
  return database.runTransaction(async transaction => {
    await insertCase(transaction, buildCase({ title: 'Inside' }));
    await yieldToEventLoop();
    throw new Error('injected failure');
  });
}

test('rolls back a transaction that throws', async () => {
  const { database } = await createAppFixture();

  await expect(startFailingTransaction(database)).rejects.toThrow('injected failure');

  expect(await listCases(database)).toEqual([]);
});

test('keeps a concurrent statement out of an open transaction', async () => {
  const { database } = await createAppFixture();

  await Promise.allSettled([
    startFailingTransaction(database),
    insertCase(database, buildCase({ title: 'Outside' })),
  ]);

  expect(await listCases(database)).toMatchObject([{ title: 'Outside' }]);
});
