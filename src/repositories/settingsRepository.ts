import { z } from 'zod';
import { createJsonColumn } from '../database/columns';
import { selectRows } from '../database/statements';
import { SqlExecutor } from '../types/database';
import { Settings, settingsSchema } from '../types/settings';

const settingRowSchema = z.object({ name: z.string(), value: createJsonColumn(z.unknown()) });

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await selectRows(executor, settingRowSchema, 'SELECT name, value FROM settings');
  return settingsSchema.parse(Object.fromEntries(rows.map(row => [row.name, row.value])));
}

export async function updateSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const entries = Object.entries(changes);
  await executor.execute(
    `INSERT INTO settings (name, value) VALUES ${entries.map(() => '(?, ?)').join(', ')}
     ON CONFLICT (name) DO UPDATE SET value = excluded.value`,
    entries.flatMap(([name, value]) => [name, JSON.stringify(value)]),
  );
}
