import { AppDependencies } from '../../types/dependencies';
import { ImportRequest, ImportResult } from '../../types/evidenceImport';
import { runImport } from './runImport';

/** Imports a copy of a file that the app itself wrote, such as an attachment of a chat. */
export async function importLocalFile(
  dependencies: AppDependencies,
  { path, ...request }: ImportRequest & { path: string; fileName: string },
): Promise<ImportResult> {
  const { fileStore } = dependencies;
  return runImport(dependencies, {
    ...request,
    source: 'file',
    sizeBytes: await fileStore.getFileSize(path),
    writeFile: destinationPath => fileStore.copyFile(path, destinationPath),
  });
}
