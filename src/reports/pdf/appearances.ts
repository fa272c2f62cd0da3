import {
  PDFDict,
  PDFPage,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
  setGraphicsState,
} from '@cantoo/pdf-lib';
import { Box } from '../pageLayout';
import { getDictionary, getEntry, getName, listNumbers } from './dictionaries';
import { drawXObject } from './drawing';
import {
  getBoundingBox,
  getStretchMatrix,
  hasArea,
  IDENTITY_MATRIX,
  Matrix,
  multiplyMatrices,
  transformBox,
} from './matrix';
import { ObjectCopier } from './objectCopier';

/** Where an imported page was drawn. */
export interface Placement {
  sourcePage: PDFPage;
  page: PDFPage;
  matrix: Matrix;
  box: Box;
}

export function getRectangle(annotation: PDFDict): Box {
  return getBoundingBox(listNumbers(getEntry(annotation, 'Rect')));
}

export function findAppearance(annotation: PDFDict): PDFStream | undefined {
  const normal = getEntry(getDictionary(annotation, 'AP'), 'N');
  const stream = normal instanceof PDFDict ? getEntry(normal, getName(annotation, 'AS')) : normal;
  return stream instanceof PDFStream ? stream : undefined;
}

/** Positions the appearance as ISO 32000-1, 12.5.5 specifies. */
export function flattenAppearance(
  annotation: PDFDict,
  appearance: PDFStream,
  { sourcePage, page, matrix, box }: Placement,
  { target, copyEntries, copyObject }: ObjectCopier,
): void {
  const { dict } = appearance;
  const formMatrix = listNumbers(getEntry(dict, 'Matrix'));
  const formBox = transformBox(
    formMatrix.length > 0 ? formMatrix : IDENTITY_MATRIX,
    getBoundingBox(listNumbers(getEntry(dict, 'BBox'))),
  );
  if (!hasArea(formBox)) {
    return;
  }
  const acroForm = getDictionary(sourcePage.doc.catalog, 'AcroForm');
  const form = target.stream(appearance.getContents(), {
    Type: 'XObject',
    Subtype: 'Form',
    Resources: copyObject(getEntry(dict, 'Resources') ?? getEntry(acroForm, 'DR')),
    ...copyEntries(dict, ['BBox', 'Matrix', 'Group', 'Filter', 'DecodeParms']),
    ...copyEntries(annotation, ['OC']),
  });
  const stretchMatrix = getStretchMatrix(formBox, getRectangle(annotation));
  // Viewers blend a highlight with the page, so its appearance may be an opaque rectangle.
  const blendMode = getName(annotation, 'Subtype') === 'Highlight' ? 'Multiply' : 'Normal';
  const graphicsState = page.node.newExtGState('GS', target.obj({ BM: blendMode }));
  page.pushOperators(pushGraphicsState(), setGraphicsState(graphicsState));
  drawXObject(page, target.register(form), multiplyMatrices(stretchMatrix, matrix), box);
  page.pushOperators(popGraphicsState());
}
