import { utf8fromStringLoose as encodeUtf8 } from '@exodus/bytes/utf8.js';
import { AppDependencies } from '../../types/dependencies';
import { ImportRequest, ImportResult } from '../../types/evidenceImport';
import { runImport } from './runImport';

/** Stores `text` as a UTF-8 file, so that it is hashed, checked and shared like any other. */
export function importPastedText(
  dependencies: AppDependencies,
  { text, ...request }: ImportRequest & { text: string },
): Promise<ImportResult> {
  const bytes = encodeUtf8(text);
  return runImport(dependencies, {
    ...request,
    source: 'pastedText',
    fileName: null,
    sizeBytes: bytes.length,
    writeFile: path => dependencies.fileStore.writeBytes(path, bytes),
  });
}
