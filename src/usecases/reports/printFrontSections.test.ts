import { buildCase, buildLogEntry, buildRecording } from '../../../test/builders';
import { createAppFixture, createCaseFixture } from '../../../test/fixtures/appFixture';
import { createMediaHeader } from '../../../test/fixtures/evidenceFiles';
import { importTestFile } from '../../../test/fixtures/evidenceFixture';
import {
  addEvent,
  PrintedReport,
  printReport,
  stubPrinter,
} from '../../../test/fixtures/reportFixture';
import { MAX_ROWS_PER_PRINT } from '../../reports/html/table';
import { insertCase } from '../../repositories/caseRepository';
import { insertLogEntry } from '../../repositories/logEntryRepository';
import { insertRecording } from '../../repositories/recordingRepository';

describe('a case with every kind of record', () => {
  let printed: PrintedReport;
  let filtered: PrintedReport;
  let videoHash: string;

  beforeAll(async () => {
    const record = buildCase({
      title: 'Morgan and Lee',
      otherPartyLabel: 'Sam Lee',
      separationDate: '2026-03-14',
      lawyerQuestions: 'Who pays the mortgage?',
      notes: 'Secret case note',
    });
    const caseId = record.id;
    const app = { ...(await createAppFixture()), caseId };
    await insertCase(app.database, record);
    const { item } = await importTestFile(app, 'Garage.mp4', createMediaHeader('mp42'), {
      details: { originalDate: '2026-12-19', sourceNote: 'Filmed at home' },
    });
    const recording = buildRecording({ caseId, number: 3, isInterrupted: true, notes: 'Secret' });
    const entry = buildLogEntry({ caseId, body: 'A sleepless night.', mood: 4 });
    await insertRecording(app.database, recording);
    await insertLogEntry(app.database, entry);
    await addEvent(app, { title: 'Moved out', date: '2026-03-01', datePrecision: 'month' });
    await addEvent(app, { title: 'First hearing', date: '2027-02-09' });
    await addEvent(app, {
      title: 'Pickup missed',
      time: '17:40',
      category: 'children',
      isKey: true,
      evidenceIds: [item.id],
      recordingIds: [recording.id],
      logIds: [entry.id],
    });
    videoHash = item.sha256;
    printed = await printReport(app);
    filtered = await printReport(app, {
      rangeStart: '2026-12-01',
      rangeEnd: '2026-12-31',
      sections: ['timeline', 'evidence', 'log'],
      categories: ['children'],
      evidenceScope: 'chosen',
    });
  });

  test('prints the title and the facts that are filled in on the cover', () => {
    expect(printed.pages[0].text).toContain(
      'Morgan and Lee Dates covered All dates Generated Jan 9, 2027 Separation date Mar 14, 2026 Other party Sam Lee Key events',
    );
  });

  test.each([
    ['a key event with its row number', 'Dec 4, 2026 Pickup missed No. 2'],
    ['the questions', 'Questions for the lawyer Who pays the mortgage?'],
    ['a month date without a day', '1 March 2026 Moved out Other'],
    ['a timeline row with its citations', 'Fri, 5:40 PM Pickup missed ★ Children E-1 R-3 3'],
    ['a mark on a future date', 'First hearing (future date)'],
    ['an interrupted recording', 'R-3 Voice note Dec 4, 2026 bbbbbbbbbbbb 1:12 interrupted'],
  ])('prints %s', (_name, expectedText) => {
    expect(printed.text).toContain(expectedText);
  });

  test('lists a video in the index without a page', () => {
    expect(printed.text).toContain(
      `E-1 Garage Filmed at home Video Dec 19, 2026 ${videoHash.slice(0, 12)} Made with`,
    );
  });

  test('reveals nothing of the log by default', () => {
    expect(JSON.stringify([printed.text, printed.volumes[0].bookmarks])).not.toMatch(
      /\blog\b|entry|sleepless/i,
    );
  });

  test('prints a chosen log without its moods', () => {
    expect(filtered.text).toContain('Date Entry Dec 4, 2026 Fri A sleepless night. Made with');
  });

  test('never prints the notes of a case or a recording', () => {
    expect(printed.text).not.toContain('Secret');
  });

  test('keeps names out of the metadata', () => {
    expect(JSON.stringify(printed.volumes[0].metadata)).not.toMatch(/Morgan|Lee/);
  });

  test('states the range and the filters on the cover', () => {
    expect(filtered.pages[0].text).toMatch(
      /Dec 1, 2026 to Dec 31, 2026 .* these categories: Children\. Only a chosen set of evidence\./,
    );
  });

  test('cites no item that the report leaves out', () => {
    expect(filtered.text).not.toMatch(/E-1|R-3/);
  });
});

describe('unusual text', () => {
  const numberedWords = Array.from({ length: 1500 }, (_value, index) => `word${index}`);
  let printed: PrintedReport;

  beforeAll(async () => {
    const app = await createCaseFixture();
    await addEvent(app, { title: '<script>alert("x")</script> &amp;' });
    await addEvent(app, { description: 'Zoë Müller\nsecond line' });
    await addEvent(app, { title: '房屋 🏠', description: 'بيت' });
    await addEvent(app, { description: 'Q'.repeat(300) });
    await addEvent(app, { description: numberedWords.join(' ') });
    printed = await printReport(app);
  });

  test('prints markup as typed', () => {
    expect(printed.text).toContain('<script>alert("x")</script> &amp;');
  });

  test.each([...'房屋🏠بيت'])('prints %s as searchable text', character => {
    expect(printed.text.normalize('NFKC')).toContain(character);
  });

  test('keeps accents and line breaks', () => {
    expect(printed.pages[1].runs.map(run => run.text)).toEqual(
      expect.arrayContaining(['Zoë Müller', 'second line']),
    );
  });

  test('wraps a long word inside the margins', () => {
    const runs = printed.pages[1].runs.filter(
      run => /^Q+$/.test(run.text) && run.x + run.width < 558,
    );

    expect(runs.map(run => run.text).join('')).toHaveLength(300);
  });

  test('continues a description over pages without losing a word', () => {
    expect(printed.text.match(/word\d+/g)).toEqual(numberedWords);
  });
});

test('caps the rows of one print call', async () => {
  const app = await createCaseFixture();
  const printHtml = stubPrinter(app);
  for (let index = 0; index <= MAX_ROWS_PER_PRINT; index += 1) {
    await addEvent(app, { title: 'Handover' });
  }

  await printReport(app);

  const rowCounts = printHtml.mock.calls.flatMap(
    ([html]) => html.match(/>Handover</g)?.length ?? [],
  );
  expect(rowCounts).toEqual([MAX_ROWS_PER_PRINT, 1]);
});

test('prints again when the page numbers change the page count', async () => {
  const app = await createCaseFixture();
  await addEvent(app);
  const printHtml = stubPrinter(app, html => (html.includes('report-page:') ? 2 : 1));

  await printReport(app);

  expect(printHtml.mock.lastCall?.[0].match(/report-page:\d+/g)).toEqual(['report-page:3']);
});

test.each([
  ['US', [612, 792]],
  ['DE', [595, 842]],
])('uses the paper size of region %s', async (countryCode, expectedSize) => {
  const app = await createCaseFixture();
  stubPrinter(app);
  await addEvent(app);

  const { pages } = await printReport({ ...app, locale: { ...app.locale, countryCode } });

  expect(pages.map(page => page.size)).toEqual([expectedSize, expectedSize]);
});
