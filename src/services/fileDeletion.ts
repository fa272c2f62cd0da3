import { exists, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { APPLICATION_ID, getTemporaryDirectories } from './deviceDirectories';

// The system, web views and React Native keep these open. Local files are never cached in them.
const RUNTIME_CACHE_NAMES = [APPLICATION_ID, 'WebKit', 'WebView', 'http-cache', 'image_cache'];

function isRuntimeCache(name: string): boolean {
  return RUNTIME_CACHE_NAMES.includes(name) || name.startsWith('com.apple.');
}

export async function deletePath(path: string): Promise<void> {
  if (!(await exists(path))) {
    return;
  }
  await unlink(path);
  // On Android, unlink resolves even when the deletion failed.
  if (await exists(path)) {
    throw new Error('path still exists after unlink');
  }
}

/** Attempts every path before it rejects with the first failure. */
export async function deletePaths(paths: string[]): Promise<void> {
  const results = await Promise.allSettled(paths.map(deletePath));
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

/** Lists the files and directories that the temporary directories hold for the app. */
export async function listTemporaryPaths(): Promise<string[]> {
  const directories = getTemporaryDirectories();
  const paths: string[] = [];
  for (const directory of directories) {
    const entries = (await exists(directory)) ? await readDir(directory) : [];
    const names = entries.map(entry => entry.name).filter(name => !isRuntimeCache(name));
    paths.push(...names.map(name => `${directory}/${name}`));
  }
  return paths.filter(path => !directories.includes(path));
}
