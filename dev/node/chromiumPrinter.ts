import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HtmlPrinter } from '../../src/types/services/printer';
import { ChromiumRenderer } from './chromiumRenderer';

const FONT_DIRECTORY = join(__dirname, '../../assets/fonts');

export function createChromiumPrinter(
  renderer: ChromiumRenderer,
  outputDirectory: string,
): HtmlPrinter {
  return {
    async printHtml(html, layout) {
      const path = join(outputDirectory, `${randomUUID()}.pdf`);
      await writeFile(path, await renderer.renderPdf(html, layout));
      return path;
    },
    readFontBase64: fontName => readFile(join(FONT_DIRECTORY, `${fontName}.ttf`), 'base64'),
  };
}
