import { z } from 'zod';
import { timestampSchema } from './dates';

/** docs/backup-format.md describes this version. */
export const BACKUP_FORMAT_VERSION = 1;

/** The parameters in the name of a manifest entry, which is readable without the password. */
export interface BackupHeader {
  entryName: string;
  saltHex: string;
  /** Tells a wrong passphrase from a damaged entry, which the iOS library reports alike. */
  checkHex: string;
}

const entryNameSchema = z.string().regex(/^\d{1,12}$/);

const recordPageSchema = z.object({
  table: z.string(),
  rowCount: z.int().nonnegative(),
  /** Identical copies, so that one damaged entry loses no record. */
  entryNames: z.array(entryNameSchema),
  sha256: z.hash('sha256'),
});
export type RecordPage = z.infer<typeof recordPageSchema>;

const backupFileSchema = z.object({
  fileUri: z.string(),
  entryName: entryNameSchema,
  sha256: z.hash('sha256'),
});
export type BackupFile = z.infer<typeof backupFileSchema>;

export const backupManifestSchema = z.object({
  createdAt: timestampSchema.min(0).max(Date.UTC(9999, 0)),
  /** A row comes after every row that it references. */
  pages: z.array(recordPageSchema),
  files: z.array(backupFileSchema),
});
export type BackupManifest = z.infer<typeof backupManifestSchema>;

/** A row with camelCase column names and the values as SQLite stores them. */
export const storedRowSchema = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));
export type StoredRow = z.infer<typeof storedRowSchema>;

/** A lowercase UUID. Ids become directory names, so a backup may hold no other form. */
export const RECORD_ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/;
export const recordIdSchema = z.string().length(36).regex(RECORD_ID_PATTERN);
