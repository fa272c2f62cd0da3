import { PDFArray, PDFDict, PDFName, PDFNumber, PDFObject } from '@cantoo/pdf-lib';

/*
 * Real files often hold an optional entry of the wrong type. Viewers ignore it, whereas pdf-lib's
 * typed lookups throw, so these functions treat it as absent.
 */

export function getEntry(dictionary: PDFDict | undefined, key: string): PDFObject | undefined {
  return dictionary?.lookup(PDFName.of(key));
}

export function getDictionary(dictionary: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = getEntry(dictionary, key);
  return value instanceof PDFDict ? value : undefined;
}

/** Returns an empty string when the entry is absent. */
export function getName(dictionary: PDFDict, key: string): string {
  const value = getEntry(dictionary, key);
  return value instanceof PDFName ? value.asString().slice(1) : '';
}

export function getNumber(dictionary: PDFDict | undefined, key: string): number | undefined {
  const value = getEntry(dictionary, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

/** Resolves references. The element for a missing object is undefined. */
export function listElements(array: PDFObject | undefined): (PDFObject | undefined)[] {
  return array instanceof PDFArray
    ? array.asArray().map((_value, index) => array.lookup(index))
    : [];
}

export function listNumbers(array: PDFObject | undefined): number[] {
  return listElements(array).flatMap(value => (value instanceof PDFNumber ? value.asNumber() : []));
}

export function listAnnotations(page: PDFDict): PDFDict[] {
  return listElements(getEntry(page, 'Annots')).filter(value => value instanceof PDFDict);
}
