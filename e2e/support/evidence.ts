import { Page } from '@playwright/test';
import { createCase, getButton, openFreshInstall, openSection } from './app';
import { pickFiles } from './device';

/** Stops at the Evidence section of a new case. */
export async function openEmptyEvidenceSection(page: Page): Promise<void> {
  await openFreshInstall(page);
  await createCase(page, 'Separation');
  await openSection(page, 'Evidence');
}

/** Starts at the Evidence section. */
export async function addDocuments(
  page: Page,
  contentsByName: Record<string, Buffer | string>,
): Promise<void> {
  await getButton(page, 'Add evidence').click();
  await pickFiles(
    getButton(page, /^Document\/file/),
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Adds one file, accepts its form and opens it in the viewer. */
export async function addAndOpenDocument(
  page: Page,
  fileName: string,
  content: Buffer | string,
): Promise<void> {
  await addDocuments(page, { [fileName]: content });
  await getButton(page, 'Save details').click();
  await page.getByRole('button', { name: `${fileName.replace(/\.\w+$/, '')}, E-` }).click();
}
