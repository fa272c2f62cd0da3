import { AnnotationFlags, PDFDict, PDFName } from '@cantoo/pdf-lib';
import { Box } from '../pageLayout';
import { findAppearance, flattenAppearance, getRectangle, Placement } from './appearances';
import {
  getEntry,
  getName,
  getNumber,
  listAnnotations,
  listElements,
  listNumbers,
} from './dictionaries';
import {
  getBoundingBox,
  hasArea,
  intersectBoxes,
  toRectangle,
  transformBox,
  transformPoints,
} from './matrix';
import { ObjectCopier } from './objectCopier';

/** Comments and drawings. Links, form widgets, media and attachments never stay interactive. */
const MARKUP_SUBTYPES = new Set([
  ...['Text', 'FreeText', 'Stamp', 'Caret', 'Highlight', 'Underline', 'Squiggly', 'StrikeOut'],
  ...['Ink', 'Line', 'Square', 'Circle', 'Polygon', 'PolyLine'],
]);
const COPIED_KEYS = 'Subtype Contents T M Name C IC CA BS Border LE DA Q'.split(' ');
const COORDINATE_KEYS = ['QuadPoints', 'Vertices', 'L', 'CL'];

function listInkPaths(annotation: PDFDict): number[][] {
  return listElements(getEntry(annotation, 'InkList')).map(listNumbers);
}

/** Returns the annotation's area on the report's page, within the imported page's crop. */
function getPlacedBox(annotation: PDFDict, { matrix, box }: Placement): Box {
  // Some writers give a highlight or an ink stroke a wrong /Rect, and viewers draw it all the same.
  const points = [listNumbers(getEntry(annotation, 'QuadPoints')), ...listInkPaths(annotation)];
  const pointsBox = getBoundingBox(points.flat());
  const sourceBox = hasArea(pointsBox) ? pointsBox : getRectangle(annotation);
  return intersectBoxes(transformBox(matrix, sourceBox), box);
}

function isVisible(annotation: PDFDict, placement: Placement): boolean {
  const flags = getNumber(annotation, 'F') ?? 0;
  // eslint-disable-next-line no-bitwise
  const isHidden = (flags & (AnnotationFlags.Hidden | AnnotationFlags.NoView)) !== 0;
  const { width, height } = getPlacedBox(annotation, placement);
  return !isHidden && width >= 0 && height >= 0;
}

function copyMarkup(
  annotation: PDFDict,
  placement: Placement,
  { target, copyEntries }: ObjectCopier,
): PDFDict {
  const { matrix } = placement;
  const coordinates = COORDINATE_KEYS.filter(key => getEntry(annotation, key)).map(key => [
    key,
    transformPoints(matrix, listNumbers(getEntry(annotation, key))),
  ]);
  const inkPaths = listInkPaths(annotation).map(path => transformPoints(matrix, path));
  const geometry: Record<string, number[]> = Object.fromEntries(coordinates);
  return target.obj({
    ...copyEntries(annotation, COPIED_KEYS),
    ...geometry,
    Type: 'Annot',
    F: AnnotationFlags.Print,
    Rect: toRectangle(getPlacedBox(annotation, placement)),
    InkList: inkPaths.length > 0 ? inkPaths : undefined,
  });
}

/**
 * Draws each annotation's appearance into the page. Markup stays an annotation when the viewer has
 * to draw it, or when it holds a comment that the reader opens.
 */
export function copyAnnotations(placement: Placement, copier: ObjectCopier): void {
  const { target } = copier;
  for (const annotation of listAnnotations(placement.sourcePage.node)) {
    if (!isVisible(annotation, placement)) {
      continue;
    }
    const appearance = findAppearance(annotation);
    if (appearance) {
      flattenAppearance(annotation, appearance, placement, copier);
    }
    const subtype = getName(annotation, 'Subtype');
    const hasComment = subtype !== 'FreeText' && getEntry(annotation, 'Contents') !== undefined;
    if (MARKUP_SUBTYPES.has(subtype) && (!appearance || hasComment)) {
      const copy = copyMarkup(annotation, placement, copier);
      if (appearance) {
        const emptyAppearance = target.register(target.formXObject([], { BBox: [0, 0, 1, 1] }));
        copy.set(PDFName.of('AP'), target.obj({ N: emptyAppearance }));
      }
      placement.page.node.addAnnot(target.register(copy));
    }
  }
}
