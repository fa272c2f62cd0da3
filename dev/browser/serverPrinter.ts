import { toBase64 } from '@exodus/bytes/base64.js';
import { HtmlPrinter } from '../../src/types/services/printer';
import { getFontUrl } from './fonts';
import { writeCacheFile } from './opfsFileStore';

/** The client of `server/printPlugin.mts`. */
export const serverPrinter: HtmlPrinter = {
  async printHtml(html, layout) {
    const response = await fetch('/print', {
      method: 'POST',
      body: JSON.stringify({ html, layout }),
    });
    if (!response.ok) {
      throw new Error(`POST /print responded with status ${response.status}`);
    }
    return writeCacheFile(await response.blob(), 'pdf');
  },
  async readFontBase64(fontName) {
    const response = await fetch(getFontUrl(fontName));
    return toBase64(new Uint8Array(await response.arrayBuffer()));
  },
};
