import { Locator, Page } from '@playwright/test';
import { buildZip } from '../../test/fixtures/chatFixture';
import { createImage, createPdf } from '../../test/fixtures/evidenceFiles';

const IOS_TRANSCRIPT = [
  '[13.12.26, 09:00:00] Sam: \u200eMessages and calls are end-to-end encrypted.',
  '\u200e[13.12.26, 09:02:10] Sam: \u200e<attached: 00000002-PHOTO-2026-12-13-09-02-10.jpg>',
  '[13.12.26, 09:03:41] Alex: When did this happen?',
  '\u200e[13.12.26, 09:05:00] Sam: \u200e<attached: 00000004-Quote.pdf>',
].join('\r\n');

export async function buildMediaChat(): Promise<Buffer> {
  return Buffer.from(
    await buildZip({
      '_chat.txt': IOS_TRANSCRIPT,
      '00000002-PHOTO-2026-12-13-09-02-10.jpg': await createImage({ width: 800, height: 600 }),
      '00000004-Quote.pdf': await createPdf(),
    }),
  );
}

/** `text` is the end of the message. */
export function getMessage(page: Page, text: string): Locator {
  return page.getByRole('checkbox', { name: new RegExp(`${text}( On timeline)?$`) });
}
