import { useServices } from '../context/ServicesContext';
import { resolveDataPath } from '../utils/paths';

/** Returns the URL under which a view loads the stored file `fileUri`. */
export function useFileUrl(fileUri: string): string {
  const { fileStore } = useServices();
  return fileStore.getFileUrl(resolveDataPath(fileStore, fileUri));
}
