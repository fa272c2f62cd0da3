import { AppDependencies } from '../../types/dependencies';
import { PickedFile } from '../../types/services/media';
import { logError } from '../../utils/logger';

/** Never rejects: the next launch clears any temporary copy that remains. */
export async function releasePickedFiles(
  { pickers }: AppDependencies,
  files: PickedFile[],
): Promise<void> {
  for (const file of files) {
    await pickers.releasePickedFile(file).catch(error => logError('releasePickedFile', error));
  }
}
