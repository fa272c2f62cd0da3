import {
  decodePDFRawStream,
  mergeUint8Arrays,
  PDFArray,
  PDFName,
  PDFPage,
  PDFRawStream,
  PDFRef,
} from '@cantoo/pdf-lib';
import { Box } from '../pageLayout';
import { listElements, listNumbers } from './dictionaries';
import { getBoundingBox, hasArea, intersectBoxes, toRectangle } from './matrix';
import { ObjectCopier } from './objectCopier';

/** Bounds memory, because a small compressed stream can expand a thousandfold. */
const MAX_DECODED_CONTENT_BYTES = 32_000_000;
const DECODE_CHUNK_BYTES = 65_536;
const NEWLINE = Uint8Array.of(0x0a);

/** Returns the area that a viewer shows, before rotation. */
export function getVisibleBox({ node }: PDFPage): Box {
  const mediaBox = getBoundingBox(listNumbers(node.MediaBox()));
  if (!hasArea(mediaBox)) {
    throw new Error('MediaBox has no area');
  }
  const cropBox = intersectBoxes(mediaBox, getBoundingBox(listNumbers(node.CropBox())));
  return hasArea(cropBox) ? cropBox : mediaBox;
}

export function listContentStreams({ node }: PDFPage): PDFRawStream[] {
  if (!node.has(PDFName.Contents)) {
    return [];
  }
  const contents = node.Contents();
  return (contents instanceof PDFArray ? listElements(contents) : [contents]).map(stream => {
    if (!(stream instanceof PDFRawStream)) {
      throw new Error('Contents refers to an object that is missing or is not a stream');
    }
    return stream;
  });
}

function decodeStreams(streams: PDFRawStream[]): Uint8Array {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for (const stream of streams) {
    const decoder = decodePDFRawStream(stream);
    let chunk: Uint8Array;
    do {
      chunk = new Uint8Array(decoder.getBytes(DECODE_CHUNK_BYTES));
      chunks.push(chunk);
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_DECODED_CONTENT_BYTES) {
        throw new Error(`sizeBytes ${sizeBytes} exceeds MAX_DECODED_CONTENT_BYTES`);
      }
    } while (chunk.length === DECODE_CHUNK_BYTES);
    chunks.push(NEWLINE);
  }
  return mergeUint8Arrays(chunks);
}

/**
 * Copies `page` as a form XObject, without its annotations. Unlike pdf-lib's `embedPage`, it accepts
 * a blank page, and does not recompress a page that has a single content stream.
 */
export function embedPage(
  page: PDFPage,
  { target, copyObject, copyEntries }: ObjectCopier,
): PDFRef {
  const streams = listContentStreams(page);
  const content = streams.length === 1 ? streams[0] : target.flateStream(decodeStreams(streams));
  return target.register(
    target.stream(content.contents, {
      Type: 'XObject',
      Subtype: 'Form',
      BBox: toRectangle(getVisibleBox(page)),
      Resources: copyObject(page.node.Resources() ?? target.obj({})),
      ...copyEntries(content.dict, ['Filter', 'DecodeParms']),
      ...copyEntries(page.node, ['Group']),
    }),
  );
}
