import { FontName } from '../../theme/typography';

/** All lengths are whole points. */
export interface PageLayout {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface HtmlPrinter {
  /**
   * Prints static HTML, which sets no `@page` rule of its own, and resolves the path of a PDF in a
   * cache directory. The caller deletes it. Android aborts a call after 30 s.
   */
  printHtml(html: string, layout: PageLayout): Promise<string>;
  /** Reads a bundled TrueType font for a `data:` URI. */
  readFontBase64(fontName: FontName): Promise<string>;
}
