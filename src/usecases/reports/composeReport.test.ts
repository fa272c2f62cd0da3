import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { createImage, createPdf } from '../../../test/fixtures/evidenceFiles';
import { importTestFile } from '../../../test/fixtures/evidenceFixture';
import { createElevenMegabytePdf } from '../../../test/fixtures/largePdf';
import {
  addEvent,
  FOOTER_TEXT,
  listCitations,
  PrintedReport,
  printReport,
} from '../../../test/fixtures/reportFixture';
import { MAX_VOLUME_SIZE_BYTES } from '../../reports/pagination';

const LABELS = ['E-1', 'E-2', 'E-3', 'E-4', 'E-5', 'E-6'];

describe('a report of two volumes with every kind of exhibit', () => {
  let printed: PrintedReport;

  beforeAll(async () => {
    const app = await createCaseFixture();
    const files = {
      'Statement.pdf': await createPdf({ pageCount: 3 }),
      'Long screenshot.png': await createImage({ format: 'png', width: 1080, height: 12_000 }),
      'First scan.pdf': await createElevenMegabytePdf(),
      'Letter.txt': 'A line of the letter.\n'.repeat(60),
      'Second scan.pdf': await createElevenMegabytePdf(),
      'Photo.jpg': await createImage(),
    };
    for (const [fileName, content] of Object.entries(files)) {
      const { item } = await importTestFile(app, fileName, content);
      await addEvent(app, { evidenceIds: [item.id], description: 'A detail.\n'.repeat(20) });
    }
    printed = await printReport(app);
  });

  test('cites the first page of each exhibit in the timeline', () => {
    expect(listCitations(printed)).toEqual(
      LABELS.map(label => ({
        label,
        labelOnPage: label,
        labelOnPreviousPage: expect.not.stringMatching(label),
      })),
    );
  });

  test.each(LABELS)('gives exactly the pages labelled %s in the index', label => {
    const index = printed.pages.find(page => page.text.startsWith('Evidence index'));
    const pageNumbers = printed.pages.flatMap((page, pageIndex) =>
      page.runs[0].text === label ? pageIndex + 1 : [],
    );
    const expectedSpan = [...new Set([pageNumbers[0], pageNumbers.at(-1)])].join('–');

    expect(index?.text.match(`${label} .*? [0-9a-f]{12} (\\S+)`)?.[1]).toBe(expectedSpan);
  });

  test.each([
    ['Timeline 6 events', 'Timeline'],
    ['Evidence index 6 items', 'Evidence index'],
    ['Exhibits 2 images, 4 documents', 'E-1'],
  ])('leads from "%s" in the contents to the page headed "%s"', (entry, heading) => {
    const pageNumber = Number(printed.pages[0].text.match(`${entry} (\\d+)`)?.[1]);

    expect(printed.pages[pageNumber - 1].runs[0].text).toBe(heading);
  });

  test('has the disclaimer and a continuous page number on every page', () => {
    const { pages } = printed;

    expect(pages.map(page => page.text)).toEqual(
      pages.map((_page, index) =>
        expect.stringContaining(`${FOOTER_TEXT} Page ${index + 1} of ${pages.length} Volume`),
      ),
    );
  });

  test('has no text but the footer in the bottom margin', () => {
    const runs = printed.pages.flatMap(page => page.runs).filter(run => run.y < 66);

    expect(runs.filter(run => !/^(Made with|No legal|Page \d|Volume \d)/.test(run.text))).toEqual(
      [],
    );
  });

  test('keeps each volume within the size limit', () => {
    const sizes = printed.volumes.map(volume => volume.bytes.length);

    expect(sizes).toHaveLength(2);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_VOLUME_SIZE_BYTES);
  });

  test('stores the page count and size of the files', () => {
    const [first, second] = printed.volumes;

    expect(printed.report).toMatchObject({
      pageCount: printed.pages.length,
      sizeBytes: first.bytes.length + second.bytes.length,
      volumes: [{ firstPageNumber: 1 }, { firstPageNumber: first.pages.length + 1 }],
    });
  });

  test('bookmarks each section and exhibit in its volume', () => {
    const bookmarkedHeadings = printed.volumes.flatMap(({ bookmarks, pages }) =>
      bookmarks.map(({ title, pageNumber }) => [title, pages[pageNumber - 1].runs[0].text]),
    );

    expect(bookmarkedHeadings).toEqual([
      ['Cover', 'Case summary for discussion with a lawyer'],
      ['Timeline', 'Timeline'],
      ['Evidence index', 'Evidence index'],
      ['Exhibits', 'E-1'],
      ['E-1 Statement', 'E-1'],
      ['E-2 Long screenshot', 'E-2'],
      ['E-3 First scan', 'E-3'],
      ['E-4 Letter', 'E-4'],
      ['Exhibits', 'E-5'],
      ['E-5 Second scan', 'E-5'],
      ['E-6 Photo', 'E-6'],
    ]);
  });

  test('links the index to the exhibits of the same volume only', () => {
    const { pages } = printed;
    const links = pages.find(page => page.text.startsWith('Evidence index'))?.annotations;

    expect(links?.map(link => pages[Number(link.pageNumber) - 1].runs[0].text)).toEqual(
      LABELS.slice(0, 4),
    );
  });

  test('continues a long screenshot over numbered parts', () => {
    const pages = printed.pages.filter(page => page.runs[0].text === 'E-2');

    expect(pages.map(page => page.text.match(/Part \d of \d/g))).toEqual([
      ['Part 1 of 5', 'Part 2 of 5'],
      ['Part 3 of 5', 'Part 4 of 5'],
      ['Part 5 of 5'],
    ]);
  });
});
