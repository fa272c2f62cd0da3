import { PDFArray, PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { ObjectCopier } from './objectCopier';

const PROPERTIES_KEY = PDFName.of('OCProperties');

/** A viewer shows every layer that the catalog does not list as hidden. */
export function copyLayerVisibility(
  source: PDFDocument,
  { catalog, context }: PDFDocument,
  { copyObject }: ObjectCopier,
): void {
  for (const { ref, visible } of source.getOptionalContentGroups()) {
    if (!catalog.has(PROPERTIES_KEY)) {
      catalog.set(PROPERTIES_KEY, context.obj({ OCGs: [], D: { OFF: [] } }));
    }
    const properties = catalog.lookup(PROPERTIES_KEY, PDFDict);
    const layer = copyObject(ref);
    properties.lookup(PDFName.of('OCGs'), PDFArray).push(layer);
    if (!visible) {
      properties.lookup(PDFName.of('D'), PDFDict).lookup(PDFName.of('OFF'), PDFArray).push(layer);
    }
  }
}
