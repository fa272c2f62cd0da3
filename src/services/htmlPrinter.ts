import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF, PDFOptions, PDFResult } from 'react-native-html-to-pdf';
import { HtmlPrinter, PageLayout } from '../types/services/printer';
import { createTaskQueue } from '../utils/async';

/** iOS never reports a failed page load. Android has a shorter timeout of its own. */
export const IOS_PRINT_TIMEOUT_MS = 120_000;

// Replaces the shouldPrintBackgrounds option, which needs iOS 16.4.
const EXACT_RENDERING_CSS =
  'html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }';

function insertStyle(html: string, css: string): string {
  return html.replace(
    /<\/head>|$/,
    match => `<style>${EXACT_RENDERING_CSS} ${css}</style>${match}`,
  );
}

function buildAndroidOptions(html: string, { width, height, margins }: PageLayout): PDFOptions {
  const { top, right, bottom, left } = margins;
  const css = `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return { html: insertStyle(html, css), width, height };
}

function buildIosOptions(html: string, { width, height, margins }: PageLayout): PDFOptions {
  // WebKit lays out 1.25 px per printed point instead of CSS's 4/3, which enlarges everything by
  // 6.7%. It shrinks a wider document to fit, so this width makes one CSS point one PDF point.
  const css = `html { width: ${width - margins.left - margins.right}pt; }`;
  return {
    html: insertStyle(html, css),
    width,
    height,
    paddingTop: margins.top,
    paddingRight: margins.right,
    paddingBottom: margins.bottom,
    paddingLeft: margins.left,
    bgColor: '#FFFFFF',
  };
}

function generateWithTimeout(options: PDFOptions): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF exceeded ${IOS_PRINT_TIMEOUT_MS} ms`)),
      IOS_PRINT_TIMEOUT_MS,
    );
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createHtmlPrinter(): HtmlPrinter {
  // Android rejects an overlapping call, and iOS drops the earlier one.
  const enqueueTask = createTaskQueue();

  return {
    async printHtml(html, layout) {
      const { filePath } = await enqueueTask(() =>
        Platform.OS === 'ios'
          ? generateWithTimeout(buildIosOptions(html, layout))
          : generatePDF(buildAndroidOptions(html, layout)),
      );
      return filePath;
    },
    readFontBase64: fontName =>
      Platform.OS === 'ios'
        ? readFile(`${MainBundlePath}/fonts/${fontName}.ttf`, 'base64')
        : readFileAssets(`fonts/${fontName}.ttf`, 'base64'),
  };
}
