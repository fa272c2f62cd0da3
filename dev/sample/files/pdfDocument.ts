import {
  grayscale,
  PageSizes,
  PDFDocument,
  PDFFont,
  PDFPage,
  rgb,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { format } from 'date-fns';
import { LocalDate } from '../../../src/types/dates';
import { parseLocalDate } from '../../../src/utils/dates';

export interface DocumentContent {
  issuer: string;
  title: string;
  date: LocalDate;
  /** At most four lines. */
  introduction: string;
  /** `x` is the left edge of a text column and the right edge of a numeric one, in points. */
  columns: { heading: string; x: number; isNumeric?: boolean }[];
  rows: string[][];
}

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const MARGIN = 54;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const TABLE_TOP = 530;
const ROW_HEIGHT = 24;
const ROWS_PER_PAGE = 18;
const TEXT_SIZE = 10;

function drawLetterhead(page: PDFPage, content: DocumentContent, boldFont: PDFFont): void {
  page.drawRectangle({
    y: PAGE_HEIGHT - 84,
    width: PAGE_WIDTH,
    height: 84,
    color: rgb(0.1, 0.27, 0.3),
  });
  page.drawText(content.issuer, {
    x: MARGIN,
    y: 742,
    size: 20,
    font: boldFont,
    color: grayscale(1),
  });
  page.drawText(content.title, { x: MARGIN, y: 664, size: 16, font: boldFont });
  page.drawText(format(parseLocalDate(content.date), 'MMMM d, yyyy'), { x: MARGIN, y: 645 });
  page.drawText(content.introduction, {
    x: MARGIN,
    y: 612,
    maxWidth: CONTENT_WIDTH,
    lineHeight: 15,
  });
}

function drawRow(
  page: PDFPage,
  { columns }: DocumentContent,
  row: { cells: string[]; index: number; font: PDFFont },
): void {
  const { cells, index, font } = row;
  const y = TABLE_TOP - index * ROW_HEIGHT;
  if (index % 2 === 0) {
    page.drawRectangle({
      x: MARGIN,
      y: y - 8,
      width: CONTENT_WIDTH,
      height: ROW_HEIGHT,
      color: grayscale(0.95),
    });
  }
  columns.forEach(({ x, isNumeric }, columnIndex) => {
    const text = cells[columnIndex];
    page.drawText(text, {
      x: isNumeric ? x - font.widthOfTextAtSize(text, TEXT_SIZE) : x,
      y,
      font,
    });
  });
}

export async function createPdfDocument(content: DocumentContent): Promise<Blob> {
  const pdf = await PDFDocument.create();
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const pageCount = Math.ceil(content.rows.length / ROWS_PER_PAGE);

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = pdf.addPage(PageSizes.Letter);
    page.setFont(font);
    page.setFontSize(TEXT_SIZE);
    drawLetterhead(page, content, boldFont);
    drawRow(page, content, {
      cells: content.columns.map(column => column.heading),
      index: 0,
      font: boldFont,
    });
    content.rows
      .slice(pageIndex * ROWS_PER_PAGE, (pageIndex + 1) * ROWS_PER_PAGE)
      .forEach((cells, index) => drawRow(page, content, { cells, index: index + 1, font }));
    page.drawText(`Invented sample document. Sheet ${pageIndex + 1}/${pageCount}`, {
      x: MARGIN,
      y: 44,
      size: 8,
    });
  }
  return new Blob([(await pdf.save()).slice()]);
}
