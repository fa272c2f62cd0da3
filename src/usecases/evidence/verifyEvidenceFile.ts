import { AppDependencies } from '../../types/dependencies';
import { EvidenceItem, FileIntegrity } from '../../types/evidence';
import { resolveDataPath } from '../../utils/paths';

/** Hashes the stored file again and compares the result with the hash from its import. */
export async function verifyEvidenceFile(
  { fileStore }: AppDependencies,
  { fileUri, sha256 }: Pick<EvidenceItem, 'fileUri' | 'sha256'>,
): Promise<FileIntegrity> {
  const path = resolveDataPath(fileStore, fileUri);
  if (!(await fileStore.exists(path))) {
    return 'missing';
  }
  return (await fileStore.hashFile(path)) === sha256 ? 'unchanged' : 'changed';
}
