import { z } from 'zod';
import { recordIdSchema, StoredRow } from '../types/backupFormat';

/** The files of an evidence item, a recording or a report. */
export interface RecordFiles {
  /** Names the record for the user. */
  label: string;
  directoryUri: string;
  /** The record cannot be restored without these. */
  originals: { fileUri: string; sha256?: string }[];
  /** Image copies, which can be rebuilt from the original. */
  derivedUris: string[];
}

export interface BackupTable {
  name: string;
  /** What the user calls one row and several rows. */
  nouns: [singular: string, plural: string];
  /** The backed-up columns, in camelCase. */
  propertyNames: string[];
  /** The properties by which other tables reference a row. */
  primaryKey: string[];
  /** For each referenced table, the properties that hold its `primaryKey`. */
  foreignKeys: Record<string, string[]>;
  /** Every property that is or contains a record id. */
  idProperties: string[];
  /** Unique, indexed columns that order the rows. */
  orderColumns: string[];
  /** An SQL condition that selects the backed-up rows. */
  condition: string;
  isValidRow(row: StoredRow): boolean;
  /** Returns null for an invalid row, and for a table whose rows own no files. */
  getFiles(row: StoredRow): RecordFiles | null;
}

interface TableDefinition<Schema extends z.ZodObject>
  extends
    Pick<BackupTable, 'name' | 'nouns' | 'foreignKeys'>,
    Partial<Pick<BackupTable, 'primaryKey' | 'orderColumns' | 'condition'>> {
  rowSchema: Schema;
  /** Properties whose text contains record ids: paths and JSON. */
  embeddedIdProperties?: (keyof z.output<Schema> & string)[];
  getFiles?(record: z.output<Schema>): RecordFiles;
}

export function defineBackupTable<Schema extends z.ZodObject>({
  rowSchema,
  primaryKey = [],
  embeddedIdProperties = [],
  getFiles,
  ...definition
}: TableDefinition<Schema>): BackupTable {
  const keyProperties = [...primaryKey, ...Object.values(definition.foreignKeys).flat()];

  function parseRow(row: StoredRow): z.output<Schema> | null {
    try {
      primaryKey.forEach(propertyName => recordIdSchema.parse(row[propertyName]));
      return rowSchema.parse(row);
    } catch {
      // safeParse would not catch the SyntaxError of a JSON column.
      return null;
    }
  }

  return {
    // Search results and ties in the timeline follow the insertion order, so it is preserved.
    orderColumns: ['rowid'],
    condition: 'TRUE',
    ...definition,
    primaryKey,
    propertyNames: Object.keys(rowSchema.shape),
    idProperties: [...keyProperties, ...embeddedIdProperties],
    isValidRow: row => parseRow(row) !== null,
    getFiles(row) {
      const record = getFiles && parseRow(row);
      return record ? getFiles(record) : null;
    },
  };
}

export function listFileUris({ originals, derivedUris }: RecordFiles): string[] {
  return [...originals.map(original => original.fileUri), ...derivedUris];
}
