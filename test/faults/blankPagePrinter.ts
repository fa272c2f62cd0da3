import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import { HtmlPrinter } from '../../src/types/services/printer';

/** Prints any HTML as one blank page. Chromium would be too slow for thousands of reports. */
export function createBlankPagePrinter(outputDirectory: string): HtmlPrinter {
  return {
    async printHtml(_html, { width, height }) {
      const document = await PDFDocument.create();
      // A page without a content stream cannot be embedded.
      document.addPage([width, height]).pushOperators();
      const path = join(outputDirectory, `${randomUUID()}.pdf`);
      writeFileSync(path, await document.save({ useObjectStreams: false }));
      return path;
    },
    readFontBase64: async () => '',
  };
}
