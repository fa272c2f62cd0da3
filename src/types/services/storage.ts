import { DatabaseConnection } from '../database';

export interface DatabaseDriver {
  /**
   * Creates the file when it is missing. `encryptionKey` is a raw 256-bit SQLCipher key in
   * hexadecimal. A wrong key fails at the first statement.
   */
  openConnection(options: {
    directory: string;
    fileName: string;
    encryptionKey: string;
  }): Promise<DatabaseConnection>;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export interface DirectoryEntry {
  name: string;
  path: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/** Every `path` is absolute, without a scheme or percent-encoding. Parent directories must exist. */
export interface FileStore {
  readonly dataDirectory: string;
  readonly cacheDirectory: string;
  /** Creates `dataDirectory` and `cacheDirectory`, and excludes the first from system backups. */
  prepareDirectories(): Promise<void>;
  /** Creates missing parents too. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  exists(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** A `range` that passes the end of the file is clamped. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `destinationPath` must not exist. A failure can leave a partial file. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Renames a file or a directory. `destinationPath` must not exist. */
  movePath(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns the SHA-256 in lowercase hexadecimal. */
  hashFile(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Empties `cacheDirectory` and every directory in which a native library leaves copies. */
  clearCaches(): Promise<void>;
  /** Returns the URL under which `Image` and the native views load `path`. */
  getFileUrl(path: string): string;
}

export const SECRET_NAMES = [
  'databaseKey',
  'replacementDatabaseKey',
  'pinVerifierA',
  'pinVerifierB',
  'pinAttemptsA',
  'pinAttemptsB',
] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface SecretStore {
  /** Resolves null for a missing secret and rejects for an unreadable one. */
  get(name: SecretName): Promise<string | null>;
  /** Not atomic: iOS deletes the old value before it adds the new one. */
  set(name: SecretName, value: string): Promise<void>;
  clear(): Promise<void>;
}
