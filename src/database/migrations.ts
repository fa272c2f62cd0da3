import { Database } from '../types/database';
import { CASE_SCHEMA } from './schema/cases';
import { CHAT_SCHEMA } from './schema/chats';
import { DRAFT_SCHEMA } from './schema/drafts';
import { EVENT_SCHEMA } from './schema/events';
import { EVIDENCE_SCHEMA } from './schema/evidence';
import { LOG_ENTRY_SCHEMA } from './schema/logEntries';
import { RECORDING_SCHEMA } from './schema/recordings';
import { REPORT_SCHEMA } from './schema/reports';
import { SYSTEM_SCHEMA } from './schema/system';
import { selectNumber } from './statements';

/** One SQL statement per element. */
export type Migration = string[];

/** The migration at index n produces `user_version` n + 1. Never edit a released migration. */
export const MIGRATIONS: Migration[] = [
  [
    ...SYSTEM_SCHEMA,
    ...CASE_SCHEMA,
    ...EVIDENCE_SCHEMA,
    ...CHAT_SCHEMA,
    ...RECORDING_SCHEMA,
    ...LOG_ENTRY_SCHEMA,
    ...EVENT_SCHEMA,
    ...REPORT_SCHEMA,
    ...DRAFT_SCHEMA,
  ],
];

export async function applyMigrations(database: Database, migrations: Migration[]): Promise<void> {
  const storedVersion = await selectNumber(database, 'PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new Error(
      `user_version ${storedVersion} exceeds the latest version ${migrations.length}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index += 1) {
    await database.runTransaction(async transaction => {
      for (const statement of migrations[index]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
