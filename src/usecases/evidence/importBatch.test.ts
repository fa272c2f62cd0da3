import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { createImage } from '../../../test/fixtures/evidenceFiles';
import {
  EvidenceFixture,
  listCaseFiles,
  writePickedFile,
} from '../../../test/fixtures/evidenceFixture';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { Progress } from '../../types/jobs';
import { importBatch } from './importBatch';

let app: EvidenceFixture;
beforeEach(async () => {
  app = await createCaseFixture();
});

test('continues after a bad file', async () => {
  const files = [writePickedFile(app, 'empty.pdf', ''), writePickedFile(app, 'scan.pdf')];

  const { addedIds, failures } = await importBatch(app, { caseId: app.caseId, files });

  expect(failures).toEqual([{ file: files[0], errorCode: 'fileEmpty' }]);
  expect(addedIds).toHaveLength(1);
});

test('finds a duplicate within the batch', async () => {
  const files = ['a.pdf', 'b.pdf'].map(name => writePickedFile(app, name, 'same'));

  const { addedIds, duplicates } = await importBatch(app, { caseId: app.caseId, files });

  expect(duplicates).toEqual([{ file: files[1], existingId: addedIds[0] }]);
});

test('keeps only the temporary copies that can still be added', async () => {
  const files = [
    writePickedFile(app, 'added.pdf', 'same'),
    writePickedFile(app, 'duplicate.pdf', 'same'),
    writePickedFile(app, 'empty.pdf', ''),
  ];

  await importBatch(app, { caseId: app.caseId, files });

  expect(listFilesRecursively(app.fileStore.cacheDirectory)).toEqual([files[1].uri]);
});

test('keeps what was added before an abort and stores nothing after it', async () => {
  const files = ['a.pdf', 'b.pdf', 'c.pdf'].map(name => writePickedFile(app, name));
  const controller = new AbortController();
  const onProgress = ({ completed }: Progress) => completed === 1 && controller.abort();

  const { failures } = await importBatch(
    app,
    { caseId: app.caseId, files },
    { signal: controller.signal, onProgress },
  );

  expect(failures.map(failure => failure.errorCode)).toEqual(['aborted', 'aborted']);
  expect(listCaseFiles(app)).toHaveLength(1);
});

test('leaves no temporary copy of a camera photo', async () => {
  const files = [writePickedFile(app, 'capture.jpg', await createImage())];

  await importBatch(app, { caseId: app.caseId, files, isCameraPhoto: true });

  expect(listFilesRecursively(app.fileStore.cacheDirectory)).toEqual([]);
});
