import { ParseSpeeds, PDFDocument, PDFPage, PDFRef, PDFString } from '@cantoo/pdf-lib';
import { PAGE_LINK_PREFIX } from '../html/pageLink';
import { Box } from '../pageLayout';
import { getDictionary, getEntry, listAnnotations, listNumbers } from './dictionaries';
import { drawXObject } from './drawing';
import { embedPage, getVisibleBox } from './embedPage';
import { getBoundingBox, getStretchMatrix, transformBox } from './matrix';
import { PageLink } from './navigation';
import { createObjectCopier } from './objectCopier';

export interface PrintedPdf {
  pageCount: number;
  /** Draws the printed page at `pageIndex` over the whole of `page`, and returns its page links. */
  drawPage(pageIndex: number, page: PDFPage): PageLink[];
}

export function loadPrintedPdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Medium,
    throwOnInvalidObject: true,
    updateMetadata: false,
  });
}

/** Returns nothing when the phone's printer dropped the links. */
function listPageLinks(source: PDFPage): { box: Box; targetPageNumber: number }[] {
  return listAnnotations(source.node).flatMap(annotation => {
    const uri = getEntry(getDictionary(annotation, 'A'), 'URI');
    if (!(uri instanceof PDFString) || !uri.asString().startsWith(PAGE_LINK_PREFIX)) {
      return [];
    }
    return {
      box: getBoundingBox(listNumbers(getEntry(annotation, 'Rect'))),
      targetPageNumber: Number(uri.asString().slice(PAGE_LINK_PREFIX.length)),
    };
  });
}

/** Opens the output of the HtmlPrinter for drawing into `document`. */
export async function openPrintedPdf(
  document: PDFDocument,
  bytes: Uint8Array,
): Promise<PrintedPdf> {
  const source = await loadPrintedPdf(bytes);
  const sourcePages = source.getPages();
  const copier = createObjectCopier(source.context, document.context);
  const embeddedPages: PDFRef[] = [];

  return {
    pageCount: sourcePages.length,
    drawPage(pageIndex, page) {
      const sourcePage = sourcePages[pageIndex];
      embeddedPages[pageIndex] ??= embedPage(sourcePage, copier);
      // Printers round the paper size to their own units.
      const matrix = getStretchMatrix(getVisibleBox(sourcePage), page.getMediaBox());
      drawXObject(page, embeddedPages[pageIndex], matrix, page.getMediaBox());
      return listPageLinks(sourcePage).map(link => ({
        ...link,
        page,
        box: transformBox(matrix, link.box),
      }));
    },
  };
}
