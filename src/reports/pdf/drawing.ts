import {
  clip,
  concatTransformationMatrix,
  drawObject,
  endPath,
  PDFDocument,
  PDFFont,
  PDFPage,
  PDFRef,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  rgb,
} from '@cantoo/pdf-lib';
import { Box } from '../pageLayout';
import { Matrix } from './matrix';

export const CAPTION_COLOR = rgb(0.35, 0.41, 0.49);
export const RULE_COLOR = rgb(0.78, 0.82, 0.87);
export const RULE_WIDTH = 0.5;

/** The document that receives a part's pages. */
export interface PageTarget {
  document: PDFDocument;
  /** The area in which an exhibit is drawn. */
  exhibitBox: Box;
  captionFont: PDFFont;
  addPage(): PDFPage;
}

export function drawXObject(page: PDFPage, xObject: PDFRef, matrix: Matrix, clipBox: Box): void {
  page.pushOperators(
    pushGraphicsState(),
    rectangle(clipBox.x, clipBox.y, clipBox.width, clipBox.height),
    clip(),
    endPath(),
    concatTransformationMatrix(...matrix),
    drawObject(page.node.newXObject('X', xObject)),
    popGraphicsState(),
  );
}

/** Marks the edges of a white page or screenshot. */
export function drawFrame(page: PDFPage, box: Box): void {
  page.drawRectangle({ ...box, borderColor: RULE_COLOR, borderWidth: RULE_WIDTH });
}
