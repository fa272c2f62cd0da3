import { BackupHeader, BackupManifest } from './backupFormat';
import { Timestamp } from './dates';

/** Something that an export or a restore could not carry over unchanged. */
export interface ItemProblem {
  /** A `changed` file no longer has its import hash and is included. The others are left out. */
  kind: 'changed' | 'damaged' | 'deleted' | 'missing';
  /** For example `E-4 Bank statement` or `12 events`. */
  label: string;
  caseId?: string;
}

export interface BackedUpCase {
  id: string;
  title: string;
  updatedAt: Timestamp;
  /** The number of restorable rows, by table name. */
  rowCounts: Partial<Record<string, number>>;
}

export interface BackupContents {
  createdAt: Timestamp;
  cases: BackedUpCase[];
  problems: ItemProblem[];
}

/** A ZIP file in the cache directory, ready for the share sheet. */
export interface ExportedArchive {
  path: string;
  fileName: string;
  sizeBytes: number;
}

export interface CreatedBackup {
  archive: ExportedArchive;
  contents: BackupContents;
}

/** A backup whose entry names have been validated. Nothing has been decrypted yet. */
export interface EncryptedBackup {
  archivePath: string;
  headers: BackupHeader[];
  extractedSizeBytes: number;
}

/** A backup whose entries have been decrypted into `directory` and hashed. */
export interface ExtractedBackup {
  directory: string;
  manifest: BackupManifest;
  damagedEntryNames: string[];
}

export interface RestoreRequest {
  backup: ExtractedBackup;
  /** A case that already exists is added again under new ids. */
  caseIds: string[];
}

export interface OriginalFile {
  label: string;
  fileUri: string;
  /** The entry name in the ZIP file. */
  fileName: string;
  sizeBytes: number;
  /** Null for a report volume, which has no stored hash. */
  sha256: string | null;
}

export interface OriginalsPlan {
  volumes: OriginalFile[];
  evidence: OriginalFile[];
  recordings: OriginalFile[];
  deletedItems: ItemProblem[];
}

export interface OriginalsArchive {
  archive: ExportedArchive;
  isEncrypted: boolean;
  problems: ItemProblem[];
}
