import { basename } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { createPdf } from '../../../test/fixtures/evidenceFiles';
import { importTestFile } from '../../../test/fixtures/evidenceFixture';
import { pickDateTime, pressControl, renderCaseSection } from '../../../test/fixtures/renderApp';
import { addEvent, createTestReport, stubPrinter } from '../../../test/fixtures/reportFixture';
import { getReport, listReports } from '../../repositories/reportRepository';
import { generateReport } from '../../usecases/reports/generateReport';

let app: Awaited<ReturnType<typeof createCaseFixture>>;
beforeEach(async () => {
  app = await createCaseFixture();
  stubPrinter(app);
  await addEvent(app, { date: '2026-10-08' });
  await addEvent(app, { date: '2026-10-09' });
});

async function openBuilder() {
  await renderCaseSection(app, 'Reports');
  await pressControl('New report');
}

async function renderEarlierReport() {
  await generateReport(app, await createTestReport(app));
  await renderCaseSection(app, 'Reports');
}

test('starts with the log left out', async () => {
  await openBuilder();

  expect(await screen.findByRole('switch', { name: /^Personal log/ })).not.toBeChecked();
});

test('updates the counts when the range changes', async () => {
  await openBuilder();
  await screen.findByText('2 events');

  await pressControl('Last 3 months', 'radio');

  expect(await screen.findByText('1 event')).toBeOnTheScreen();
});

test('shows an error as soon as the range is reversed', async () => {
  await openBuilder();
  await pressControl('Choose dates', 'radio');

  await pickDateTime('End date', '2026-05-01');
  await pickDateTime('Start date', '2026-05-02');

  expect(await screen.findByText('This is before the start date')).toBeOnTheScreen();
});

test('lists only the chosen evidence', async () => {
  await importTestFile(app, 'Letter.txt');
  await importTestFile(app, 'Receipt.txt');
  await openBuilder();

  await pressControl(/^Choose evidence/);
  await pressControl(/^Choose items/, 'radio');
  await pressControl(/Receipt/, 'checkbox');
  await pressControl('Done');
  await pressControl('Generate');

  await screen.findByTestId('PdfView');
  const [{ id }] = await listReports(app.database, app.caseId);
  expect((await getReport(app.database, id)).listedEvidence).toMatchObject([{ title: 'Receipt' }]);
});

test('removes a report that is stopped', async () => {
  let finishPrinting = () => {};
  const printing = new Promise<number>(resolve => (finishPrinting = () => resolve(1)));
  stubPrinter(app, () => printing);
  await openBuilder();
  await pressControl('Generate');

  await pressControl('Stop');
  await screen.findByText('Stopping…');
  finishPrinting();

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('retries a report that a kill interrupted, with the same options', async () => {
  await createTestReport(app, { rangeStart: '2026-10-09' });
  await renderCaseSection(app, 'Reports');

  await pressControl('Retry');

  expect(await screen.findByText(/^2 pages/)).toBeOnTheScreen();
  expect(screen.getByText('From Oct 9, 2026')).toBeOnTheScreen();
});

test('names an exhibit that was not attached', async () => {
  await importTestFile(app, 'Payslip.pdf', await createPdf({ password: 'secret' }));
  await renderEarlierReport();

  await pressControl(/All dates/);
  await pressControl('See why');

  expect(await screen.findByText('E-1 · Payslip')).toBeOnTheScreen();
  expect(screen.getByText('Not attached: protected by a password')).toBeOnTheScreen();
});

test('shares under a neutral file name after the legal reminder', async () => {
  await renderEarlierReport();
  await pressControl(/All dates/);

  await pressControl('Share');
  await pressControl('Continue');

  await waitFor(() => expect(app.shareSheet.sharedPaths).toHaveLength(1));
  expect(basename(app.shareSheet.sharedPaths[0])).toBe('Report 2027-01-09.pdf');
});

test('deletes a report after a confirmation', async () => {
  await renderEarlierReport();

  await pressControl('Report menu');
  await pressControl('Delete report');
  await pressControl('Delete');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});
