import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { screen } from '@testing-library/react-native';
import { createCaseFixture } from '../fixtures/appFixture';
import { createImage } from '../fixtures/evidenceFiles';
import { listCaseFiles, writePickedFile } from '../fixtures/evidenceFixture';
import { readPdf } from '../fixtures/readPdf';
import { enterText, pickDateTime, pressControl, renderCaseSection } from '../fixtures/renderApp';
import { addEvent, FOOTER_TEXT } from '../fixtures/reportFixture';

const EVENT_TITLES = ['Moved out', 'School meeting', 'House valued'];
const LOG_BODIES = ['A calm handover.', 'Found the pension letters.'];
const GENERATION_TIMEOUT_MS = 90_000;

test('acceptance check 9: a report of all sections holds every item, and the footer on each page', async () => {
  const app = await createCaseFixture();
  await renderCaseSection(app);
  for (const title of EVENT_TITLES) {
    await pressControl('Add event');
    await enterText('Title', title);
    await pressControl('Save event');
    await screen.findByText(title);
  }
  await pressControl('Evidence', 'tab');
  app.pickers.nextFiles = [writePickedFile(app, 'photo.jpg', await createImage())];
  await pressControl('Add evidence');
  await pressControl(/^Photo\/video from library/);
  await enterText('Title', 'Front of the house');
  await pressControl('Save details');
  await pressControl('Log', 'tab');
  for (const body of LOG_BODIES) {
    await pressControl('New entry');
    await enterText('Entry', body);
    await pressControl('Save entry');
    await screen.findByText(body);
  }

  await pressControl('Reports', 'tab');
  await pressControl('New report');
  await pressControl(/^Personal log/, 'switch');
  await pressControl('Generate');

  const pdfView = await screen.findByTestId('PdfView', {}, { timeout: GENERATION_TIMEOUT_MS });
  const bytes = readFileSync(fileURLToPath(pdfView.props.url));
  const { pages, text } = readPdf(bytes);
  for (const expectedText of [...EVENT_TITLES, 'E-1 Front of the house', ...LOG_BODIES]) {
    expect(text).toContain(expectedText);
  }
  expect(bytes.includes('/DCTDecode')).toBe(true);
  expect(pages.map(page => page.text)).toEqual(
    [1, 2, 3, 4, 5].map(number => expect.stringContaining(`${FOOTER_TEXT} Page ${number} of 5`)),
  );
});

test('acceptance check 10: a range with no items shows "Nothing in this range" and lists no report', async () => {
  const app = await createCaseFixture();
  await addEvent(app, { date: '2026-12-04' });
  await renderCaseSection(app, 'Reports');

  await pressControl('New report');
  await pressControl('Choose dates', 'radio');
  await pickDateTime('Start date', '2020-01-01');
  await pickDateTime('End date', '2020-12-31');
  await pressControl('Generate');

  expect(await screen.findByText('Nothing in this range')).toBeOnTheScreen();
  await pressControl('Close');
  await pressControl('Discard');
  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  expect(listCaseFiles(app)).toEqual([]);
});
