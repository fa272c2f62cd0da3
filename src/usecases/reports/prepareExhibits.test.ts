import { writeFileSync } from 'node:fs';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import {
  AMBIGUOUS_CHAT,
  buildLongChat,
  citeMessages,
  importChat,
  PICKUP_CHAT,
} from '../../../test/fixtures/chatFixture';
import { createImage, createMediaHeader, createPdf } from '../../../test/fixtures/evidenceFiles';
import { importTestFile } from '../../../test/fixtures/evidenceFixture';
import {
  addEvent,
  listCitations,
  PrintedReport,
  printReport,
  stubPrinter,
} from '../../../test/fixtures/reportFixture';
import { resolveDataPath } from '../../utils/paths';

function listExhibitPages({ pages }: PrintedReport, label: string) {
  return pages.filter(page => page.runs[0].text === label).map(page => page.text);
}

describe('exhibits that cannot be attached', () => {
  let printed: PrintedReport;

  beforeAll(async () => {
    const app = await createCaseFixture();
    await importTestFile(app, 'Locked.pdf', await createPdf({ password: 'secret' }));
    await importTestFile(app, 'Truncated.pdf', (await createPdf()).subarray(0, 300));
    await importTestFile(app, 'Huge.pdf', Buffer.concat([await createPdf()], 20_000_001));
    await importTestFile(app, 'Undecodable.heic', createMediaHeader('heic'));
    // Only assembly reads an image's bytes, so this one fails after the pages were numbered.
    const { item: corrupt } = await importTestFile(app, 'Corrupt.jpg', await createImage());
    writeFileSync(resolveDataPath(app.fileStore, String(corrupt.reportImageUri)), 'not a JPEG');
    const { item } = await importTestFile(app, 'Intact.pdf', await createPdf());
    await addEvent(app, { evidenceIds: [corrupt.id, item.id] });
    printed = await printReport(app);
  });

  test.each([
    'Locked Not attached: protected by a password',
    'Truncated Not attached: the file is damaged or missing',
    'Huge Not attached: the file is over 20 MB',
    'Undecodable Not attached: the image could not be read',
    'Corrupt Not attached: the file is damaged or missing',
  ])('are marked in the index: %s', expectedText => {
    expect(printed.text).toContain(expectedText);
  });

  test('are stored with the report', () => {
    expect(printed.report.failedExhibits.map(({ number, reason }) => [number, reason])).toEqual([
      [1, 'passwordProtected'],
      [2, 'damaged'],
      [3, 'tooLarge'],
      [4, 'undecodable'],
      [5, 'damaged'],
    ]);
  });

  test('leave the reference to a later exhibit correct', () => {
    expect(listCitations(printed)).toMatchObject([{ label: 'E-6', labelOnPage: 'E-6' }]);
  });
});

describe('text and chat exhibits', () => {
  const lines = Array.from({ length: 5000 }, (_value, index) => `Line ${1000 + index}\n`);
  let printed: PrintedReport;

  beforeAll(async () => {
    const app = await createCaseFixture();
    await importTestFile(app, 'Note.txt', 'Dear Sam,\n<b>please</b> call.');
    await importTestFile(app, 'Long.txt', lines.join(''));
    await importTestFile(app, 'Legacy.txt', Buffer.from('Grüße aus Köln', 'latin1'));
    await citeMessages(app, (await importChat(app, PICKUP_CHAT)).id, [0, 3]);
    await importChat(app, buildLongChat(3));
    await importChat(app, AMBIGUOUS_CHAT);
    printed = await printReport(app);
  });

  test('print a short text whole', () => {
    expect(listExhibitPages(printed, 'E-1')).toEqual([
      expect.stringContaining('Dear Sam, <b>please</b> call. Made with'),
    ]);
  });

  test('stop a long text at 20 pages', () => {
    expect(listExhibitPages(printed, 'E-2')).toHaveLength(20);
  });

  test('say how many characters of a long text are left out', () => {
    const text = listExhibitPages(printed, 'E-2').join(' ');
    const printedLength = `${text.match(/Line( \d{4})?/g)?.join('\n')}\n`.length;
    const omittedCount = (50_000 - printedLength).toLocaleString('en-US');

    expect(text).toContain(`The last ${omittedCount} of its 50,000 characters are left out`);
  });

  test('warn of a text that is not UTF-8 or UTF-16', () => {
    expect(listExhibitPages(printed, 'E-3')[0]).toContain('This file is not UTF-8 or UTF-16');
  });

  test('print only the cited messages of a chat, and the size of each gap', () => {
    expect(listExhibitPages(printed, 'E-4')[0]).toContain(
      [
        'Sent Sender Message Timeline',
        'Nov 30, 2026 7:00 PM System notice Messages and calls are end-to-end encrypted. No. 1',
        '2 messages not shown',
        'Dec 4, 2026 5:12 PM Alex The school just called. Are you on your way? No. 1',
        '1 message not shown Made with',
      ].join(' '),
    );
  });

  test.each([
    ['with nothing cited', 'E-5'],
    ['that was not parsed', 'E-6'],
  ])('leave a chat %s as an index line', (_name, label) => {
    expect(printed.text).toContain(`${label} Chat with Sam Chat`);
    expect(listExhibitPages(printed, label)).toEqual([]);
  });
});

test.each([
  [{ embedImages: false }, 'E-2 Statement'],
  [{ attachDocuments: false }, 'E-1 Photo'],
])('with %j attaches only %s', async (options, expectedTitle) => {
  const app = await createCaseFixture();
  stubPrinter(app);
  await importTestFile(app, 'Photo.jpg', await createImage());
  await importTestFile(app, 'Statement.pdf', await createPdf());

  const { volumes } = await printReport(app, options);

  const titles = volumes[0].bookmarks.map(bookmark => bookmark.title);
  expect(titles).toEqual(['Cover', 'Evidence index', 'Exhibits', expectedTitle]);
});

describe('a large photo with EXIF data', () => {
  const capturedAt = '2026:12:04 17:40:00';
  let source: string;

  beforeAll(async () => {
    const app = await createCaseFixture();
    stubPrinter(app);
    await importTestFile(
      app,
      'Photo.jpg',
      await createImage({ width: 3000, height: 2000, capturedAt }),
    );
    source = (await printReport(app)).volumes[0].bytes.toString('latin1');
  });

  test('is embedded 1200 pixels wide', () => {
    expect(source.match(/\/(Width|Height) \d+/g)).toEqual(['/Width 1200', '/Height 800']);
  });

  test('is embedded without its metadata', () => {
    expect(source).not.toMatch(new RegExp(`Exif|${capturedAt}`));
  });
});

test('leaves out a text that the printer rejects', async () => {
  const app = await createCaseFixture();
  stubPrinter(app).mockRejectedValueOnce(new Error('PDF_CONVERSION_TIMEOUT'));
  await importTestFile(app, 'Note.txt');

  const { report } = await printReport(app);

  expect(report).toMatchObject({ status: 'ready', failedExhibits: [{ reason: 'unprintable' }] });
});

test('prints headers separately when the printer adds a page to a batch', async () => {
  const app = await createCaseFixture();
  const countHeaders = (html: string) => html.split('<header>').length - 1;
  const printHtml = stubPrinter(app, html => countHeaders(html) + 1);
  await importTestFile(app, 'Photo.jpg', await createImage());
  await importTestFile(app, 'Statement.pdf', await createPdf());

  await printReport(app);

  expect(printHtml.mock.calls.map(([html]) => countHeaders(html)).filter(Boolean)).toEqual([
    2, 1, 1,
  ]);
});
