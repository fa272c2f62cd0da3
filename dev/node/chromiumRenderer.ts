import { Browser, chromium, Page } from 'playwright-core';
import { PageLayout } from '../../src/types/services/printer';
import { createTaskQueue } from '../../src/utils/async';
import { getChromiumLaunchOptions } from './chromium';

export interface ChromiumRenderer {
  renderPdf(html: string, layout: PageLayout): Promise<Buffer>;
  close(): Promise<void>;
}

function toInches(points: number): string {
  return `${points / 72}in`;
}

async function printPage(
  page: Page,
  html: string,
  { width, height, margins }: PageLayout,
): Promise<Buffer> {
  // setContent alone would keep the previous document's Content-Security-Policy.
  await page.goto('about:blank');
  await page.setContent(html);
  return page.pdf({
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
}

/**
 * Launches Chromium on first use. Like the iOS printer, it loads one document at a time into the
 * same view, and adds no header or footer.
 */
export function createChromiumRenderer(): ChromiumRenderer {
  const enqueueTask = createTaskQueue();
  let browser: Browser | undefined;
  let page: Page | undefined;

  async function closeBrowser(): Promise<void> {
    await browser?.close();
    browser = undefined;
    page = undefined;
  }

  async function renderPdf(html: string, layout: PageLayout): Promise<Buffer> {
    try {
      browser ??= await chromium.launch(getChromiumLaunchOptions(['--font-render-hinting=none']));
      page ??= await browser.newPage({ javaScriptEnabled: false, offline: true });
      return await printPage(page, html, layout);
    } catch (error) {
      // A crashed page would fail every later call.
      await closeBrowser();
      throw error;
    }
  }

  return {
    renderPdf: (html, layout) => enqueueTask(() => renderPdf(html, layout)),
    close: () => enqueueTask(closeBrowser),
  };
}
