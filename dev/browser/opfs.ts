/* Path-based access to the browser's origin private file system (OPFS). */

declare global {
  interface FileSystemFileHandle {
    move(parent: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

export async function getDirectoryHandle(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export async function resolveParent(
  path: string,
): Promise<{ parent: FileSystemDirectoryHandle; name: string }> {
  const separatorIndex = path.lastIndexOf('/');
  return {
    parent: await getDirectoryHandle(path.slice(0, separatorIndex)),
    name: path.slice(separatorIndex + 1),
  };
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const { parent, name } = await resolveParent(path);
  return parent.getFileHandle(name, options);
}

export async function getPathKind(path: string): Promise<FileSystemHandleKind | 'missing'> {
  try {
    return (await getFileHandle(path)).kind;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'TypeMismatchError') {
      return 'directory';
    }
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return 'missing';
    }
    throw error;
  }
}

export async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export async function openOutputStream(
  path: string,
  options?: FileSystemCreateWritableOptions,
): Promise<FileSystemWritableFileStream> {
  return (await getFileHandle(path, { create: true })).createWritable(options);
}

export async function writeFile(path: string, content: Blob | BufferSource): Promise<void> {
  const stream = await openOutputStream(path);
  await stream.write(content);
  await stream.close();
}

export async function appendFile(path: string, content: Blob | BufferSource): Promise<void> {
  const stream = await openOutputStream(path, { keepExistingData: true });
  await stream.write({ type: 'write', position: (await readFile(path)).size, data: content });
  await stream.close();
}
