import { PDFFont, PDFPage } from '@cantoo/pdf-lib';
import { PageLayout } from '../../types/services/printer';
import { CAPTION_COLOR, RULE_COLOR, RULE_WIDTH } from './drawing';

const DISCLAIMER =
  'Made with Daybinder, an organizing tool. Not legal advice.\n' +
  'No legal outcome is guaranteed, nor that this material can be used as evidence.';

const RULE_Y = 52;
const FIRST_BASELINE_Y = 39;
const TEXT_STYLE = { size: 7, lineHeight: 10, color: CAPTION_COLOR };

export interface FooterFonts {
  regular: PDFFont;
  bold: PDFFont;
}

export interface FooterNumbers {
  pageNumber: number;
  pageCount: number;
  volumeNumber: number;
  volumeCount: number;
}

/** pdf-lib draws the footer, because the iOS printer does not repeat one. */
export function drawFooter(
  page: PDFPage,
  { width, margins }: PageLayout,
  fonts: FooterFonts,
  { pageNumber, pageCount, volumeNumber, volumeCount }: FooterNumbers,
): void {
  const { left } = margins;
  const right = width - margins.right;

  function drawRightAligned(text: string, font: PDFFont, y: number): void {
    const x = right - font.widthOfTextAtSize(text, TEXT_STYLE.size);
    page.drawText(text, { ...TEXT_STYLE, font, x, y });
  }

  page.drawLine({
    start: { x: left, y: RULE_Y },
    end: { x: right, y: RULE_Y },
    color: RULE_COLOR,
    thickness: RULE_WIDTH,
  });
  page.drawText(DISCLAIMER, { ...TEXT_STYLE, font: fonts.regular, x: left, y: FIRST_BASELINE_Y });
  drawRightAligned(`Page ${pageNumber} of ${pageCount}`, fonts.bold, FIRST_BASELINE_Y);
  if (volumeCount > 1) {
    const y = FIRST_BASELINE_Y - TEXT_STYLE.lineHeight;
    drawRightAligned(`Volume ${volumeNumber} of ${volumeCount}`, fonts.regular, y);
  }
}
