import {
  PDFArray,
  PDFContext,
  PDFDict,
  PDFInvalidObject,
  PDFName,
  PDFNull,
  PDFObject,
  PDFRawStream,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';
import { getEntry, getName, listElements } from './dictionaries';
import { stripJpegMetadata } from './stripJpegMetadata';

/** Objects of these types are never needed to draw a page. */
const EXCLUDED_TYPES = new Set(
  'Catalog Pages Page Annot Action Filespec EmbeddedFile Metadata StructElem'.split(' '),
);
/** An action may omit its /Type but needs an /S. Drawing uses only these values of /S. */
const DRAWING_S_VALUES = new Set(['', 'Transparency', 'Alpha', 'Luminosity']);
/** Stream entries that hold external files, attachments, locations or an editor's private data. */
const EXCLUDED_STREAM_KEY =
  /^\/(F|FFilter|FDecodeParms|Ref|OPI|Alternates|AF|Metadata|PieceInfo|Measure|PtData|PTEX\..*)$/;

export interface ObjectCopier {
  readonly target: PDFContext;
  /** Each indirect object is copied once. An excluded or missing object becomes null. */
  copyObject(object: PDFObject | undefined): PDFObject;
  /** Copies those of `keys` that `dictionary` has. */
  copyEntries(dictionary: PDFDict, keys: string[]): Record<string, PDFObject>;
  hasMissingObjects(): boolean;
}

function isExcluded(object: PDFObject): boolean {
  const dictionary = object instanceof PDFStream ? object.dict : object;
  return (
    dictionary instanceof PDFDict &&
    (EXCLUDED_TYPES.has(getName(dictionary, 'Type')) ||
      !DRAWING_S_VALUES.has(getName(dictionary, 'S')) ||
      getName(dictionary, 'Subtype') === 'PS')
  );
}

function isJpeg({ dict }: PDFStream): boolean {
  const filter = getEntry(dict, 'Filter');
  const [outerFilter = filter] = listElements(filter);
  return String(outerFilter) === '/DCTDecode';
}

/**
 * Copies what a page needs for drawing. pdf-lib's own copier follows every reference, and so can
 * carry scripts, attachments and other pages into the report.
 */
export function createObjectCopier(source: PDFContext, target: PDFContext): ObjectCopier {
  const copiedRefs = new Map<PDFRef, PDFRef>();
  let hasMissingObjects = false;

  function copyReference(ref: PDFRef): PDFObject {
    const existingRef = copiedRefs.get(ref);
    if (existingRef) {
      return existingRef;
    }
    const object = source.lookup(ref);
    hasMissingObjects ||= object === undefined;
    // The reference is recorded before its object is copied, because objects can form cycles.
    const copiedRef = target.nextRef();
    copiedRefs.set(ref, copiedRef);
    target.assign(copiedRef, copyObject(object));
    return copiedRef;
  }

  function copyDictionary(entries: ReturnType<PDFDict['entries']>): PDFDict {
    const copy = target.obj({});
    entries.forEach(([key, value]) => copy.set(key, copyObject(value)));
    return copy;
  }

  function copyStream(stream: PDFStream): PDFRawStream {
    const entries = stream.dict.entries().filter(([key]) => !EXCLUDED_STREAM_KEY.test(String(key)));
    const contents = stream.getContents();
    return PDFRawStream.of(
      copyDictionary(entries),
      isJpeg(stream) ? stripJpegMetadata(contents) : contents,
    );
  }

  function copyObject(object: PDFObject | undefined): PDFObject {
    if (object instanceof PDFInvalidObject) {
      throw new Error('page depends on an object that failed to parse');
    }
    if (object === undefined || isExcluded(object)) {
      return PDFNull;
    }
    if (object instanceof PDFRef) {
      return copyReference(object);
    }
    if (object instanceof PDFStream) {
      return copyStream(object);
    }
    if (object instanceof PDFDict) {
      return copyDictionary(object.entries());
    }
    return object instanceof PDFArray ? target.obj(object.asArray().map(copyObject)) : object;
  }

  function copyEntries(dictionary: PDFDict, keys: string[]): Record<string, PDFObject> {
    const presentKeys = keys.filter(key => getEntry(dictionary, key) !== undefined);
    return Object.fromEntries(
      presentKeys.map(key => [key, copyObject(dictionary.get(PDFName.of(key)))]),
    );
  }

  return { target, copyObject, copyEntries, hasMissingObjects: () => hasMissingObjects };
}
