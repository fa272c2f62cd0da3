import { copyStringIntoBuffer, PDFDocument, PDFRawStream, PDFStream } from '@cantoo/pdf-lib';

/**
 * pdf-lib serializes a stream one byte at a time. Without a JIT that takes longer than all the
 * rest of the assembly, and blocks the screen meanwhile.
 */
class BulkCopyStream extends PDFStream {
  private readonly contents: Uint8Array;

  constructor({ dict, contents }: PDFRawStream) {
    super(dict);
    this.contents = contents;
  }

  override getContents(): Uint8Array {
    return this.contents;
  }

  override getContentsSize(): number {
    return this.contents.length;
  }

  override copyBytesInto(buffer: Uint8Array, startOffset: number): number {
    this.updateDict();
    let offset = startOffset + this.dict.copyBytesInto(buffer, startOffset);
    offset += copyStringIntoBuffer('\nstream\n', buffer, offset);
    buffer.set(this.contents, offset);
    offset += this.contents.length;
    offset += copyStringIntoBuffer('\nendstream', buffer, offset);
    return offset - startOffset;
  }
}

export async function saveDocument(document: PDFDocument): Promise<Uint8Array> {
  // Writes the embedded images into the context.
  await document.flush();
  for (const [ref, object] of document.context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) {
      document.context.assign(ref, new BulkCopyStream(object));
    }
  }
  // Object streams would be compressed in JavaScript, for little gain beside the images.
  return document.save({ useObjectStreams: false, objectsPerTick: 200 });
}
