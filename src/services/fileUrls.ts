const FILE_SCHEME = 'file://';

export function toFileUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Converts a path or a percent-encoded file URL to the one form in which paths are compared. */
export function toPath(pathOrUrl: string): string {
  const path = pathOrUrl.startsWith(FILE_SCHEME)
    ? decodeURIComponent(pathOrUrl.slice(FILE_SCHEME.length))
    : pathOrUrl;
  // On iOS, /var is a link to /private/var, and system APIs return either spelling.
  return path.replace(/^\/private(?=\/var\/)/, '').replace(/\/$/, '');
}

export function isInsideDirectory(path: string, directory: string): boolean {
  return path.startsWith(`${directory}/`) && !path.split('/').includes('..');
}
