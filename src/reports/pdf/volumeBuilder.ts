import { PDFDocument, PDFPage, StandardFonts } from '@cantoo/pdf-lib';
import { EXHIBITS_TITLE } from '../../constants/reports';
import { PageLayout } from '../../types/services/printer';
import { FileStore } from '../../types/services/storage';
import { getExhibitBox } from '../pageLayout';
import { VolumePart, VolumePlan } from '../types';
import { appendImage } from './appendImage';
import { appendImportedPdf } from './appendImportedPdf';
import { PageTarget } from './drawing';
import { drawFooter, FooterFonts } from './footer';
import { addBookmarks, addPageLinks, Bookmark, PageLink, setPageLabels } from './navigation';
import { openPrintedPdf, PrintedPdf } from './printedPages';
import { saveDocument } from './saveDocument';

const APP_NAME = 'Daybinder';

/** One volume in memory, while its parts are appended. */
export interface VolumeDraft {
  document: PDFDocument;
  layout: PageLayout;
  fonts: FooterFonts;
  /** Keyed by path. One file holds the headers of many exhibits. */
  headerFiles: Map<string, PrintedPdf>;
  links: PageLink[];
}

export async function createVolumeDraft(layout: PageLayout): Promise<VolumeDraft> {
  const document = await PDFDocument.create({ updateMetadata: false });
  // Mail programs and file browsers show the metadata, so it holds nothing from the case.
  document.setTitle('Report');
  document.setCreator(APP_NAME);
  document.setProducer(APP_NAME);
  const fonts = {
    regular: document.embedStandardFont(StandardFonts.Helvetica),
    bold: document.embedStandardFont(StandardFonts.HelveticaBold),
  };
  return { document, layout, fonts, headerFiles: new Map(), links: [] };
}

async function createPageTarget(
  { document, layout, fonts, headerFiles }: VolumeDraft,
  { exhibit }: VolumePart,
  fileStore: FileStore,
): Promise<PageTarget> {
  const header = exhibit?.headerPage;
  if (header && !headerFiles.has(header.path)) {
    const bytes = await fileStore.readBytes(header.path);
    headerFiles.set(header.path, await openPrintedPdf(document, bytes));
  }

  function addPage(): PDFPage {
    const page = document.addPage([layout.width, layout.height]);
    if (header) {
      headerFiles.get(header.path)?.drawPage(header.pageIndex, page);
    }
    return page;
  }

  return { document, exhibitBox: getExhibitBox(layout), captionFont: fonts.regular, addPage };
}

/** Rejects unless it adds exactly `part.pageCount` pages, on which every later reference rests. */
export async function appendPart(
  draft: VolumeDraft,
  part: VolumePart,
  fileStore: FileStore,
  signal?: AbortSignal,
): Promise<void> {
  const initialPageCount = draft.document.getPageCount();
  const target = await createPageTarget(draft, part, fileStore);
  const bytes = await fileStore.readBytes(part.path);

  if (part.kind === 'image') {
    await appendImage(target, bytes);
  } else if (part.kind === 'importedPdf') {
    await appendImportedPdf(target, bytes, signal);
  } else {
    const printedPdf = await openPrintedPdf(draft.document, bytes);
    for (let pageIndex = 0; pageIndex < printedPdf.pageCount; pageIndex += 1) {
      draft.links.push(...printedPdf.drawPage(pageIndex, target.addPage()));
    }
  }

  const addedCount = draft.document.getPageCount() - initialPageCount;
  if (addedCount !== part.pageCount) {
    throw new Error(`part added ${addedCount} pages, expected ${part.pageCount}`);
  }
}

function buildBookmarks(parts: VolumePart[], pages: PDFPage[]): Bookmark[] {
  const sections: Bookmark[] = [];
  const exhibits: Bookmark[] = [];
  let pageIndex = 0;
  for (const { bookmarkTitle, exhibit, pageCount } of parts) {
    if (bookmarkTitle !== null) {
      (exhibit ? exhibits : sections).push({ title: bookmarkTitle, page: pages[pageIndex] });
    }
    pageIndex += pageCount;
  }
  return exhibits.length === 0
    ? sections
    : [...sections, { title: EXHIBITS_TITLE, page: exhibits[0].page, children: exhibits }];
}

/** Adds the footers and the navigation once every part of `plan` is appended. */
export function serializeVolume(
  { document, layout, fonts, links }: VolumeDraft,
  plan: VolumePlan,
  totals: { pageCount: number; volumeCount: number },
): Promise<Uint8Array> {
  const pages = document.getPages();
  pages.forEach((page, index) => {
    const pageNumber = plan.firstPageNumber + index;
    drawFooter(page, layout, fonts, { ...totals, pageNumber, volumeNumber: plan.number });
  });
  addBookmarks(document, buildBookmarks(plan.parts, pages));
  addPageLinks(document, links, plan.firstPageNumber);
  setPageLabels(document, plan.firstPageNumber);
  return saveDocument(document);
}
