export interface ArchiveEntry {
  /** The path inside the archive, as stored. It is untrusted input. */
  name: string;
  isDirectory: boolean;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
}

interface ArchiveOptions {
  archivePath: string;
  /** Selects AES-256 when an archive is created. */
  password?: string;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** ZIP files, processed natively so that no entry passes through JavaScript memory. */
export interface Archiver {
  /** Entry names are relative to `sourceDirectory`. */
  createArchive(options: ArchiveOptions & { sourceDirectory: string }): Promise<void>;
  /** Reads the central directory, which needs no password. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Extracts `entryNames`, or every entry. A failure can leave partial output. */
  extractArchive(
    options: ArchiveOptions & { outputDirectory: string; entryNames?: string[] },
  ): Promise<void>;
}
