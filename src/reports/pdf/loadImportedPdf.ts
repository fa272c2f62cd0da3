import { arrayAsString, decodePDFRawStream, ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { ExhibitError } from '../ExhibitError';
import { listContentStreams } from './embedPage';

/** Some servers append padding or HTML after the end marker. */
const END_MARKER_SEARCH_BYTES = 65_536;

export function isTruncated(bytes: Uint8Array): boolean {
  const tail = arrayAsString(bytes.subarray(-END_MARKER_SEARCH_BYTES));
  return tail.lastIndexOf('%%EOF') <= tail.lastIndexOf('endobj');
}

/** pdf-lib skips what it cannot parse, which would drop or blank a page without notice. */
function assertPagesIntact(document: PDFDocument): void {
  const pages = document.getPages();
  const declaredCount = document.catalog.Pages().Count().asNumber();
  if (pages.length === 0 || pages.length < declaredCount) {
    throw new Error(`page tree has ${pages.length} pages, expected ${declaredCount}`);
  }
  for (const stream of pages.flatMap(listContentStreams)) {
    if (stream.getContentsSize() > 0) {
      decodePDFRawStream(stream).peekByte();
    }
  }
}

export async function loadImportedPdf(bytes: Uint8Array): Promise<PDFDocument> {
  try {
    const document = await PDFDocument.load(bytes, {
      // Opens a file that restricts editing but asks for no password, as bank statements often do.
      password: '',
      parseSpeed: ParseSpeeds.Medium,
      preserveXFA: true,
      updateMetadata: false,
    });
    assertPagesIntact(document);
    return document;
  } catch (error) {
    // pdf-lib has no error class for a missing password.
    const needsPassword = error instanceof Error && /password/i.test(error.message);
    throw new ExhibitError(needsPassword ? 'passwordProtected' : 'damaged');
  }
}
