import { PDFDocument, PDFHexString, PDFName, PDFObject, PDFPage, PDFRef } from '@cantoo/pdf-lib';
import { Box } from '../pageLayout';
import { toRectangle } from './matrix';

export interface Bookmark {
  title: string;
  page: PDFPage;
  children?: Bookmark[];
}

export interface PageLink {
  page: PDFPage;
  box: Box;
  targetPageNumber: number;
}

/** Opens the top of `page` at the reader's current zoom. */
function createDestination(page: PDFPage): PDFObject {
  return page.doc.context.obj([page.ref, 'XYZ', null, page.getHeight(), null]);
}

function writeOutlineItems(
  document: PDFDocument,
  bookmarks: Bookmark[],
  parentRef: PDFRef,
): { First: PDFRef; Last: PDFRef } {
  const { context } = document;
  const refs = bookmarks.map(() => context.nextRef());
  bookmarks.forEach(({ title, page, children }, index) => {
    const item = context.obj({
      Title: PDFHexString.fromText(title),
      Dest: createDestination(page),
      Parent: parentRef,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      // A negative count shows the item collapsed.
      Count: children && -children.length,
      ...(children && writeOutlineItems(document, children, refs[index])),
    });
    context.assign(refs[index], item);
  });
  return { First: refs[0], Last: refs[refs.length - 1] };
}

export function addBookmarks(document: PDFDocument, bookmarks: Bookmark[]): void {
  const { catalog, context } = document;
  const outlineRef = context.nextRef();
  const items = writeOutlineItems(document, bookmarks, outlineRef);
  context.assign(outlineRef, context.obj({ Type: 'Outlines', Count: bookmarks.length, ...items }));
  catalog.set(PDFName.of('Outlines'), outlineRef);
  catalog.set(PDFName.of('PageMode'), PDFName.of('UseOutlines'));
}

/** A link to a page in another volume is left as its printed page number. */
export function addPageLinks(
  document: PDFDocument,
  links: PageLink[],
  firstPageNumber: number,
): void {
  const { context } = document;
  const pages = document.getPages();
  for (const { page, box, targetPageNumber } of links) {
    const targetPage = pages[targetPageNumber - firstPageNumber];
    if (targetPage) {
      const annotation = context.obj({
        Type: 'Annot',
        Subtype: 'Link',
        Rect: toRectangle(box),
        Border: [0, 0, 0],
        Dest: createDestination(targetPage),
      });
      page.node.addAnnot(context.register(annotation));
    }
  }
}

/** Makes a viewer's "go to page" use the printed numbers, also in later volumes. */
export function setPageLabels({ catalog, context }: PDFDocument, firstPageNumber: number): void {
  catalog.set(
    PDFName.of('PageLabels'),
    context.obj({ Nums: [0, { S: 'D', St: firstPageNumber }] }),
  );
}
