import { AppDependencies } from '../../types/dependencies';
import { ImportRequest, ImportResult } from '../../types/evidenceImport';
import { JobOptions } from '../../types/jobs';
import { PickedFile } from '../../types/services/media';
import { runImport } from './runImport';

export interface FileImportRequest extends ImportRequest {
  file: PickedFile;
  isCameraPhoto?: boolean;
}

/** Does not release `file`, so that the caller can retry it or add it as a duplicate. */
export function importEvidence(
  dependencies: AppDependencies,
  { file, isCameraPhoto, ...request }: FileImportRequest,
  options?: JobOptions,
): Promise<ImportResult> {
  return runImport(
    dependencies,
    {
      ...request,
      ...(isCameraPhoto
        ? { source: 'camera', fileName: null, cameraUri: file.uri }
        : { source: 'file', fileName: file.fileName }),
      sizeBytes: file.sizeBytes,
      writeFile: path => dependencies.pickers.copyPickedFile(file, path),
    },
    options,
  );
}
