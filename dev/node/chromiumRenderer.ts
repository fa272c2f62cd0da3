import { Browser, chromium } from 'playwright-core';
import { PageLayout } from '../../src/types/services/printer';
import { getChromiumLaunchOptions } from './chromium';

export interface ChromiumRenderer {
  renderPdf(html: string, layout: PageLayout): Promise<Buffer>;
  close(): Promise<void>;
}

function toInches(points: number): string {
  return `${points / 72}in`;
}

/** Launches Chromium on first use. Like the phone's printer, it adds no header or footer. */
export function createChromiumRenderer(): ChromiumRenderer {
  let browser: Promise<Browser> | undefined;

  return {
    async renderPdf(html, { width, height, margins }) {
      browser ??= chromium.launch(getChromiumLaunchOptions(['--font-render-hinting=none']));
      const page = await (await browser).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html);
        return await page.pdf({
          width: toInches(width),
          height: toInches(height),
          margin: {
            top: toInches(margins.top),
            right: toInches(margins.right),
            bottom: toInches(margins.bottom),
            left: toInches(margins.left),
          },
          printBackground: true,
        });
      } finally {
        await page.close();
      }
    },
    async close() {
      await (await browser)?.close();
      browser = undefined;
    },
  };
}
