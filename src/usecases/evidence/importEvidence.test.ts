import { createHash } from 'node:crypto';
import { readFileSync, truncateSync } from 'node:fs';
import sharp from 'sharp';
import { buildCase } from '../../../test/builders';
import { toPickedFile } from '../../../test/fakes/fakePickers';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { createImage, createMediaHeader } from '../../../test/fixtures/evidenceFiles';
import {
  EvidenceFixture,
  importTestFile,
  listCaseFiles,
  writePickedFile,
} from '../../../test/fixtures/evidenceFixture';
import { listFilesRecursively } from '../../../test/fixtures/testFiles';
import { MAX_FILE_SIZE_BYTES, MAX_TEXT_SIZE_BYTES } from '../../constants/evidenceLimits';
import { insertCase } from '../../repositories/caseRepository';
import { countEvidence } from '../../repositories/evidenceListRepository';
import { countPassages, listPassages } from '../../repositories/evidencePassageRepository';
import { getEvidence } from '../../repositories/evidenceRepository';
import { PickedFile } from '../../types/services/media';
import { resolveDataPath } from '../../utils/paths';
import { deleteEvidence } from './deleteEvidence';
import { importEvidence } from './importEvidence';
import { importPastedText } from './importPastedText';

let app: EvidenceFixture;
beforeEach(async () => {
  app = await createCaseFixture();
});

const readStoredFile = (fileUri: string | null) =>
  readFileSync(resolveDataPath(app.fileStore, fileUri ?? ''));

describe('the stored copy', () => {
  test('has the bytes and the hash of the original', async () => {
    const photo = await createImage();

    const { item } = await importTestFile(app, 'photo.jpg', photo);

    expect(readStoredFile(item.fileUri)).toEqual(photo);
    expect(item.sha256).toBe(createHash('sha256').update(photo).digest('hex'));
  });

  test.each(['50% of #2 (final).pdf', '%20🙂 письмо 手紙.pdf', 'Sam\'s "notes"; --.pdf'])(
    'keeps the name %s',
    async fileName => {
      const { item } = await importTestFile(app, fileName);

      expect(await getEvidence(app.database, item.id)).toMatchObject({
        fileName,
        title: fileName.replace('.pdf', ''),
      });
    },
  );

  test('gets a number that no deleted item had', async () => {
    const first = await importTestFile(app, 'first.pdf');
    await deleteEvidence(app, { caseId: app.caseId, evidenceIds: [first.item.id] });

    expect((await importTestFile(app, 'second.pdf')).item.number).toBe(2);
  });

  test('has a report image 1200 pixels wide without metadata', async () => {
    const photo = await createImage({ width: 2400, capturedAt: '2026:03:04 09:15:02' });

    const { item } = await importTestFile(app, 'photo.jpg', photo);

    const { width, exif } = await sharp(readStoredFile(item.reportImageUri)).metadata();
    expect({ width, exif }).toEqual({ width: 1200, exif: undefined });
  });

  test('is kept without a thumbnail when the image cannot be decoded', async () => {
    const { item } = await importTestFile(app, 'photo.jpg', createMediaHeader('heic'));

    expect(item).toMatchObject({ kind: 'image', thumbnailUri: null });
  });

  test('has a thumbnail from a frame of a video', async () => {
    const path = writePickedFile(app, 'frame.jpg', await createImage({ width: 1920 })).uri;
    jest
      .spyOn(app.imageResizer, 'extractVideoFrame')
      .mockResolvedValue({ path, width: 1920, height: 48 });

    const { item } = await importTestFile(app, 'clip.mp4', createMediaHeader('mp42'));

    expect((await sharp(readStoredFile(item.thumbnailUri)).metadata()).width).toBe(480);
    expect(listFilesRecursively(app.fileStore.cacheDirectory)).toEqual([]);
  });
});

describe('the original date', () => {
  test.each(['jpeg', 'png', 'webp'] as const)(
    'comes from EXIF in a %s before the file name',
    async format => {
      const photo = await createImage({ format, capturedAt: '2025:12:31 23:59:59' });

      const { item } = await importTestFile(app, `IMG_20260304.${format}`, photo);

      expect(item).toMatchObject({ originalDate: '2025-12-31', originalDateSource: 'exif' });
    },
  );

  test('comes from the file name when the EXIF date is impossible', async () => {
    const photo = await createImage({ capturedAt: '0000:00:00 00:00:00' });

    const { item } = await importTestFile(app, 'IMG-20260203-WA0001.jpg', photo);

    expect(item).toMatchObject({ originalDate: '2026-02-03', originalDateSource: 'fileName' });
  });

  test('stays empty without either source', async () => {
    const { item } = await importTestFile(app, 'photo.jpg', await createImage());

    expect(item).toMatchObject({ originalDate: null, originalDateSource: null });
  });
});

describe('a duplicate', () => {
  test('returns the existing item and stores nothing', async () => {
    const { item } = await importTestFile(app, 'first.pdf', 'same');

    expect(await importTestFile(app, 'second.pdf', 'same')).toMatchObject({
      status: 'duplicate',
      item,
    });
    expect(listCaseFiles(app)).toHaveLength(1);
  });

  test('is added on request', async () => {
    await importTestFile(app, 'first.pdf', 'same');

    const { item } = await importTestFile(app, 'second.pdf', 'same', { allowDuplicate: true });

    expect(item.number).toBe(2);
  });

  test('is not reported for a file of another case', async () => {
    const otherCase = buildCase();
    await insertCase(app.database, otherCase);
    await importTestFile(app, 'scan.pdf', 'same', { caseId: otherCase.id });

    expect((await importTestFile(app, 'scan.pdf', 'same')).status).toBe('added');
  });

  test('is found between two concurrent imports', async () => {
    const photo = await createImage();

    const results = await Promise.all(
      ['a.jpg', 'b.jpg'].map(name => importTestFile(app, name, photo)),
    );

    expect(results.map(result => result.status).sort()).toEqual(['added', 'duplicate']);
  });
});

describe('a refusal', () => {
  const importFile = (file: PickedFile) => importEvidence(app, { caseId: app.caseId, file });

  test('precedes the copy for a file known to be too large', async () => {
    const copyFile = jest.spyOn(app.pickers, 'copyPickedFile');
    const file = { ...writePickedFile(app, 'clip.mp4'), sizeBytes: MAX_FILE_SIZE_BYTES + 1 };

    await expect(importFile(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('removes the copy of a too large file whose size was unknown', async () => {
    jest.spyOn(app.pickers, 'copyPickedFile').mockImplementation(async (file, path) => {
      await app.fileStore.copyFile(file.uri, path);
      truncateSync(path, MAX_FILE_SIZE_BYTES + 1);
    });

    await expect(
      importFile({ ...writePickedFile(app, 'clip.mp4'), sizeBytes: null }),
    ).rejects.toMatchObject({ code: 'fileTooLarge' });
    expect(listCaseFiles(app)).toEqual([]);
  });

  test('leaves no partial file when storage runs out during the copy', async () => {
    jest.spyOn(app.pickers, 'copyPickedFile').mockImplementation(async (_file, path) => {
      await app.fileStore.writeBytes(path, Buffer.from('partial'));
      jest.spyOn(app.fileStore, 'getFreeBytes').mockResolvedValue(0);
      throw new Error('ENOSPC');
    });

    await expect(importTestFile(app, 'clip.mp4')).rejects.toMatchObject({
      code: 'notEnoughStorage',
    });
    expect(listCaseFiles(app)).toEqual([]);
  });

  test('names an empty file', async () => {
    await expect(importTestFile(app, 'empty.txt', '')).rejects.toMatchObject({ code: 'fileEmpty' });
  });

  test('names an unreadable file', async () => {
    const file = toPickedFile(`${app.fileStore.cacheDirectory}/missing.pdf`);

    await expect(importFile(file)).rejects.toMatchObject({ code: 'fileUnreadable' });
  });
});

describe('text', () => {
  test('is stored as passages in order', async () => {
    const text = Array.from({ length: 30_000 }, (_, index) => `Line ${index}\n`).join('');

    const { item } = await importTestFile(app, 'calls.log', text);

    expect((await listPassages(app.database, item.id)).join('')).toBe(text);
  });

  test('leaves nothing behind when it is stopped during indexing', async () => {
    const file = writePickedFile(app, 'calls.log', 'A call about pickup\n'.repeat(30_000));
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(importEvidence(app, { caseId: app.caseId, file }, options)).rejects.toMatchObject({
      code: 'aborted',
    });
    expect(await countEvidence(app.database, { caseId: app.caseId })).toBe(0);
    expect(listCaseFiles(app)).toEqual([]);
  });

  test('in another encoding is kept with a warning', async () => {
    const result = await importTestFile(app, 'notes.txt', Buffer.from('Café', 'latin1'));

    expect(result).toMatchObject({ status: 'added', warningCode: 'textEncodingUnsupported' });
  });

  test('over the size limit is kept with a warning and without passages', async () => {
    const { item, warningCode } = await importTestFile(
      app,
      'calls.log',
      Buffer.alloc(MAX_TEXT_SIZE_BYTES + 1, 'call\n'),
    );

    expect(warningCode).toBe('textTooLarge');
    expect(await countPassages(app.database, item.id)).toBe(0);
  });

  test('that is pasted is hashed as UTF-8, unchanged', async () => {
    const text = ' Café 🙂\r\n';

    const { item } = await importPastedText(app, { caseId: app.caseId, text });

    expect(item.sha256).toBe(createHash('sha256').update(text, 'utf8').digest('hex'));
  });

  test('that is pasted stays text when it starts like a PDF', async () => {
    const { item } = await importPastedText(app, {
      caseId: app.caseId,
      text: '%PDF-1.7 is all it says',
    });

    expect(item.kind).toBe('text');
  });
});
