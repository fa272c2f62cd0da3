import { readFile } from 'node:fs/promises';
import { Page } from '@playwright/test';
import { createImage, createPdf } from '../test/fixtures/evidenceFiles';
import { createCase, getButton, getVisibleText, openSection } from './support/app';
import { addDocuments } from './support/evidence';
import { setUpPin } from './support/lock';
import { expect, test } from './support/test';

async function addEvent(page: Page, title: string, date: string): Promise<void> {
  await getButton(page, 'Add event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, /^Date:/).click();
  await page.getByLabel('Pick a date').fill(date);
  await getButton(page, 'Done').click();
  await getButton(page, 'Save event').click();
}

async function shareReport(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  await getButton(page, 'Continue').click();
  return (await download).path();
}

async function readPdfText(path: string): Promise<string> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(await readFile(path)), verbosity: 0 })
    .promise;
  let text = '';
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    text += items.map(item => ('str' in item ? item.str : '')).join('');
  }
  return text;
}

test('a new user gets from the first launch to a shared report', async ({ page }) => {
  await setUpPin(page);
  await createCase(page, 'Our separation');
  await addEvent(page, 'Missed pickup', '2024-05-03');
  await addEvent(page, 'Schedule agreed', '2024-05-01');
  await openSection(page, 'Evidence');
  await addDocuments(page, {
    'Kitchen.jpg': await createImage({ width: 800, height: 600 }),
    'Savings.pdf': await createPdf({ pageCount: 2 }),
  });
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Savings')).toBeVisible();

  await openSection(page, 'Reports');
  await getButton(page, 'New report').click();
  await getButton(page, 'Generate').click();
  await page.getByRole('img', { name: 'PDF page 1', exact: true }).waitFor({ timeout: 120_000 });
  const reportText = await readPdfText(await shareReport(page));

  expect(reportText).toMatch(
    /Our separation.*Schedule agreed.*Missed pickup.*Kitchen.*Statement, sheet 2/,
  );
});
