import { PDFDocument } from '@cantoo/pdf-lib';
import { throwIfAborted, yieldToEventLoop } from '../../utils/async';
import { ExhibitError } from '../ExhibitError';
import { Box } from '../pageLayout';
import { Part } from '../types';
import { copyAnnotations } from './annotations';
import { drawFrame, drawXObject, PageTarget } from './drawing';
import { embedPage, getVisibleBox } from './embedPage';
import { generateFormAppearances } from './formAppearances';
import { copyLayerVisibility } from './layers';
import { isTruncated, loadImportedPdf } from './loadImportedPdf';
import { getFitMatrix, transformBox } from './matrix';
import { createObjectCopier } from './objectCopier';

/** An object's header, trailer and cross-reference entry. */
const OBJECT_OVERHEAD_BYTES = 40;

export async function appendImportedPdf(
  target: Omit<PageTarget, 'captionFont'>,
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<void> {
  const source = await loadImportedPdf(bytes);
  await generateFormAppearances(source);
  const copier = createObjectCopier(source.context, target.document.context);

  for (const sourcePage of source.getPages()) {
    const visibleBox = getVisibleBox(sourcePage);
    const matrix = getFitMatrix(visibleBox, sourcePage.getRotation().angle, target.exhibitBox);
    const box = transformBox(matrix, visibleBox);
    const page = target.addPage();
    drawXObject(page, embedPage(sourcePage, copier), matrix, box);
    copyAnnotations({ sourcePage, page, matrix, box }, copier);
    drawFrame(page, box);
    await yieldToEventLoop();
    throwIfAborted(signal);
  }
  copyLayerVisibility(source, target.document, copier);

  // A complete file may refer to an object that it lacks, which ISO 32000 defines as null.
  if (copier.hasMissingObjects() && isTruncated(bytes)) {
    throw new ExhibitError('damaged');
  }
}

/** Appends the file to a scratch document, so that faults show before pages are numbered. */
export async function measureImportedPdf(
  bytes: Uint8Array,
  exhibitBox: Box,
  signal?: AbortSignal,
): Promise<Pick<Part, 'pageCount' | 'sizeBytes'>> {
  const document = await PDFDocument.create();
  await appendImportedPdf(
    { document, exhibitBox, addPage: () => document.addPage() },
    bytes,
    signal,
  );
  const sizeBytes = document.context
    .enumerateIndirectObjects()
    .reduce((total, [, object]) => total + object.sizeInBytes() + OBJECT_OVERHEAD_BYTES, 0);
  return { pageCount: document.getPageCount(), sizeBytes };
}
