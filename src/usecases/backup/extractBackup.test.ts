import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { createAppFixture } from '../../../test/fixtures/appFixture';
import {
  dumpStoredData,
  restoreBackupFile,
  saveBackupFile,
} from '../../../test/fixtures/backupFiles';
import { createFilledCaseFixture } from '../../../test/fixtures/backupRecords';
import { reduceKeyDerivationCost } from '../../../test/fixtures/lockFixture';
import { writeTestFile } from '../../../test/fixtures/testFiles';
import { getErrorCode } from '../../utils/errors';

const ACCEPTED_OUTCOMES = ['identical', 'problemNamed', 'truncatedBackup', 'unsafeBackupPath'];

test('a changed byte is harmless, named or refused, and never silent', async () => {
  const source = await createFilledCaseFixture();
  reduceKeyDerivationCost(source);
  const bytes = readFileSync(await saveBackupFile(source));
  const expectedData = await dumpStoredData(source);

  async function restoreWithChangedByte(offset: number) {
    const target = await createAppFixture();
    reduceKeyDerivationCost(target);
    const changedBytes = Buffer.from(bytes).fill(255 - bytes[offset], offset, offset + 1);
    const { problems } = await restoreBackupFile(target, writeTestFile('file.zip', changedBytes));
    if (problems.length > 0) {
      return 'problemNamed';
    }
    return isDeepStrictEqual(await dumpStoredData(target), expectedData)
      ? 'identical'
      : 'silentChange';
  }

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async offset => {
      expect(ACCEPTED_OUTCOMES).toContain(await restoreWithChangedByte(offset).catch(getErrorCode));
    }),
    { seed: 20270109, numRuns: 25, endOnFailure: true },
  );
});
